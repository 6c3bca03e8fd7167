import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { API_URL } from "./serverUrl";

/** Feeds `onlineManager`, which the rest of the app reads. */
export function watchConnectivity() {
  // Left alone, NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async (response) => response.status > 0,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
}
