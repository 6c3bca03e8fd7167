import { useEffect, useState } from "react";
import { AppState, View } from "react-native";

/** A plain page over the app while it is not in front, which is what the app switcher shows. */
export function PrivacyCover() {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      setIsCovered(state !== "active"),
    );
    return () => subscription.remove();
  }, []);
  return isCovered ? <View testID="privacy-cover" className="absolute inset-0 bg-page" /> : null;
}
