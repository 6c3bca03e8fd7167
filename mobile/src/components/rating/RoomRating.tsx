import type { Room } from "@lhf/domain/catalogue";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WaitingBadge } from "@/components/member/WaitingBadge";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { rateRoom } from "@/lib/member/routes";
import { useMember } from "@/store/memberStore";
import { OwnRating } from "./OwnRating";

export function RoomRating({ room: { id, ratingAvg, ratingCount, ratingSpread } }: { room: Room }) {
  const { t } = useTranslation();
  const own = useMember(({ ratings }) => ratings.find(({ roomId }) => roomId === id));
  return (
    <SectionCard>
      <View className="flex-row items-center gap-4">
        <View className="items-center">
          <AppText size={ratingCount > 0 ? "figure" : "title"} strong>
            {ratingCount > 0 ? ratingAvg.toFixed(1) : t("catalogue.unrated")}
          </AppText>
          <AppText size="hint" tone="muted">
            {t("rating.count", { count: ratingCount })}
          </AppText>
        </View>
        <View className="flex-1 flex-col-reverse">
          {ratingSpread.map((count, at) => (
            <View
              key={at}
              accessible
              role="img"
              aria-label={`${at + 1}/5: ${t("rating.count", { count })}`}
              className="flex-row items-center gap-2"
            >
              <AppText size="hint" tone="muted" className="min-w-2">
                {at + 1}
              </AppText>
              <View className="h-1.5 flex-1 rounded-full bg-line">
                <View
                  className="h-1.5 rounded-full bg-star"
                  style={{ width: `${(100 * count) / Math.max(1, ratingCount)}%` }}
                />
              </View>
            </View>
          ))}
        </View>
      </View>
      {own && <OwnRating rating={own} />}
      {own?.waiting && <WaitingBadge />}
      <Button
        kind="secondary"
        icon="star-outline"
        label={t("rating.rate")}
        onPress={() => rateRoom(id)}
      />
    </SectionCard>
  );
}
