import type { CityDate } from "./catalogue";
import { addDays, daysBetween, weekdayOf } from "./cityTime";

/** The most days that one price may be filled over, both ends counted. */
export const MAX_RANGE_DAYS = 731;

export type RangeProblem = "range_backwards" | "range_too_long" | "range_empty";

/** Both ends count. `weekdays` uses 0 for Sunday; without it every day is filled. */
export type DateRange = { from: CityDate; until: CityDate; weekdays?: readonly number[] };

export function fillRange({
  from,
  until,
  weekdays,
}: DateRange): { dates: CityDate[] } | { problem: RangeProblem } {
  const length = daysBetween(from, until) + 1;
  if (length < 1) return { problem: "range_backwards" };
  if (length > MAX_RANGE_DAYS) return { problem: "range_too_long" };
  const firstWeekday = weekdayOf(from);
  const dates: CityDate[] = [];
  for (let day = 0; day < length; day++) {
    if (!weekdays || weekdays.includes((firstWeekday + day) % 7)) dates.push(addDays(from, day));
  }
  return dates.length > 0 ? { dates } : { problem: "range_empty" };
}
