/** A damaged cache, or a Wi-Fi login page in place of an answer, must never reach a screen. */

export type Check = (value: unknown) => boolean;

const text: Check = (value) => typeof value === "string";
export const number: Check = Number.isFinite;

const listOf =
  (item: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(item);

export function shape(fields: Record<string, Check>): Check {
  const checks = Object.entries(fields);
  return (value) =>
    typeof value === "object" &&
    value !== null &&
    checks.every(([field, check]) => check((value as Record<string, unknown>)[field]));
}

const venue = shape({
  id: text,
  name: text,
  zone: text,
  lat: number,
  lon: number,
  addressText: text,
  openHours: listOf(shape({ day: number, open: text, close: text })),
});

const room = shape({
  id: text,
  venueId: text,
  name: text,
  photos: listOf(text),
  attractions: listOf(text),
  moods: listOf(text),
  stayOptions: listOf(shape({ hours: number, label: text })),
  prices: listOf(shape({ stayHours: number, amountCents: number })),
  ratingAvg: number,
  ratingCount: number,
  ratingSpread: listOf(number),
});

export const isDesireList = listOf(
  shape({ id: text, kind: text, label: text, labelEs: text, order: number }),
);
export const isDayCatalogue = shape({ date: text, venues: listOf(venue), rooms: listOf(room) });
export const isRoomOnDay = shape({ date: text, venue, room });
