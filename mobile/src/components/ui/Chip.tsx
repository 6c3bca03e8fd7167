import { View } from "react-native";
import { tick } from "@/lib/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  role?: "checkbox" | "radio" | "button";
  chosen?: boolean;
  /** Faded, but still working. */
  dimmed?: boolean;
  note?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  spokenLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "checkbox",
  chosen = false,
  dimmed,
  note,
  icon,
  trailingIcon,
  spokenLabel,
}: Props) {
  const tone = chosen ? "on-primary" : dimmed ? "muted" : "ink";
  const look = chosen
    ? "border-primary bg-primary"
    : dimmed
      ? "border-line"
      : "border-line bg-surface";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      aria-label={spokenLabel ?? label}
      className="max-w-full rounded-full py-1"
      onPress={() => {
        tick();
        onPress();
      }}
    >
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${look}`}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <AppText strong={!dimmed} tone={tone} className="shrink">
          {label}
        </AppText>
        {note !== undefined && (
          <AppText size="hint" tone={chosen ? tone : "muted"}>
            {note}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}
