import type { CityDate, Venue } from "@lhf/domain/catalogue";
import { cityDate, weekdayOf } from "@lhf/domain/cityTime";
import { openState } from "@lhf/domain/hours";
import type { TFunction } from "i18next";
import { formatDate, formatHours, formatOpenState } from "@/i18n/format";

const TONES = { allDay: "open", closes: "open", opens: "warning", unlisted: "ink" } as const;

/** Whether a venue is open now or, beside a later day's price, its hours on that day. */
export function openBadge(t: TFunction, venue: Venue, now: number, date: CityDate | undefined) {
  const state = openState(venue.openHours, now);
  if (!date || date === cityDate(now) || state.kind === "unlisted") {
    return { label: formatOpenState(t, state), tone: TONES[state.kind] };
  }
  const weekday = weekdayOf(date);
  return {
    label: `${formatDate(t, date, "shortWeekday")}: ${formatHours(t, venue, weekday)}`,
    tone: venue.openHours.some(({ day }) => day === weekday) ? TONES.closes : TONES.opens,
  };
}
