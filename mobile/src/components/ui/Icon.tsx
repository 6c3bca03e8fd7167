import Ionicons from "@expo/vector-icons/Ionicons";
import { useColours, type ColourRole } from "@/hooks/useColours";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: ColourRole };

/** Always decoration: the control around it carries the name. */
export function Icon({ name, size = 20, tone = "ink" }: Props) {
  return <Ionicons name={name} size={size} color={useColours()[tone]} aria-hidden />;
}
