import { plannedInstant } from "@lhf/domain/agenda";
import { cityClock, cityDate } from "@lhf/domain/cityTime";
import type { AgendaEntry, RoomSummary } from "@lhf/domain/member";
import type { RatingGate } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatDay } from "@/i18n/format";
import { tick } from "@/lib/haptics";
import { markVisited, recordVisitNow } from "@/lib/member/writes";
import { useToday } from "@/store/clockStore";
import { RateFrame } from "./RateFrame";

type Props = {
  room: RoomSummary;
  gate: Extract<RatingGate<AgendaEntry>, { allowed: false }>;
  onDelete?: () => void;
};

/** Why the gate is shut, and the one tap that opens it. */
export function RatingRefusal({ room, gate, onDelete }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const entry = gate.reason === "not_yet" ? gate.entry : undefined;
  const at = entry && plannedInstant(entry);

  function open() {
    tick();
    void (entry ? markVisited(entry) : recordVisitNow(room));
  }

  return (
    <RateFrame
      title={t("rating.refused")}
      subtitle={t(`rating.why.${gate.reason}`)}
      action={{ label: t(entry ? "agenda.went" : "rating.record"), onPress: open }}
      onDelete={onDelete}
    >
      <View className="flex-row items-center gap-3 rounded-xl bg-tint p-3">
        <Icon name="calendar-outline" size={24} tone="primary" />
        <View className="flex-1 gap-0.5">
          <AppText strong>
            {room.name}
            {at !== undefined && ` · ${formatDay(t, cityDate(at), today)}, ${cityClock(at)}`}
          </AppText>
          <AppText>{t(entry ? "rating.wentHint" : "rating.recordHint")}</AppText>
        </View>
      </View>
      {onDelete && (
        <AppText tone="muted" className="text-center">
          {t("rating.stillYours")}
        </AppText>
      )}
    </RateFrame>
  );
}
