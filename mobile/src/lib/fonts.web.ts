import regular from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import semiBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import { FontDisplay, loadAsync } from "expo-font";

/** Resolves at once: on a weak link the text shows in the system font until Inter arrives. */
export async function loadFonts() {
  loadAsync({
    "Inter-Regular": { uri: regular, display: FontDisplay.SWAP },
    "Inter-SemiBold": { uri: semiBold, display: FontDisplay.SWAP },
  }).catch(() => undefined);
}
