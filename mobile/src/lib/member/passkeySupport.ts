import { requireOptionalNativeModule } from "expo";

type PasskeyModule = { isSupported(): boolean };

/** Expo Go lacks the native module, and the library then throws as it is imported. */
export const canUsePasskeys = () =>
  requireOptionalNativeModule<PasskeyModule>("ReactNativePasskeys")?.isSupported() ?? false;
