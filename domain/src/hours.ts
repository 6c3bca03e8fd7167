import type { OpenHours } from "./catalogue";
import { isClock, minuteOfWeek, minutesOfClock } from "./cityTime";

const DAY = 24 * 60;
const WEEK = 7 * DAY;

/** `weekday` is given when the change is a day or more away, so that `at` alone would mislead. */
export type OpenState =
  | { kind: "unlisted" }
  | { kind: "allDay" }
  | { kind: "closes"; at: string }
  | { kind: "opens"; at: string; weekday?: number };

export const isValidWindow = ({ open, close, is24h }: OpenHours) =>
  is24h || (isClock(open) && isClock(close) && open !== close);

function spanOf({ day, open, close, is24h }: OpenHours) {
  if (is24h) return { start: day * DAY, length: DAY };
  const opens = minutesOfClock(open);
  return { start: day * DAY + opens, length: (minutesOfClock(close) - opens + DAY) % DAY };
}

const minutesUntil = (from: number, to: number) => (((to - from) % WEEK) + WEEK) % WEEK;

/** How long the longest window that holds `minute` still runs; 0 when closed. */
function minutesLeft(hours: readonly OpenHours[], minute: number) {
  let longest = 0;
  for (const window of hours) {
    const { start, length } = spanOf(window);
    longest = Math.max(longest, length - minutesUntil(start, minute));
  }
  return longest;
}

const twoDigits = (value: number) => String(value).padStart(2, "0");
const clockOf = (minute: number) =>
  `${twoDigits(Math.floor((minute % DAY) / 60))}:${twoDigits(minute % 60)}`;

export const isOpenAt = (hours: readonly OpenHours[], instant: number) =>
  minutesLeft(hours, minuteOfWeek(instant)) > 0;

export function openState(hours: readonly OpenHours[], instant: number): OpenState {
  if (hours.length === 0) return { kind: "unlisted" };
  const now = minuteOfWeek(instant);

  // Windows that touch are one stretch: nobody is turned out at the seam.
  let openFor = 0;
  while (openFor < DAY) {
    const left = minutesLeft(hours, now + openFor);
    if (left === 0) break;
    openFor += left;
  }
  if (openFor >= DAY) return { kind: "allDay" };
  if (openFor > 0) return { kind: "closes", at: clockOf(now + openFor) };

  const wait = Math.min(...hours.map((window) => minutesUntil(now, spanOf(window).start)));
  const at = clockOf(now + wait);
  return wait < DAY
    ? { kind: "opens", at }
    : { kind: "opens", at, weekday: Math.floor((now + wait) / DAY) % 7 };
}
