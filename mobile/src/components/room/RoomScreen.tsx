import { useLocalSearchParams } from "expo-router";
import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listingFacts } from "@/components/catalogue/listingFacts";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { RoomRating } from "@/components/rating/RoomRating";
import { Button } from "@/components/ui/Button";
import { useRoom } from "@/hooks/useRoom";
import { afterPaint } from "@/lib/afterPaint";
import { openRide, openRoute } from "@/lib/outsideApps";
import { textOf } from "@/lib/resultsRoute";
import { useNow } from "@/store/clockStore";
import { useOrigin } from "@/store/positionStore";
import { AbsentRoom } from "./AbsentRoom";
import { DayStrips } from "./DayStrips";
import { PhotoPage } from "./PhotoPage";
import { PhotoCarousel } from "./photos/PhotoCarousel";
import { RoomHeading } from "./RoomHeading";
import { StayPrices } from "./StayPrices";
import { useChosenDay } from "./useChosenDay";
import { VenueAddress } from "./VenueAddress";
import { WeekHours } from "./WeekHours";

export function RoomScreen() {
  const { t } = useTranslation();
  const day = useChosenDay();
  const { listing, prices, absence } = useRoom(textOf(useLocalSearchParams().id), day.shown);
  const now = useNow();
  const origin = useOrigin();
  // The first paint has the card's own thumbnail and what lies above the fold. The rest follows.
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setIsSettled(true))), []);
  if (!listing) return <AbsentRoom absence={absence} />;

  const { room, venue } = listing;
  const facts = listingFacts(t, listing, { origin, now, prices, date: day.date });
  return (
    <PhotoPage
      title={room.name}
      strips={<DayStrips day={day} lacksPrices={prices === "unsaved"} />}
      photo={
        <>
          <RoomPhoto url={room.photos[0]} thumbHash={room.coverHash} className="absolute inset-0" />
          {isSettled && room.photos.length > 0 && (
            <PhotoCarousel key={room.photos.join()} room={room} />
          )}
        </>
      }
      renderAction={(look) => <FavouriteButton listing={listing} look={look} />}
      footer={
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <Button
            kind="secondary"
            icon="car-outline"
            className="grow"
            label={t("room.ride")}
            onPress={() => void openRide(venue)}
          />
          <Button
            icon="navigate"
            className="grow"
            label={t("room.route")}
            onPress={() => void openRoute(venue)}
          />
        </View>
      }
    >
      <RoomHeading listing={listing} facts={facts} />
      <StayPrices room={room} day={day} prices={prices} />
      <RoomRating room={room} />
      {isSettled && (
        <>
          <VenueAddress venue={venue} />
          <WeekHours venue={venue} date={day.shown} />
        </>
      )}
    </PhotoPage>
  );
}
