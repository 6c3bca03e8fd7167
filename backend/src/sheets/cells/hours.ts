import type { OpenHours } from "@lhf/domain/catalogue";
import { isValidWindow } from "@lhf/domain/hours";
import { Flaw } from "../findings";
import { vocabulary, type CellReader } from "./text";

const ALL_DAY = "24h";
export const CLOSED = "closed";

const namedHours = vocabulary([
  [ALL_DAY, "24h, 24, 24:00, 24 hr, 24 hrs, 24 hs, 24 hours, 24 horas, 24/7, all day, todo el día"],
  [ALL_DAY, "abierto 24 horas, abierto las 24 horas, open 24 hours"],
  [CLOSED, "closed, cerrado, cerrada"],
]);

const CLOCK = /^(\d\d?)(?:[:.h](\d\d)(?::00)?)? ?(?:([ap])\.? ?m\.?|h|hrs?\.?|horas)?$/;

function clockOf(text: string) {
  const [, hour, minutes = "00", half] = CLOCK.exec(text) ?? [];
  if (!hour || (half && Number(hour) > 12)) return "";
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, "0")}:${minutes}`;
}

/** Gives `24h`, `closed` or `HH:MM-HH:MM`. */
export const readDayHours: CellReader<string> = (value) => {
  const ends = value
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/^de /, "")
    .split(/ ?[-–—] ?| (?:a|to) (?=\d)/);
  const named = ends.length === 1 && namedHours(value);
  if (named) return named;
  const [open = "", close = ""] = ends.map(clockOf);
  if (ends.length === 2 && open === "00:00" && close === "24:00") return ALL_DAY;
  const window = { day: 0, open, close: close === "24:00" ? "00:00" : close, is24h: false };
  // `8-5` may end at five in the morning or in the afternoon.
  const vague = ends.every((end) => /^\d+$/.test(end) && Number(end) <= 12);
  return ends.length === 2 && !vague && isValidWindow(window)
    ? dayHoursText(window)
    : new Flaw("not_hours", { value });
};

export const dayHoursText = ({ open, close, is24h }: OpenHours) =>
  is24h ? ALL_DAY : `${open}-${close}`;

export function windowOf(day: number, text: string): OpenHours {
  const [open = "00:00", close = "00:00"] = text === ALL_DAY ? [] : text.split("-");
  return { day, open, close, is24h: text === ALL_DAY };
}
