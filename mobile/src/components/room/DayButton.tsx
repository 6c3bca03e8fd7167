import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DaySheet } from "@/components/catalogue/DaySheet";
import { Chip } from "@/components/ui/Chip";
import { formatDay } from "@/i18n/format";
import { useToday } from "@/store/clockStore";
import type { ChosenDay } from "./useChosenDay";

/** Shows the screen's day and changes it in the route. */
export function DayButton({ day: { date, shown } }: { day: ChosenDay }) {
  const { t } = useTranslation();
  const label = formatDay(t, shown, useToday());
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="calendar-outline"
        trailingIcon="chevron-down"
        label={label}
        spokenLabel={`${t("catalogue.day")}: ${label}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DaySheet
          date={date}
          onPick={(picked) => router.setParams({ date: picked })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
