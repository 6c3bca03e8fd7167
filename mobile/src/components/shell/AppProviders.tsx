import { QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { queryClient } from "@/api/queryClient";
import { GestureRoot } from "@/components/gestures/GestureRoot";
import { useColours } from "@/hooks/useColours";
import { PrivacyCover } from "./PrivacyCover";
import { ToastHost } from "./ToastHost";

export function AppProviders({ children }: { children: ReactNode }) {
  const colours = useColours();
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colours.page, card: colours.surface },
  };
  return (
    <GestureRoot style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={theme}>{children}</ThemeProvider>
        <StatusBar style="auto" />
        <ToastHost />
        <PrivacyCover />
      </QueryClientProvider>
    </GestureRoot>
  );
}
