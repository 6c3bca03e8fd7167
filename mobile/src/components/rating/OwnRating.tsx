import type { Rating } from "@lhf/domain/member";
import { STARS } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

export function OwnRating({ rating }: { rating: Rating }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={`${t("rating.yours")}: ${rating.stars}/5`}
        className="flex-row items-center gap-0.5"
      >
        <AppText strong className="pr-2">
          {t("rating.yours")}
        </AppText>
        {STARS.map((star) => (
          <Icon
            key={star}
            name={star <= rating.stars ? "star" : "star-outline"}
            size={16}
            tone="star"
          />
        ))}
      </View>
      {Boolean(rating.comment) && <AppText tone="muted">{rating.comment}</AppText>}
    </View>
  );
}
