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
import { CardLink } from "./CardLink";
import type { CardProps } from "./cardProps";

export function RoomGridCard({ listing, ...viewpoint }: CardProps) {
  const { t } = useTranslation();
  const { room, venue } = listing;
  const facts = listingFacts(t, listing, viewpoint);
  return (
    <View className="grow">
      <CardLink
        roomId={room.id}
        date={viewpoint.date}
        sentence={facts.sentence}
        corners="rounded-2xl"
        className="overflow-hidden"
      >
        <View>
          <RoomPhoto url={room.photos[0]} thumbHash={room.coverHash} className="h-32" />
          <Badge {...facts.open} className="absolute bottom-2 left-2" />
        </View>
        <View className="grow gap-0.5 px-3 py-2.5">
          <AppText size="name" strong numberOfLines={2}>
            {room.name}
          </AppText>
          <AppText size="hint" tone="muted" numberOfLines={1}>
            {venue.name}
          </AppText>
          <RatingLine facts={facts} after={facts.distance} />
          <View className="grow justify-end pt-0.5">
            <PriceLine facts={facts} size="name" />
          </View>
        </View>
      </CardLink>
      <FavouriteButton listing={listing} look="onPhoto" className="absolute right-1 top-1" />
      <CompareButton room={room} look="onPhoto" className="absolute left-1 top-1" />
    </View>
  );
}
