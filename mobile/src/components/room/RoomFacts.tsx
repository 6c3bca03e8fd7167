import type { Listing } from "@lhf/domain/matching";
import { formatPesos } from "@lhf/domain/price";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { useDesires } from "@/hooks/useDesires";
import { desireLabel, formatWeekday } from "@/i18n/format";
import { callVenue } from "@/lib/outsideApps";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const Row = ({ name, value }: { name: string; value: string }) => (
  <View className="flex-row flex-wrap justify-between gap-x-3">
    <AppText tone="muted">{name}</AppText>
    <AppText strong>{value}</AppText>
  </View>
);

export function RoomFacts({ listing: { room, venue } }: { listing: Listing }) {
  const { t } = useTranslation();
  const features = useDesires().filter(
    ({ id }) => room.attractions.includes(id) || room.moods.includes(id),
  );
  const hoursOn = (day: number) =>
    venue.openHours
      .filter((hours) => hours.day === day)
      .map(({ open, close, is24h }) => (is24h ? t("catalogue.allDay") : `${open}–${close}`))
      .join(", ") || t("room.closed");
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {features.map((desire) => (
          <Badge key={desire.id} label={desireLabel(t, desire)} />
        ))}
      </View>
      {room.prices.length > 0 && (
        <SectionCard title={t("room.prices")}>
          {room.prices.map(({ stayHours, amountCents }) => (
            <Row
              key={stayHours}
              name={`${stayHours} h`}
              value={`${formatPesos(amountCents)} MXN`}
            />
          ))}
        </SectionCard>
      )}
      <SectionCard title={t("room.address")} hint={venue.addressText}>
        {Boolean(venue.phoneForVenue) && (
          <Button
            kind="secondary"
            icon="call-outline"
            label={t("room.call")}
            onPress={() => void callVenue(venue)}
          />
        )}
      </SectionCard>
      <SectionCard
        title={t("room.hours")}
        hint={venue.openHours.length === 0 ? t("catalogue.unlisted") : undefined}
      >
        {venue.openHours.length > 0 &&
          MONDAY_FIRST.map((day) => (
            <Row key={day} name={formatWeekday(t, day)} value={hoursOn(day)} />
          ))}
      </SectionCard>
    </>
  );
}
