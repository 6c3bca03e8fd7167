import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** Scrolls sideways rather than wrapping, so that the header's height never changes. */
export function ToolbarRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}
