import type { CityDate, OpenHours } from "./catalogue";
import { addDays, weekdayOf } from "./cityTime";

export const PRICE_WARNING_DAYS = 14;

/**
 * Gives the first day, from today to `PRICE_WARNING_DAYS` ahead, on which a room's venue opens and
 * one of its stays has no price. A lone holiday price further out therefore hides nothing.
 * Bit n of `pricedDays` means that every stay has a price n days from today.
 */
export function firstUnpricedDay(today: CityDate) {
  const days = Array.from({ length: PRICE_WARNING_DAYS + 1 }, (_, ahead) => {
    const date = addDays(today, ahead);
    return { date, weekday: weekdayOf(date), bit: 1 << ahead };
  });
  return (pricedDays: number, hours: readonly Pick<OpenHours, "day">[]): CityDate | undefined =>
    days.find(
      ({ weekday, bit }) =>
        !(pricedDays & bit) && (hours.length === 0 || hours.some(({ day }) => day === weekday)),
    )?.date;
}
