import { ActivityIndicator } from "react-native";
import { useColours } from "@/hooks/useColours";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const KINDS = {
  primary: { box: "bg-primary", tone: "on-primary" },
  secondary: { box: "border border-line bg-surface", tone: "ink" },
  quiet: { box: "", tone: "primary" },
  danger: { box: "border border-danger", tone: "danger" },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  disabled,
  busy,
  className = "",
}: Props) {
  const { box, tone } = KINDS[kind];
  const colours = useColours();
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={label}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${box} ${disabled ? "opacity-50" : "opacity-100"} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText size="name" strong tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
