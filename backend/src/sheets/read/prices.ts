import { MAX_ROOMS, type CityDate } from "@lhf/domain/catalogue";
import { CATALOGUE_LIMITS } from "@lhf/domain/catalogueRules";
import { fillRange, MAX_RANGE_DAYS } from "@lhf/domain/dateRange";
import { DateReader, readWeekdays } from "../cells/dates";
import { readAmount, readCurrency, readStay } from "../cells/numbers";
import { readId, remembering } from "../cells/text";
import { FileRefusal, Flaw } from "../findings";
import { placeOf, type Origin, type Row } from "./row";
import { eachRecord, type ReadingContext, type Sheet } from "./sheet";

/** `cents` is `null` where the sheet takes the price away. */
export type DraftPrice = Origin & { cents: number | null };

/** The prices of one stay of one room. */
export type PriceSeries = {
  roomId: string;
  stayHours: number;
  origin: Origin;
  days: Map<CityDate, DraftPrice>;
};

export const seriesKey = (roomId: string, stayHours: number) => `${roomId} ${stayHours}`;

export const priceKey = ({ roomId, stayHours }: PriceSeries, date: CityDate) =>
  `${roomId}, ${date}, ${stayHours} h`;

const MAX_SERIES = MAX_ROOMS * CATALOGUE_LIMITS.staysPerRoom;

/** Reads a sheet of prices into `book`, and counts its rows. */
export async function readPrices(
  sheet: Sheet,
  book: Map<string, PriceSeries>,
  context: ReadingContext,
): Promise<number> {
  const dateReader = new DateReader();
  const read = {
    id: remembering(readId),
    date: remembering(dateReader.read),
    stay: remembering(readStay),
    amount: remembering(readAmount),
    weekdays: remembering(readWeekdays),
    currency: remembering(readCurrency),
  };
  const ranges = new Map<string, ReturnType<typeof fillRange>>();

  function datesOf(row: Row<"prices">) {
    const from = row.required("date", read.date);
    const until = row.optional("until", read.date);
    const weekdays = row.optional("weekdays", read.weekdays) ?? undefined;
    if (!from || row.flawed) return undefined;
    if (!until && !weekdays) return [from];

    const key = `${from} ${until} ${weekdays}`;
    const range = ranges.get(key) ?? fillRange({ from, until: until ?? from, weekdays });
    ranges.set(key, range);
    if ("dates" in range) return range.dates;
    return row.refuse("until", new Flaw(range.problem, { limit: MAX_RANGE_DAYS }));
  }

  function seriesOf(roomId: string, stayHours: number, origin: Origin) {
    const key = seriesKey(roomId, stayHours);
    let series = book.get(key);
    if (!series) book.set(key, (series = { roomId, stayHours, origin, days: new Map() }));
    if (book.size > MAX_SERIES) {
      throw new FileRefusal(placeOf(origin), "too_many_records", { limit: MAX_ROOMS });
    }
    return series;
  }

  const rows = await eachRecord<"prices">(sheet, context, (row) => {
    const roomId = row.required("room_id", read.id);
    const stayHours = row.required("stay_hours", read.stay);
    const cents = row.optional("amount", read.amount);
    row.optional("currency", read.currency);
    const dates = datesOf(row);
    if (!roomId || !stayHours || cents === undefined || !dates) return;

    if (dates.length > 1) context.allowance.spendRows(placeOf(row), dates.length - 1);
    const price = { layout: row.layout, row: row.row, cents };
    const series = seriesOf(roomId, stayHours, price);
    for (const date of dates) {
      const earlier = series.days.get(date);
      if (!earlier) series.days.set(date, price);
      else if (earlier.cents !== cents) {
        const other = { sheet: earlier.layout.name, row: earlier.row };
        return row.refuse(
          "amount",
          new Flaw("conflict", { key: priceKey(series, date), ...other }),
        );
      }
    }
  });

  // Ranges run from the first of one month to the first of another, so they prove nothing.
  const value = ranges.size === 0 && dateReader.looksMonthFirst();
  if (value) {
    const place = placeOf({ layout: sheet, row: sheet.headerRow }, "date");
    context.findings.problems.add(place, "ambiguous_dates", { value });
  }
  return rows;
}
