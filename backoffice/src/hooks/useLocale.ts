import type { CityDate, Desire } from "@lhf/domain/catalogue";
import { addDays } from "@lhf/domain/cityTime";
import type { Language } from "@lhf/domain/memberApi";
import { useTranslation } from "react-i18next";

const A_SUNDAY = "2023-01-01";

/** Monday first, as weeks are read here. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

function localeOf(language: Language, tag: string) {
  // A city date parses as midnight UTC, so it is formatted there.
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" });
    return (date: CityDate) => format.format(new Date(date));
  };
  const weekdayFormats = {
    long: formatter({ weekday: "long" }),
    short: formatter({ weekday: "short" }),
  };
  const dates = new Intl.DateTimeFormat(tag, { dateStyle: "medium", timeZone: "UTC" });
  return {
    language,
    formatDay: formatter({ weekday: "short", day: "numeric", month: "short" }),
    formatPeriod: (from: CityDate, until: CityDate) =>
      dates.formatRange(new Date(from), new Date(until)),
    formatCount: new Intl.NumberFormat(tag).format,
    weekdayName: (day: number, width: "long" | "short" = "long") =>
      weekdayFormats[width](addDays(A_SUNDAY, day)).replace(/^./, (letter) => letter.toUpperCase()),
    desireLabel: (desire: Desire) => (language === "es" ? desire.labelEs : desire.label),
  };
}

const LOCALES = { en: localeOf("en", "en-GB"), es: localeOf("es", "es-MX") };

export const useLocale = () => LOCALES[useTranslation().i18n.language === "es" ? "es" : "en"];
