import type { RatingSummary } from "@lhf/domain/catalogue";
import { STARS } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Stars } from "./Stars";

const BEST_FIRST = [...STARS].reverse();

/** The average and its count, beside a bar for each number of stars. */
export function RatingSpread({ summary }: { summary: RatingSummary }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, ratingSpread } = summary;
  const average = ratingAvg.toFixed(1);
  return (
    <View className="flex-row items-center gap-5">
      <View className="items-center gap-1">
        <AppText aria-hidden size="figure" strong>
          {average}
        </AppText>
        <Stars value={ratingAvg} size={14} label={t("rating.average", { average })} />
        <AppText size="hint" tone="muted">
          {t("rating.count", { count: ratingCount })}
        </AppText>
      </View>
      <View className="flex-1 gap-0.5">
        {BEST_FIRST.map((stars) => {
          const count = ratingSpread[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={t("rating.share", { stars, ratings: t("rating.count", { count }) })}
              className="flex-row items-center gap-2"
            >
              <AppText size="hint" tone="muted" className="min-w-2 text-center">
                {stars}
              </AppText>
              <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-line">
                <View
                  className="h-1.5 rounded-full bg-star"
                  style={{ width: `${(100 * count) / ratingCount}%`, minWidth: count > 0 ? 6 : 0 }}
                />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}
