import type { Room } from "@lhf/domain/catalogue";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { WaitingBadge } from "@/components/member/WaitingBadge";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { rateRoom } from "@/lib/member/routes";
import { useMember } from "@/store/memberStore";
import { RatingSpread } from "./RatingSpread";
import { OwnStars } from "./Stars";

/** Room detail's ratings: everyone's, the member's own, and the way to rate. */
export function RoomRating({ room }: { room: Room }) {
  const { t } = useTranslation();
  const own = useMember(({ ratings }) => ratings.find(({ roomId }) => roomId === room.id));
  return (
    <SectionCard
      title={t("rating.title")}
      hint={room.ratingCount === 0 && !own ? t("rating.noneForRoom") : undefined}
    >
      {room.ratingCount > 0 && <RatingSpread summary={room} />}
      {own && (
        <View className="items-start gap-1.5 rounded-xl bg-page p-3">
          <OwnStars stars={own.stars} labelled />
          {own.comment ? <AppText className="max-w-full">{own.comment}</AppText> : null}
          {own.waiting && <WaitingBadge />}
        </View>
      )}
      <Button
        kind="secondary"
        icon={own ? "create-outline" : "star-outline"}
        label={t(own ? "rating.edit" : "rating.rate")}
        onPress={() => rateRoom(room.id)}
      />
    </SectionCard>
  );
}
