import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { tick } from "@/lib/haptics";

type Props = {
  icon: IconName;
  label: string;
  /** What the label is a value of, for screen readers: "Sort by". */
  subject?: string;
  role?: "button" | "checkbox";
  isOn?: boolean;
  onPress: () => void;
};

export function FilterButton({
  icon,
  label,
  subject,
  role = "button",
  isOn = false,
  onPress,
}: Props) {
  const tone = isOn ? "on-primary" : "ink";
  return (
    <Touchable
      role={role}
      aria-checked={role === "checkbox" ? isOn : undefined}
      aria-label={subject ? `${subject}: ${label}` : label}
      className="rounded-lg py-1.5"
      onPress={() => {
        tick();
        onPress();
      }}
    >
      <View
        className={`min-h-8 flex-row items-center gap-1 rounded-lg px-2.5 ${isOn ? "bg-primary" : "bg-page"}`}
      >
        <Icon name={icon} size={14} tone={tone} />
        <AppText size="hint" strong tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
