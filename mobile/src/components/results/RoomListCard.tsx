import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listingFacts } from "@/components/catalogue/listingFacts";
import { PriceLine } from "@/components/catalogue/PriceLine";
import { RatingLine } from "@/components/catalogue/RatingLine";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { CompareButton } from "@/components/compare/CompareButton";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { openRoute } from "@/lib/outsideApps";
import { CardLink } from "./CardLink";
import type { CardProps } from "./cardProps";

const BESIDE = {
  face: "flex-row gap-3",
  photo: "min-h-[120px] w-[31%] max-w-40",
  words: "flex-1",
  heart: { look: "bare", className: "absolute right-0 top-0" },
} as const;
const ABOVE = {
  face: "gap-2",
  photo: "h-28",
  words: "",
  heart: { look: "onPhoto", className: "absolute right-3 top-3" },
} as const;

export function RoomListCard({ listing, isCramped, ...viewpoint }: CardProps) {
  const { t } = useTranslation();
  const { room, venue } = listing;
  const facts = listingFacts(t, listing, viewpoint);
  const shape = isCramped ? ABOVE : BESIDE;
  return (
    <View>
      <CardLink
        roomId={room.id}
        date={viewpoint.date}
        sentence={facts.sentence}
        corners="rounded-xl"
        className={`p-2.5 ${shape.face}`}
      >
        <RoomPhoto
          url={room.photos[0]}
          thumbHash={room.coverHash}
          className={`rounded-lg ${shape.photo}`}
        />
        <View className={shape.words}>
          <AppText size="name" strong numberOfLines={2} className="pr-8">
            {room.name}
          </AppText>
          <AppText size="hint" tone="muted" numberOfLines={2} className="pr-4">
            {`${venue.name} · ${facts.zone}`}
          </AppText>
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <RatingLine facts={facts} after={facts.distance} />
            <Badge {...facts.open} />
          </View>
          <View className="min-h-11 grow justify-end pb-1 pr-20">
            <PriceLine facts={facts} />
          </View>
        </View>
      </CardLink>
      <FavouriteButton listing={listing} {...shape.heart} />
      <CompareButton room={room} className="absolute bottom-1 right-12" />
      <IconButton
        icon="navigate"
        look="tinted"
        label={t("room.routeTo", { name: venue.name })}
        className="absolute bottom-1 right-1"
        onPress={() => void openRoute(venue)}
      />
    </View>
  );
}
