import type { CityDate, Venue } from "@lhf/domain/catalogue";
import { weekdayOf } from "@lhf/domain/cityTime";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatHours, formatWeekday } from "@/i18n/format";
import { FactRow } from "./FactRow";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

/** The week's hours with `date`'s day stressed, or one line when every day is the same. */
export function WeekHours({ venue, date }: { venue: Venue; date: CityDate }) {
  const { t } = useTranslation();
  const week = MONDAY_FIRST.map((day) => ({ day, hours: formatHours(t, venue, day) }));
  const monday = week[0]!.hours;
  const isUnlisted = venue.openHours.length === 0;
  return (
    <SectionCard title={t("room.hours")} hint={isUnlisted ? monday : undefined}>
      {isUnlisted ? null : week.every(({ hours }) => hours === monday) ? (
        <FactRow name={t("room.everyDay")} value={monday} isStressed />
      ) : (
        week.map(({ day, hours }) => (
          <FactRow
            key={day}
            name={capitalised(formatWeekday(t, day))}
            value={hours}
            isStressed={day === weekdayOf(date)}
          />
        ))
      )}
    </SectionCard>
  );
}
