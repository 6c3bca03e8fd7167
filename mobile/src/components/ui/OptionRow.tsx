import { tick } from "@/lib/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  note?: string;
  /** Given either way, it makes the row a radio button. */
  chosen?: boolean;
};

export function OptionRow({ label, onPress, icon, note, chosen }: Props) {
  const isRadio = chosen !== undefined;
  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={chosen}
      aria-label={note ? `${label}, ${note}` : label}
      className={`min-h-14 flex-row items-center gap-3 rounded-xl border bg-surface px-4 py-2 ${chosen ? "border-primary" : "border-line"}`}
      onPress={() => {
        tick();
        onPress();
      }}
    >
      {icon && <Icon name={icon} tone="primary" />}
      <AppText strong className="flex-1">
        {label}
      </AppText>
      {note && (
        <AppText size="hint" tone="muted" className="shrink">
          {note}
        </AppText>
      )}
      {isRadio ? (
        <Icon
          name={chosen ? "radio-button-on" : "radio-button-off"}
          tone={chosen ? "primary" : "muted"}
        />
      ) : (
        <Icon name="chevron-forward" size={16} />
      )}
    </Touchable>
  );
}
