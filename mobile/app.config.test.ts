import plist from "@expo/plist";
import tokens from "@lhf/theme/tokens.json";
import { AndroidConfig } from "expo/config-plugins";
import { spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { dependencies } from "./package.json";

const RELEASE = {
  EXPO_PUBLIC_API_URL: "https://rooms.example.com:8443/",
  EXPO_PUBLIC_ANDROID_MAPS_KEY: "a-maps-key",
  APP_ID: "com.example.near",
  BUILD_NUMBER: "7",
};
const NODE_MODULES = join(__dirname, "../node_modules");
const RESOURCES = "android/app/src/main/res";

const checkout = mkdtempSync(join(tmpdir(), "lhf-prebuild-"));
const project = join(checkout, "mobile");
const read = (path) => readFileSync(join(project, path), "utf8");
const readPlist = (name) => plist.parse(read(`ios/Cerca/${name}`));
const readManifest = async (path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const appManifest = () => readManifest(join(project, "android/app/src/main/AndroidManifest.xml"));

const expo = (command, settings) =>
  spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...command.split(" ")], {
    cwd: project,
    encoding: "utf8",
    env: {
      PATH: process.env.PATH,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...settings,
    },
  });

beforeAll(() => {
  cpSync(join(__dirname, "../package.json"), join(checkout, "package.json"));
  symlinkSync(NODE_MODULES, join(checkout, "node_modules"), "junction");
  for (const name of ["package.json", "app.config.ts", "privacy-manifest.json", "assets"]) {
    cpSync(join(__dirname, name), join(project, name), { recursive: true });
  }
  const { status, stderr } = expo("prebuild --no-install", RELEASE);
  if (status !== 0) throw new Error(stderr);
});

afterAll(() => rmSync(checkout, { recursive: true, force: true }));

describe("the iOS release", () => {
  test("has a neutral name, and an opaque icon as the App Store demands", async () => {
    expect(readPlist("Info.plist")).toMatchObject({
      CFBundleDisplayName: "Cerca",
      CFBundleVersion: "7",
    });
    const icon = "ios/Cerca/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png";
    const { isOpaque, entropy } = await sharp(join(project, icon)).stats();
    expect(isOpaque).toBe(true);
    expect(entropy).toBeGreaterThan(1);
  });

  test("asks only for location while in use, in both languages", () => {
    const purposes = Object.keys(readPlist("Info.plist")).filter((key) => /UsageDesc/.test(key));
    expect(purposes).toEqual(["NSLocationWhenInUseUsageDescription"]);
    expect(readPlist("Info.plist").UIBackgroundModes).toBeUndefined();
    const texts = (language) => read(`ios/Cerca/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(texts("es")).toContain(`${purposes[0]} = "Con tu ubicación`);
    expect(texts("en")).toContain(`${purposes[0]} = "Your location`);
  });

  test("speaks only HTTPS", () => {
    expect(readPlist("Info.plist").NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("claims passkeys of the server's host, without its port, and nothing else", () => {
    expect(readPlist("Cerca.entitlements")).toEqual({
      "com.apple.developer.associated-domains": ["webcredentials:rooms.example.com"],
    });
    expect(read("ios/Cerca.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.near"?;/,
    );
  });

  test("declares a member's data and no tracking", () => {
    const privacy = readPlist("PrivacyInfo.xcprivacy");
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(
      privacy.NSPrivacyCollectedDataTypes.map((entry) =>
        entry.NSPrivacyCollectedDataType.replace("NSPrivacyCollectedDataType", ""),
      ),
    ).toEqual(["EmailAddress", "PhoneNumber", "UserID", "OtherUserContent"]);
    expect(privacy.NSPrivacyAccessedAPITypes).toHaveLength(4);
  });

  test("has a dark splash beside the light one", () => {
    for (const set of ["SplashScreenLogo.imageset", "SplashScreenBackground.colorset"]) {
      expect(read(`ios/Cerca/Images.xcassets/${set}/Contents.json`)).toContain('"dark"');
    }
  });
});

describe("the Android release", () => {
  test("has a neutral name, a themed icon and both splashes", () => {
    expect(read(`${RESOURCES}/values/strings.xml`)).toContain('"app_name">Cerca<');
    expect(read(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(
      /<background[^]*<foreground[^]*<monochrome/,
    );
    expect(read(`${RESOURCES}/values/colors.xml`)).toContain(`_background">${tokens.light.page}`);
    expect(read(`${RESOURCES}/values-night/colors.xml`)).toContain(`">${tokens.dark.page}`);
    expect(read("android/app/build.gradle")).toMatch(/'com\.example\.near'[^]*versionCode 7/);
  });

  test("keeps only the permissions in use, of all that its libraries ask for", async () => {
    const libraries = Object.keys(dependencies)
      .map((name) => join(NODE_MODULES, name, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync);
    const asked = [await appManifest(), ...(await Promise.all(libraries.map(readManifest)))]
      .flatMap((manifest) => manifest["uses-permission"] ?? [])
      .map(({ $ }) => ({ name: $["android:name"].split(".").at(-1), action: $["tools:node"] }));
    const kept = new Set(asked.map(({ name }) => name));
    for (const { name, action } of asked) if (action === "remove") kept.delete(name);
    expect([...kept].sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  test("stays out of backups, speaks only HTTPS, and carries the maps key", async () => {
    const [application] = (await appManifest()).application;
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
    // Android refuses plain HTTP unless one of these allows it.
    expect(Object.keys(application.$).join()).not.toMatch(/Cleartext|networkSecurityConfig/);
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "a-maps-key" },
    });
  });
});

test.each([
  ["prebuild --no-install", "EXPO_PUBLIC_API_URL", "", "is not set"],
  ["prebuild --no-install", "EXPO_PUBLIC_API_URL", "http://rooms.example.com", "must be an HTTPS"],
  ["prebuild --no-install", "EXPO_PUBLIC_ANDROID_MAPS_KEY", " ", "is not set"],
  ["export:embed --platform ios --bundle-output app.js", "EXPO_PUBLIC_API_URL", "", "is not set"],
])("%s refuses a release with %s=%j", (command, setting, value, reason) => {
  const { status, stderr } = expo(command, { ...RELEASE, [setting]: value });
  expect(stderr).toContain(`${setting} ${reason}`);
  expect(status).toBe(1);
});

// Last, because it writes over the release's project.
test("a development build needs no setting, and may call the local network", () => {
  const { status } = expo("prebuild --no-install --platform ios", { APP_VARIANT: "development" });
  expect(status).toBe(0);
  expect(readPlist("Info.plist").NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
