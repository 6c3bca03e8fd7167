import { cityDate } from "@lhf/domain/cityTime";
import type { Rating } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { formatDate } from "@/i18n/format";
import { rateRoom } from "@/lib/member/routes";
import type { Shown } from "@/sync/overlay";
import { OwnStars } from "./Stars";

type Props = { rating: Shown<Rating>; onDelete: (rating: Rating) => void };

export function RatingCard({ rating, onDelete }: Props) {
  const { t } = useTranslation();
  const { room, stars, comment, updatedAt, waiting } = rating;
  return (
    <View testID="own-rating" className="gap-3 rounded-xl border border-line bg-surface p-3">
      <SavedRoomRow room={room} waiting={waiting} />
      <View className="-my-1 -mr-2 flex-row items-center">
        <View className="flex-1 gap-0.5">
          <OwnStars stars={stars} />
          <AppText size="hint" tone="muted">
            {formatDate(t, cityDate(Date.parse(updatedAt)), "dayAndYear")}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          label={t("rating.editNamed", { name: room.name })}
          onPress={() => rateRoom(room.id)}
        />
        <IconButton
          icon="trash-outline"
          label={t("rating.deleteNamed", { name: room.name })}
          onPress={() => onDelete(rating)}
        />
      </View>
      {comment ? <AppText className="rounded-lg bg-page p-3">{comment}</AppText> : null}
    </View>
  );
}
