import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "mx.cerca.app";

/** The name is neutral on purpose: it shows on the home screen. */
export default {
  name: "Cerca",
  slug: "cerca",
  scheme: "cerca",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A cloud backup would carry the agenda off the device.
    allowBackup: false,
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single" },
  plugins: [
    "expo-router",
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Tu ubicación muestra a qué distancia queda cada lugar. Your location shows how far each place is.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
