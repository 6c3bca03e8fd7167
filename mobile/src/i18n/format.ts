import type { CityDate, Desire, Venue } from "@lhf/domain/catalogue";
import { addDays } from "@lhf/domain/cityTime";
import type { OpenState } from "@lhf/domain/hours";
import type { TFunction } from "i18next";

const DATE_STYLES = {
  day: { weekday: "short", day: "numeric", month: "short" },
  dayAndYear: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** `Sat 2 Jan`. A city date is printed through UTC, so the device's zone cannot shift it. */
export function formatDate(t: TFunction, date: CityDate, style: DateStyle = "day") {
  const locale = t("common.locale");
  const formatter =
    formatters.get(locale + style) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC" });
  formatters.set(locale + style, formatter);
  return formatter.format(new Date(`${date}T12:00:00Z`)).replace(",", "");
}

export function formatDay(t: TFunction, date: CityDate, today: CityDate) {
  if (date === today) return t("common.today");
  if (date === addDays(today, 1)) return t("common.tomorrow");
  return formatDate(t, date, date.slice(0, 4) === today.slice(0, 4) ? "day" : "dayAndYear");
}

const A_SUNDAY = "2023-01-01";

export const formatWeekday = (
  t: TFunction,
  day: number,
  style: "weekday" | "shortWeekday" = "weekday",
) => formatDate(t, addDays(A_SUNDAY, day), style);

export function formatOpenState(t: TFunction, state: OpenState) {
  if (state.kind === "unlisted" || state.kind === "allDay") return t(`catalogue.${state.kind}`);
  const weekday = state.kind === "opens" ? state.weekday : undefined;
  const at =
    weekday === undefined ? state.at : `${formatWeekday(t, weekday, "shortWeekday")} ${state.at}`;
  return t(`catalogue.${state.kind}`, { at });
}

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

export const desireLabel = (t: TFunction, desire: Desire) =>
  t("common.locale").startsWith("es") ? desire.labelEs || desire.label : desire.label;
