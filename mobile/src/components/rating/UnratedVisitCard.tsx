import type { AgendaEntry } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { rateRoom } from "@/lib/member/routes";
import { useVisitLine } from "./useVisitLine";

export function UnratedVisitCard({ visit }: { visit: AgendaEntry }) {
  const { t } = useTranslation();
  const { room } = visit;
  const visitLine = useVisitLine(visit);
  return (
    <View className="overflow-hidden rounded-xl border border-line bg-surface">
      <View className="p-3">
        <SavedRoomRow room={room} />
      </View>
      <Touchable
        aria-label={`${visitLine} ${t("rating.rateNamed", { name: room.name })}`}
        className="min-h-12 flex-row items-center gap-1.5 border-t border-line px-3 py-2"
        onPress={() => rateRoom(room.id)}
      >
        <AppText size="hint" tone="muted" className="flex-1">
          {visitLine}
        </AppText>
        <Icon name="star-outline" size={18} tone="primary" />
        <AppText strong tone="primary">
          {t("rating.rate")}
        </AppText>
      </Touchable>
    </View>
  );
}
