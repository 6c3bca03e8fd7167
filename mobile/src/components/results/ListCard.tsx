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
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { openRoom } from "@/lib/navigation";
import { openRoute } from "@/lib/outsideApps";
import type { CardProps } from "./cardProps";

export const ListCard = memo(function ListCard({ listing, date, ...viewpoint }: CardProps) {
  const { t } = useTranslation();
  const { room, venue } = listing;
  const facts = listingFacts(t, listing, viewpoint);
  return (
    <View className="rounded-xl border border-line bg-surface">
      <Touchable
        role="link"
        testID="room-card"
        aria-label={facts.sentence}
        className="flex-row gap-3 rounded-xl p-2.5"
        onPress={() => openRoom(room.id, date)}
      >
        <RoomPhoto
          url={room.photos[0]}
          thumbHash={room.coverHash}
          className="min-h-[120px] w-[31%] max-w-40 rounded-lg"
        />
        <View className="flex-1">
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
          <View className="min-h-11 grow justify-end pb-1 pr-10">
            <PriceLine facts={facts} />
          </View>
        </View>
      </Touchable>
      <FavouriteButton listing={listing} className="absolute right-0 top-0" />
      <IconButton
        icon="navigate"
        look="tinted"
        label={t("room.routeTo", { name: venue.name })}
        className="absolute bottom-1 right-1"
        onPress={() => void openRoute(venue)}
      />
    </View>
  );
});
