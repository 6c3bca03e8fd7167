import type { CityDate } from "@lhf/domain/catalogue";
import { addDays, daysBetween, isCityDate } from "@lhf/domain/cityTime";
import { Flaw } from "../findings";
import { vocabulary, type CellReader } from "./text";

/** How each weekday may be typed, from Sunday. The first is the header that export writes. */
export const WEEKDAY_WORDS = [
  "sun, sunday, dom, domingo, domingos",
  "mon, monday, lun, lunes",
  "tue, tues, tuesday, mar, martes",
  "wed, wednesday, mié, miércoles",
  "thu, thur, thurs, thursday, jue, jueves",
  "fri, friday, vie, viernes",
  "sat, saturday, sáb, sábado, sábados",
] as const;

const weekdayNamed = vocabulary(WEEKDAY_WORDS.map((words, day) => [day, words]));

const weekdaysNamed = vocabulary([
  [[0, 1, 2, 3, 4, 5, 6], "all, daily, every day, todos, diario, todos los días"],
]);

const monthNamed = vocabulary(
  [
    "jan, january, ene, enero",
    "feb, february, febrero",
    "mar, march, marzo",
    "apr, april, abr, abril",
    "may, mayo",
    "jun, june, junio",
    "jul, july, julio",
    "aug, august, ago, agosto",
    "sep, sept, september, septiembre",
    "oct, october, octubre",
    "nov, november, noviembre",
    "dec, december, dic, diciembre",
  ].map((words, at) => [at + 1, words]),
);

/** Names and spans such as `fri,sat` or `lunes a jueves`. Numbers are refused: 1 has two meanings. */
export const readWeekdays: CellReader<number[]> = (value) => {
  const everyDay = weekdaysNamed(value);
  if (everyDay) return everyDay;
  const days: number[] = [];
  const spans = value
    .replace(/\s+/g, " ")
    .replace(/^de /i, "")
    .replace(/ ?[-–—] ?| (?:a|al|to) /gi, "-")
    .split(/ (?:y|and) |[,;|/ ]/i);
  for (const span of spans.filter(Boolean)) {
    const ends = span.split("-").map(weekdayNamed);
    const [first, last] = [ends[0], ends.at(-1)];
    if (first === undefined || last === undefined || ends.length > 2) {
      return new Flaw("not_weekdays", { value });
    }
    for (let step = 0; step <= (last - first + 7) % 7; step++) days.push((first + step) % 7);
  }
  return days;
};

const MIDNIGHT = /[T ](?:0?0:00(?::00(?:\.0+)?)?(?:Z|[+-]\d\d:?\d\d)?|12:00(?::00)? ?a\.? ?m\.?)$/i;
const SPREADSHEET_EPOCH = "1899-12-30";

function dateOf(year: string, month: string | number, day: string): CityDate | undefined {
  const twoDigits = (part: string | number) => String(part).padStart(2, "0");
  const date = `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`;
  return date.startsWith("20") && isCityDate(date) ? date : undefined;
}

/** Reads the dates of one sheet, and remembers those that could also be read month first. */
export class DateReader {
  #eitherWay: { typed: string; dayFirst: CityDate; monthFirst: CityDate }[] = [];
  #provenDayFirst = false;

  read: CellReader<CityDate> = (value) =>
    this.#understand(value) ?? new Flaw("not_a_date", { value });

  #understand(value: string) {
    const text = value.replace(/\s+/g, " ").replace(MIDNIGHT, "");
    if (/^[4-7]\d{4}$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text));
    if (/^\d{8}$/.test(text)) return dateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));

    const parts = text.split(/ del? |[-/., ]/i).filter(Boolean);
    if (parts.length === 4 && weekdayNamed(parts[0]!) !== undefined) parts.shift();
    if (parts.length !== 3) return undefined;
    const [first, second, third] = parts as [string, string, string];
    if (first.length === 4 && /^\d+$/.test(first)) {
      return dateOf(first, monthNamed(second) ?? second, third);
    }
    if (monthNamed(first)) return dateOf(third, monthNamed(first)!, second);
    if (monthNamed(second)) return dateOf(third, monthNamed(second)!, first);

    const dayFirst = dateOf(third, second, first);
    const monthFirst = dateOf(third, first, second);
    if (!dayFirst) return monthFirst && new Flaw("month_first_date", { value });
    if (monthFirst) this.#eitherWay.push({ typed: value, dayFirst, monthFirst });
    else this.#provenDayFirst = true;
    return dayFirst;
  }

  /** A date of a sheet whose days lie closer together when read month first: 3/1, 3/2, 3/3. */
  looksMonthFirst(): string | undefined {
    if (this.#provenDayFirst || this.#eitherWay.length < 2) return undefined;
    const span = (reading: "dayFirst" | "monthFirst") => {
      const dates = this.#eitherWay.map((date) => date[reading]).sort();
      return daysBetween(dates[0]!, dates.at(-1)!);
    };
    if (span("monthFirst") >= span("dayFirst")) return undefined;
    return this.#eitherWay.find((date) => date.dayFirst !== date.monthFirst)?.typed;
  }
}
