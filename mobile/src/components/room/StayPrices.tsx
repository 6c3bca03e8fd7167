import type { Room } from "@lhf/domain/catalogue";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import type { PriceStatus } from "@/hooks/useDay";
import { planVisit } from "@/lib/member/routes";
import { DayButton } from "./DayButton";
import { FactRow } from "./FactRow";
import { pricedStays } from "./pricedStays";
import type { ChosenDay } from "./useChosenDay";

type Props = { room: Room; day: ChosenDay; prices: PriceStatus };

const NO_AMOUNT = {
  known: "room.noPrice",
  unsaved: "room.notSaved",
  loading: "common.loading",
} as const;

/** An editor's own label, such as "Toda la noche", goes with the hours. */
const stayName = (hours: number, label: string) =>
  label.includes(String(hours)) ? label : `${hours} h · ${label}`;

export function StayPrices({ room, day, prices }: Props) {
  const { t } = useTranslation();
  return (
    <SectionCard>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" aria-level={2} size="name" strong>
          {t("room.prices")}
        </AppText>
        <DayButton day={day} />
      </View>
      {pricedStays(room).map(({ hours, label, amount }) => (
        <FactRow
          key={hours}
          name={stayName(hours, label)}
          value={amount ? `${amount} MXN` : t(NO_AMOUNT[prices])}
          isStressed={amount !== undefined}
        />
      ))}
      <Button
        kind="secondary"
        icon="add-circle-outline"
        label={t("room.plan")}
        onPress={() => planVisit(room.id, day.date)}
      />
    </SectionCard>
  );
}
