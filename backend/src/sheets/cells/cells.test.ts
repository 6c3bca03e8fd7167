import { addDays } from "@lhf/domain/cityTime";
import fc from "fast-check";
import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { Flaw } from "../findings";
import { DateReader, readWeekdays } from "./dates";
import { readDayHours } from "./hours";
import { readAmount, readDegrees, readStays } from "./numbers";
import { isMacOrDosText, joinList, readName, readYesNo, splitList } from "./text";

const SEEDED = { seed: 7, numRuns: 500 };
const readDate = (text) => new DateReader().read(text);
const outcome = (value) => (value instanceof Flaw ? value.code : value);

test.each(
  [
    [readAmount, "$1,250.50", 1250_50],
    [readAmount, "1250,50", 1250_50],
    [readAmount, "1,250", 1250_00],
    [readAmount, "1.250,50 MXN", 1250_50],
    [readAmount, "1024.0999999999999", 1024_10],
    [readAmount, "1.250", "ambiguous_amount"],
    [readAmount, "333.3333", "not_an_amount"],
    [readAmount, "US$40", "not_an_amount"],
    [readAmount, "850-900", "not_an_amount"],
    [readAmount, "-$5", "negative_price"],
    [readAmount, "($850.00)", "negative_price"],
    [readAmount, "0", "price_out_of_range"],
    [readDate, "3/4/27", "2027-04-03"],
    [readDate, "domingo, 21 de marzo de 2027", "2027-03-21"],
    [readDate, "21-mar-27", "2027-03-21"],
    [readDate, "2027-03-21 00:00:00", "2027-03-21"],
    [readDate, "46467", "2027-03-21"],
    [readDate, "03/21/2027", "month_first_date"],
    [readDate, "30/02/2027", "not_a_date"],
    [readDate, "21-mar", "not_a_date"],
    [readWeekdays, "vie y sáb", [5, 6]],
    [readWeekdays, "de viernes a lunes", [5, 6, 0, 1]],
    [readWeekdays, "1", "not_weekdays"],
    [readDayHours, "8:00-20:00", "08:00-20:00"],
    [readDayHours, "8 pm a 4 am", "20:00-04:00"],
    [readDayHours, "12:00 – 24:00", "12:00-00:00"],
    [readDayHours, "0:00-24:00", "24h"],
    [readDayHours, "24 horas", "24h"],
    [readDayHours, "Cerrado", "closed"],
    [readDayHours, "8-5", "not_hours"],
    [readDayHours, "8:00", "not_hours"],
    [readDayHours, "8:00-8:00", "not_hours"],
    [readDayHours, "8:00-25:00", "not_hours"],
    [readDegrees, "-99,15", -99.15],
    [readDegrees, "99.15° O", -99.15],
    [readDegrees, "19.432.600", "not_a_number"],
    [readStays, "4 h y 12 horas", [4, 12]],
    [readStays, "4.12", "not_a_stay"],
    [readYesNo, "Sí", true],
    [readYesNo, "FALSO", false],
    [readYesNo, "quizá", "not_yes_or_no"],
    [readName, "  Suite\u00a0 A\u0301mbar ", "Suite Ámbar"],
    [readName, "Mon cœur—rock’n roll", "Mon cœur—rock’n roll"],
    [readName, "PeÃ±Ã³n", "garbled_text"],
    [readName, "Pe\ufffdon", "garbled_text"],
    [readName, "\x1b[32mSuite", "garbled_text"],
  ].map(([read, typed, expected]) => ({ read, typed, expected })),
)("$typed is read as $expected", ({ read, typed, expected }) =>
  expect(outcome(read(typed))).toEqual(expected),
);

test("an amount is exact in every locale's spelling, or is called ambiguous", () => {
  const locale = fc.constantFrom("es-MX", "en-US", "de-DE", "fr-FR", "de-CH");
  const style = fc.record({ useGrouping: fc.boolean(), minimumFractionDigits: fc.nat(2) });
  const cents = fc.oneof(
    fc.integer({ min: 1_00, max: 100_000_00 }),
    fc.integer({ min: 1, max: 100_000 }).map((pesos) => pesos * 100),
  );
  fc.assert(
    fc.property(cents, locale, style, fc.constantFrom("", "$", "MXN "), (amount, at, how, sign) => {
      const digits = (amount / 100).toLocaleString(at, how);
      const expected = /^\d+\.\d{3}$/.test(digits) ? "ambiguous_amount" : amount;
      expect(outcome(readAmount(sign + digits))).toBe(expected);
    }),
    SEEDED,
  );
});

test("a date is the same day in ISO, day-first and Spanish spellings", () => {
  fc.assert(
    fc.property(fc.nat(3_000), (days) => {
      const date = addDays("2025-01-01", days);
      const spellings = ["short", "medium", "long", "full"].map((dateStyle) =>
        new Date(date).toLocaleDateString("es-MX", { dateStyle, timeZone: "UTC" }),
      );
      for (const typed of [date, ...spellings]) expect(readDate(typed)).toBe(date);
    }),
    SEEDED,
  );
});

test("a list keeps its items, whatever commas and quotes they hold", () => {
  const item = fc.string({ unit: fc.constantFrom("a", ",", '"', " ") }).map((text) => text.trim());
  fc.assert(
    fc.property(fc.array(item.filter(Boolean), { minLength: 1 }), (items) => {
      expect(splitList(joinList(items))).toEqual(items);
    }),
    SEEDED,
  );
});

const SPANISH =
  "Mágico Panamá Ámbar Café Éxtasis Paraíso Potosí María Ícaro Neón Amó Ópalo Cancún Perú Peña Peñón Ñandú Pingüino MÁGICO ÉDEN PARAÍSO NEÓN CANCÚN PEÑA".split(
    " ",
  );

test.each(["macintosh", "cp850"])("Spanish letters saved as %s are noticed", (encoding) => {
  const misread = (word) => iconv.decode(iconv.encode(`Hotel ${word}`, encoding), "windows-1252");
  const isRefused = (text) => isMacOrDosText(text) || readName(text) instanceof Flaw;
  expect(SPANISH.map(misread).filter((text) => !isRefused(text))).toEqual([]);
});

test("what Windows-1252 holds rightly is not taken for those", () => {
  const names = [...SPANISH, "Lover’s", "Côte d’Or", "Suite — Roja", "¡Olé!", "Français", "Nº 5"];
  expect(names.filter((name) => isMacOrDosText(`Hotel ${name}`))).toEqual([]);
});
