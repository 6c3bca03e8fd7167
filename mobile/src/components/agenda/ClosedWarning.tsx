import type { OpenHours } from "@lhf/domain/catalogue";
import { isOpenAt, openState } from "@lhf/domain/hours";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatOpenState } from "@/i18n/format";

type Props = { hours: OpenHours[]; at: number };

export function ClosedWarning({ hours, at }: Props) {
  const { t } = useTranslation();
  if (isOpenAt(hours, at)) return null;
  const state = openState(hours, at);
  const detail = formatOpenState(t, state);
  return (
    <View
      role="status"
      className="flex-row items-center gap-2 rounded-lg bg-warning-fill px-3 py-2"
    >
      <Icon name="time-outline" size={16} tone="warning" />
      <AppText size="hint" tone="warning" className="flex-1">
        {state.kind === "unlisted" ? detail : `${t("agenda.closed")} · ${detail}`}
      </AppText>
    </View>
  );
}
