import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { FILL_CLASSES, type FillTone } from "./tones";
import { Touchable } from "./Touchable";

type Props = {
  message: string;
  icon: IconName;
  tone?: FillTone;
  action?: { label: string; onPress: () => void };
};

/** A full-width line of status under a header. */
export function Strip({ message, icon, tone = "ink", action }: Props) {
  return (
    <View
      role="status"
      className={`flex-row items-center justify-center gap-1.5 px-4 ${FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} size={14} tone={tone} />
      <AppText size="hint" tone={tone} className="shrink py-1">
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-center justify-center px-2"
        >
          <AppText size="hint" strong tone={tone} className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
