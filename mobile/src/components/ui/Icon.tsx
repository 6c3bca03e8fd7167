import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { StyleSheet, Text, type TextStyle } from "react-native";
import { ICON_FONT } from "@/lib/fonts";
import { TONE_CLASSES, type Tone } from "./tones";

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; tone?: Tone };

const styles = new Map<number, TextStyle>();

/** A sheet's style becomes a class in a browser, which is cheaper than one written on every icon. */
function styleOf(size: number) {
  if (!styles.has(size)) {
    // The fixed width keeps a row from shifting when the font arrives.
    const glyph = { fontFamily: ICON_FONT, fontSize: size, width: size };
    styles.set(size, StyleSheet.create({ glyph }).glyph);
  }
  return styles.get(size);
}

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = "ink" }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`select-none ${TONE_CLASSES[tone]}`}
      style={styleOf(size)}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
