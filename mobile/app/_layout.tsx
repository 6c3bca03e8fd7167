import "../global.css";
import "@/i18n";
import { Stack } from "expo-router";
import { MemberKeeper } from "@/components/member/MemberKeeper";
import { EntryGuard } from "@/components/onboarding/EntryGuard";
import { AppProviders } from "@/components/shell/AppProviders";
import { CatalogueKeeper } from "@/components/shell/CatalogueKeeper";
import { useStartUp } from "@/hooks/useStartUp";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function RootLayout() {
  if (!useStartUp()) return null;
  return (
    <AppProviders>
      <CatalogueKeeper />
      <MemberKeeper />
      <EntryGuard>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(drawer)" />
          <Stack.Screen
            name="rate/[roomId]"
            options={{
              presentation: "transparentModal",
              animation: "fade",
              contentStyle: { backgroundColor: "transparent" },
            }}
          />
        </Stack>
      </EntryGuard>
    </AppProviders>
  );
}
