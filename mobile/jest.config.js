const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@shopify/flash-list",
  "uuid",
  "supercluster",
  "kdbush",
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: { "\\.css$": "<rootDir>/test/noStyles.ts", "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
  ],
});

const nativeProjects = {
  displayName: "prebuild",
  testMatch: ["<rootDir>/app.config.test.ts"],
};

module.exports = {
  projects: [...["ios", "android"].map(onPhone), nativeProjects],
  testTimeout: 120_000,
};
