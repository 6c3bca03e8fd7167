import type { ExpoConfig } from "expo/config";

export default {
  name: "Cerca",
  slug: "cerca",
  scheme: "cerca",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
