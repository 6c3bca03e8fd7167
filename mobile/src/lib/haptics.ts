import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** The light tick that confirms a choice. A phone without haptics stays silent. */
export function tick() {
  if (Platform.OS !== "web") selectionAsync().catch(() => undefined);
}
