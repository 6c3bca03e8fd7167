// By path: the package's index would put all of date-fns in the app.
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import type { CityDate } from "./catalogue";

/** Fixed, because old phones still apply the summer time that Mexico City abolished. */
const CITY_OFFSET = "-06:00";
const CITY_OFFSET_MS = getTimezoneOffset(CITY_OFFSET);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Read through UTC: formatting in a zone is an hour off inside the device's own daylight gap.
const wallClock = (instant: number) => new Date(instant + CITY_OFFSET_MS).toISOString();

export const cityDate = (instant: number): CityDate => wallClock(instant).slice(0, 10);

/** `HH:MM` on the city's clocks. */
export const cityClock = (instant: number) => wallClock(instant).slice(11, 16);

/** The instant at which the city's clocks show `clock` (`HH:MM`) on `date`. */
export const cityInstant = (date: CityDate, clock: string) =>
  fromZonedTime(`${date}T${clock}:00`, CITY_OFFSET).getTime();

const utcMidnight = (date: CityDate) => Date.parse(`${date}T00:00:00Z`);

export function isCityDate(text: string): boolean {
  if (!/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  const midnight = utcMidnight(text);
  return !Number.isNaN(midnight) && new Date(midnight).toISOString().startsWith(text);
}

export const isClock = (text: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const addDays = (date: CityDate, days: number): CityDate =>
  new Date(utcMidnight(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: CityDate, to: CityDate) =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (date: CityDate) => new Date(utcMidnight(date)).getUTCDay();

export const minutesOfClock = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

/** Minutes since the city's last Sunday midnight. 1 January 1970 was a Thursday. */
export const minuteOfWeek = (instant: number) =>
  Math.floor(((instant + CITY_OFFSET_MS + 4 * DAY_MS) % (7 * DAY_MS)) / MINUTE_MS);
