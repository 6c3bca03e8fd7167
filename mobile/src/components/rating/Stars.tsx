import { STARS } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

type Props = { value: number; label: string; size?: number };

/** Five stars, filled to the nearest half. */
export function Stars({ value, label, size = 16 }: Props) {
  const filled = Math.round(value * 2) / 2;
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-0.5">
      {STARS.map((star) => (
        <Icon
          key={star}
          name={star <= filled ? "star" : star - 0.5 === filled ? "star-half" : "star-outline"}
          size={size}
          tone="star"
        />
      ))}
    </View>
  );
}

/** The member's own stars, after "Your rating" if `labelled`, else before their word. */
export function OwnStars({ stars, labelled }: { stars: number; labelled?: boolean }) {
  const { t } = useTranslation();
  const given = STARS.find((star) => star === stars);
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2">
      {labelled && (
        <AppText aria-hidden strong>
          {t("rating.yours")}
        </AppText>
      )}
      <Stars value={stars} label={t("rating.given", { stars })} />
      {!labelled && given && <AppText strong>{t(`rating.words.${given}`)}</AppText>}
    </View>
  );
}
