import { cityDate } from "@lhf/domain/cityTime";
import type { AgendaEntry } from "@lhf/domain/member";
import { visitInstant } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { formatDate } from "@/i18n/format";
import { rateRoom } from "@/lib/member/routes";

export function UnratedVisitCard({ visit }: { visit: AgendaEntry }) {
  const { t } = useTranslation();
  const { room } = visit;
  const day = formatDate(t, cityDate(visitInstant(visit)));
  return (
    <View className="overflow-hidden rounded-xl border border-line bg-surface">
      <View className="p-3">
        <SavedRoomRow room={room} />
      </View>
      <Touchable
        aria-label={t("rating.rateNamed", { name: room.name })}
        className="min-h-12 flex-row items-center gap-1.5 border-t border-line px-3 py-2"
        onPress={() => rateRoom(room.id)}
      >
        <AppText size="hint" tone="muted" className="flex-1">
          {t("rating.visitOn", { day })}
        </AppText>
        <Icon name="star-outline" size={18} tone="primary" />
        <AppText strong tone="primary">
          {t("rating.rate")}
        </AppText>
      </Touchable>
    </View>
  );
}
