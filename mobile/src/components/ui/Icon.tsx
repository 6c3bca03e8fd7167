import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { Text } from "react-native";
import { useColours, type ColourRole } from "@/hooks/useColours";
import { ICON_FONT } from "@/lib/fonts";

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; tone?: ColourRole };

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = "ink" }: Props) {
  const color = useColours()[tone];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      // The fixed width keeps a row from shifting when the font arrives.
      style={{ fontFamily: ICON_FONT, fontSize: size, width: size, color, userSelect: "none" }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
