import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DaySheet } from "@/components/catalogue/DaySheet";
import { DemoStrip } from "@/components/catalogue/DemoStrip";
import { listingFacts } from "@/components/catalogue/listingFacts";
import { PriceLine } from "@/components/catalogue/PriceLine";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { RoomRating } from "@/components/rating/RoomRating";
import { FilterButton } from "@/components/results/FilterButton";
import { ResultsSkeleton } from "@/components/results/ResultsSkeleton";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Strip } from "@/components/ui/Strip";
import { useRoom } from "@/hooks/useRoom";
import { formatDay } from "@/i18n/format";
import { planVisit } from "@/lib/member/routes";
import { openRide, openRoute } from "@/lib/outsideApps";
import { readSearch } from "@/lib/resultsRoute";
import { useNow, useToday } from "@/store/clockStore";
import { useOrigin } from "@/store/positionStore";
import { RoomFacts } from "./RoomFacts";
import { RoomPhotos } from "./RoomPhotos";

export function RoomScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; date?: string }>();
  const today = useToday();
  const now = useNow();
  const origin = useOrigin();
  const { date } = readSearch(params, today);
  const { listing, prices, isUnknown, hasFailed, retry } = useRoom(params.id, date ?? today);
  const [isPickingDay, setIsPickingDay] = useState(false);

  if (!listing?.room.active) {
    const isGone = isUnknown || listing !== undefined;
    return (
      <Screen title={t("room.title")} leading="back">
        {isGone || hasFailed ? (
          <EmptyState
            icon="bed-outline"
            title={t(
              listing ? "member.unavailable" : isUnknown ? "room.unknown" : "catalogue.unreachable",
            )}
          >
            <Button
              label={t(isGone ? "common.goHome" : "common.retry")}
              onPress={isGone ? () => router.replace("/") : retry}
            />
          </EmptyState>
        ) : (
          <ResultsSkeleton layout="list" />
        )}
      </Screen>
    );
  }

  const { room, venue } = listing;
  const facts = listingFacts(t, listing, { origin, now, prices });
  return (
    <Screen
      title={room.name}
      leading="back"
      actions={<FavouriteButton listing={listing} />}
      footer={
        <View className="flex-row gap-3">
          <Button
            kind="secondary"
            icon="car-outline"
            className="flex-1"
            label={t("room.ride")}
            onPress={() => void openRide(venue)}
          />
          <Button
            icon="navigate"
            className="flex-1"
            label={t("room.route")}
            onPress={() => void openRoute(venue)}
          />
        </View>
      }
    >
      <DemoStrip />
      {Boolean(params.date) && !date && (
        <Strip tone="warning" icon="calendar-outline" message={t("results.badDate")} />
      )}
      <ScrollColumn>
        <RoomPhotos room={room} />
        <View className="items-start gap-1.5">
          <AppText size="name" strong>
            {[venue.name, facts.zone, facts.distance].filter(Boolean).join(" · ")}
          </AppText>
          <Badge {...facts.open} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <PriceLine facts={facts} size="title" />
          <FilterButton
            isOn
            icon="calendar-outline"
            subject={t("catalogue.day")}
            label={formatDay(t, date ?? today, today)}
            onPress={() => setIsPickingDay(true)}
          />
        </View>
        <Button
          kind="secondary"
          icon="calendar-outline"
          label={t("room.plan")}
          onPress={() => planVisit(room.id, date)}
        />
        <RoomRating room={room} />
        <RoomFacts listing={listing} />
      </ScrollColumn>
      {isPickingDay && (
        <DaySheet
          date={date}
          onPick={(day) => router.setParams({ date: day })}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </Screen>
  );
}
