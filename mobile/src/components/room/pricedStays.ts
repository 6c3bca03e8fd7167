import type { Room, Venue } from "@lhf/domain/catalogue";
import { formatPesos } from "@lhf/domain/price";
import type { TFunction } from "i18next";

/** A room's stays, shortest first, each with the day's price if it has one. */
export const pricedStays = ({ stayOptions, prices }: Room) =>
  [...stayOptions]
    .sort((a, b) => a.hours - b.hours)
    .map((stay) => {
      const price = prices.find(({ stayHours }) => stayHours === stay.hours);
      return { ...stay, amount: price && formatPesos(price.amountCents) };
    });

/** `20:00–04:00`, or the words for a day that is all open or all closed. Day 0 is Sunday. */
export function formatHours(t: TFunction, { openHours }: Venue, weekday: number) {
  if (openHours.length === 0) return t("catalogue.unlisted");
  const windows = openHours.filter(({ day }) => day === weekday);
  if (windows.some(({ is24h }) => is24h)) return t("room.allDay");
  return (
    windows
      .map(({ open, close }) => `${open}–${close}`)
      .sort()
      .join(", ") || t("room.closed")
  );
}
