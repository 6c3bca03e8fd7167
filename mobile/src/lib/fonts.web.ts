import regular from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import semiBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import ionicons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";

/** The build declares the first, with the icons that the source names. The second has them all. */
export const ICON_FONT = "Icons-Used, Icons-All";

/**
 * Only declares the fonts. The browser fetches each when a letter needs it, and on a weak link
 * shows the text in the system font until then.
 */
export async function loadFonts() {
  for (const [family, url, display] of [
    ["Inter-Regular", regular, "swap"],
    ["Inter-SemiBold", semiBold, "swap"],
    ["Icons-All", ionicons, "block"],
  ] as const) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display }));
  }
}
