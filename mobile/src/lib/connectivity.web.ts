import { onlineManager } from "@tanstack/react-query";

/** `onlineManager` hears the browser's own events, but assumes that it starts online. */
export function watchConnectivity() {
  onlineManager.setOnline(navigator.onLine);
}
