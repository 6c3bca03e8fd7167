import type { Listing } from "@lhf/domain/matching";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListingFacts } from "@/components/catalogue/listingFacts";
import { PriceLine } from "@/components/catalogue/PriceLine";
import { RatingLine } from "@/components/catalogue/RatingLine";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { useDesires } from "@/hooks/useDesires";
import { desireLabel } from "@/i18n/format";

type Props = { listing: Listing; facts: ListingFacts };

export function RoomHeading({ listing: { room, venue }, facts }: Props) {
  const { t } = useTranslation();
  const desires = useDesires();
  const among = (ids: string[]) => desires.filter(({ id }) => ids.includes(id));
  const features = [...among(room.attractions), ...among(room.moods)];
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" size="display" strong className="shrink">
          {room.name}
        </AppText>
        <PriceLine facts={facts} size="title" />
      </View>
      <AppText tone="muted">
        {[venue.name, facts.zone, facts.distance].filter(Boolean).join(" · ")}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <RatingLine facts={facts} />
        <Badge {...facts.open} />
      </View>
      {features.length > 0 && (
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          {features.map((desire) => (
            <AppText
              key={desire.id}
              strong={desire.kind === "attraction"}
              className={`max-w-full overflow-hidden rounded-2xl border border-line px-3 py-1 ${desire.kind === "attraction" ? "bg-tint" : "bg-transparent"}`}
            >
              {desireLabel(t, desire)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
