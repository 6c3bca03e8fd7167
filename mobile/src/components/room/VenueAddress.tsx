import type { Venue } from "@lhf/domain/catalogue";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { callVenue } from "@/lib/outsideApps";

export function VenueAddress({ venue: { addressText, phoneForVenue } }: { venue: Venue }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t("room.address")}>
      <AppText selectable>{addressText}</AppText>
      {phoneForVenue ? (
        <>
          <AppText selectable tone="muted">
            {phoneForVenue}
          </AppText>
          <Button
            kind="secondary"
            icon="call-outline"
            label={t("room.call")}
            onPress={() => void callVenue(phoneForVenue)}
          />
        </>
      ) : null}
    </SectionCard>
  );
}
