import { Platform } from "react-native";

/** Has the browser keep the app's code. It is refused on plain HTTP and in some private windows. */
export function installServiceWorker() {
  if (Platform.OS !== "web" || __DEV__) return;
  navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
}
