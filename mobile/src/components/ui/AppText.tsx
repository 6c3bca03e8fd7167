import { Text, type TextProps } from "react-native";
import { TONE_CLASSES, type Tone } from "./tones";

const SIZES = {
  hint: "text-xs",
  label: "text-sm",
  name: "text-base",
  price: "text-lg",
  title: "text-xl",
  display: "text-2xl",
  figure: "text-4xl",
} as const;

type Props = TextProps & { size?: keyof typeof SIZES; tone?: Tone; strong?: boolean };

/** All text. Size, weight and colour are props; `className` is for layout. */
export function AppText({ size = "label", tone = "ink", strong, className = "", ...props }: Props) {
  const font = strong ? "font-strong" : "font-regular";
  return (
    <Text className={`${font} ${SIZES[size]} ${TONE_CLASSES[tone]} ${className}`} {...props} />
  );
}
