import type { Fix } from "@lhf/domain/position";
import * as Location from "expo-location";
import type { LocationSource } from "./LocationSource";

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  at: timestamp,
  accuracyM: coords.accuracy,
});

// expo-location lets a browser answer with a position of any age unless it is given `maximumAge`.
const FRESH = {
  accuracy: Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
};

export const deviceLocation: LocationSource = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  lastKnown: async () => {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },
  current: async () => toFix(await Location.getCurrentPositionAsync(FRESH)),
};
