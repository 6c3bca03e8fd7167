import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listingFacts } from "@/components/catalogue/listingFacts";
import { PriceLine } from "@/components/catalogue/PriceLine";
import { RatingLine } from "@/components/catalogue/RatingLine";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Touchable } from "@/components/ui/Touchable";
import { openRoom } from "@/lib/navigation";
import type { CardProps } from "./cardProps";

export const GridCard = memo(function GridCard({ listing, date, ...viewpoint }: CardProps) {
  const { t } = useTranslation();
  const { room, venue } = listing;
  const facts = listingFacts(t, listing, viewpoint);
  return (
    <View className="grow overflow-hidden rounded-2xl border border-line bg-surface">
      <Touchable
        role="link"
        testID="room-card"
        aria-label={facts.sentence}
        className="grow rounded-2xl"
        onPress={() => openRoom(room.id, date)}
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
      </Touchable>
      <FavouriteButton listing={listing} look="onPhoto" className="absolute right-1 top-1" />
    </View>
  );
});
