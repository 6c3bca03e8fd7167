import * as SecureStore from "expo-secure-store";

const KEY = "session.token";
// Kept out of backups, so that a restored phone does not open someone's account.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const SESSION_KIND: "token" | "cookie" = "token";

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const saveToken = (token: string | undefined) =>
  token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS);
