import { openURL } from "expo-linking";

/** Tries each link in turn, since `canOpenURL` cannot tell. Says whether one opened. */
export async function openFirst(links: string[]) {
  for (const link of links) {
    try {
      await openURL(link);
      return true;
    } catch {
      // No app takes this one.
    }
  }
  return false;
}
