import type { ComponentProps } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyNotice } from "@/components/ui/EmptyNotice";

/** A message that is the whole screen, with no header. */
export function FullPage(props: ComponentProps<typeof EmptyNotice>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <EmptyNotice {...props} />
    </View>
  );
}
