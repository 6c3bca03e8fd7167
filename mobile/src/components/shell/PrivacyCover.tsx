import { useSyncExternalStore } from "react";
import { AppState, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

function onAppStateChange(notify: () => void) {
  const subscription = AppState.addEventListener("change", notify);
  return () => subscription.remove();
}

const isLeft = () => ["inactive", "background"].includes(AppState.currentState);

/** A plain page over the whole window, sheets included, which is what iOS's app switcher shows. */
export function PrivacyCover() {
  const isCovered = useSyncExternalStore(onAppStateChange, isLeft);
  if (!isCovered) return null;
  return (
    <FullWindowOverlay>
      <View testID="privacy-cover" className="flex-1 bg-page" />
    </FullWindowOverlay>
  );
}
