import { useTranslation } from "react-i18next";
import { DemoStrip } from "@/components/catalogue/DemoStrip";
import { Strip } from "@/components/ui/Strip";
import { retryRooms } from "@/hooks/useRoom";
import type { ChosenDay } from "./useChosenDay";

type Props = { day: ChosenDay; lacksPrices: boolean };

/** What to know before trusting the prices on screen. */
export function DayStrips({ day: { refusal }, lacksPrices }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <DemoStrip />
      {refusal && (
        <Strip tone="warning" icon="calendar-outline" message={t(`results.${refusal}`)} />
      )}
      {lacksPrices && (
        <Strip
          tone="warning"
          icon="pricetag-outline"
          message={t("catalogue.pricesNotSaved")}
          action={{ label: t("common.retry"), onPress: retryRooms }}
        />
      )}
    </>
  );
}
