import tokens from "@lhf/theme/tokens.json";
import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";
import privacyManifests from "./privacy-manifest.json";

const { env } = process;
const APP_ID = env.APP_ID || "mx.cerca.app";
const BUILD_NUMBER = env.BUILD_NUMBER || "1";
const API_URL = env.EXPO_PUBLIC_API_URL ?? "";
const MAPS_KEY = env.EXPO_PUBLIC_ANDROID_MAPS_KEY?.trim();

const isRelease = env.APP_VARIANT !== "development";
// Xcode and Gradle run `export:embed`, which fixes the settings in the app's code.
const isNativeBuild = process.argv.some((word) => /^(prebuild|run:\w+|export:embed)$/.test(word));
const serverHost = /^https:\/\/([\w.-]+)(:\d+)?\/?$/.exec(API_URL)?.[1]?.toLowerCase();

const problems = [
  !API_URL && "EXPO_PUBLIC_API_URL is not set. It is the server's PUBLIC_URL.",
  API_URL &&
    !serverHost &&
    `EXPO_PUBLIC_API_URL must be an HTTPS address with no path, such as https://example.com, not "${API_URL}".`,
  !MAPS_KEY && "EXPO_PUBLIC_ANDROID_MAPS_KEY is not set. Android shows no map without it.",
  !/^[1-9]\d*$/.test(BUILD_NUMBER) && "BUILD_NUMBER must be a whole number from 1 up.",
].filter(Boolean);
if (isRelease && isNativeBuild && problems.length > 0) {
  console.error(
    [
      "This release cannot be built:",
      ...problems.map((problem) => `  ${problem}`),
      "Put the settings in mobile/.env.local, or set APP_VARIANT=development. See docs/phone-builds.md.",
    ].join("\n"),
  );
  process.exit(1);
}

const LOCATION_PURPOSE = {
  es: "Con tu ubicación ves a qué distancia queda cada lugar. Se queda en este dispositivo, salvo que pidas un viaje.",
  en: "Your location shows how far each place is. It stays on this device, unless you ask for a ride.",
};

const splash = (scheme: keyof typeof tokens) => ({
  image: `./assets/splash-${scheme}.png`,
  backgroundColor: tokens[scheme].page,
});

/** The name and icon are neutral on purpose: they show on the home screen. */
export default {
  name: "Cerca",
  slug: "cerca",
  scheme: "cerca",
  version,
  icon: "./assets/icon.png",
  primaryColor: tokens.light.primary,
  userInterfaceStyle: "automatic",
  locales: Object.fromEntries(
    Object.entries(LOCATION_PURPOSE).map(([language, purpose]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: purpose } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: serverHost ? [`webcredentials:${serverHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
    privacyManifests,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      // Android takes only the shape of a themed icon.
      monochromeImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
    },
    // A cloud backup would carry the agenda off the device.
    allowBackup: false,
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single" },
  plugins: [
    "expo-router",
    ["expo-splash-screen", { ...splash("light"), dark: splash("dark"), imageWidth: 200 }],
    ["expo-localization", { supportedLocales: Object.keys(LOCATION_PURPOSE) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // Its rules keep the app's data out of a move to a new phone, which `allowBackup` does not.
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY }],
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
