import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A screen's scrolling body: gutters, a readable width, and room for the keyboard and home bar. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
      <View
        className="w-full max-w-column gap-4 self-center p-4"
        style={{ marginBottom: insets.bottom }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
