import { Platform, useWindowDimensions } from "react-native";

/** How much the user has enlarged text: 1 is the usual size. */
export function useTextScale() {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === "web"
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : fontScale;
}
