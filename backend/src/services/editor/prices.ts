/** Finding the wanted amounts already there is no conflict, so a repeated request succeeds. */
import type { CityDate } from "@lhf/domain/catalogue";
import { fillRange } from "@lhf/domain/dateRange";
import type { PriceEdit, PriceFill, PricesVersion } from "@lhf/domain/editorApi";
import { centsProblem, fillProblems, problemsOfEach } from "@lhf/domain/editorRules";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { deletePrices, upsertPrices } from "../../repositories/catalogueWrites";
import { findRoom, readPricesVersion, readRoomPrices } from "../../repositories/editorRecords";
import { editCatalogue } from "./editCatalogue";
import { existing, refusal, refuseProblems } from "./refusals";

type Cell = { stayHours: number; date?: string };

const keyOf = ({ date, stayHours }: Cell) => `${date} ${stayHours}`;

const editPricesOf = <Result>(
  context: Context,
  id: string,
  edit: (tx: Database) => Promise<Result>,
) => editCatalogue(context, edit, () => ({ table: "rooms", id }));

/** By `keyOf`, from the first of `dates` to the last. */
async function storedAmounts(tx: Database, roomId: string, dates: CityDate[]) {
  const stored = await readRoomPrices(tx, roomId, dates[0]!, dates.at(-1)!);
  return new Map(stored.map((price) => [keyOf(price), price.amountCents]));
}

/** Every cell must name a stay of the room, and no two the same price. */
async function checkCells(tx: Database, roomId: string, field: string, cells: Cell[]) {
  const { stayOptions } = existing(await findRoom(tx, roomId));
  const keys = cells.map(keyOf);
  refuseProblems(
    problemsOfEach(cells, (cell, position) => {
      const isOffered = stayOptions.some((stay) => stay.hours === cell.stayHours);
      const isRepeat = keys.indexOf(keyOf(cell)) < position;
      return {
        [`${field}.${position}.stayHours`]: !isOffered
          ? "stay_not_offered"
          : isRepeat
            ? "repeated"
            : undefined,
      };
    }),
  );
}

export function editPrices(context: Context, roomId: string, edits: PriceEdit[]) {
  refuseProblems(
    problemsOfEach(edits, ({ amountCents }, position) => ({
      [`edits.${position}.amountCents`]:
        amountCents === null ? undefined : centsProblem(amountCents),
    })),
  );
  return editPricesOf(context, roomId, async (tx) => {
    await checkCells(tx, roomId, "edits", edits);
    const amounts = await storedAmounts(tx, roomId, edits.map((edit) => edit.date).sort());
    const isStale = (edit: PriceEdit) =>
      ![edit.was, edit.amountCents].includes(amounts.get(keyOf(edit)) ?? null);
    if (edits.some(isStale)) throw refusal("stale");

    const rows = edits.map(({ date, stayHours, amountCents }) => ({
      roomId,
      date,
      stayHours,
      amountCents,
    }));
    await deletePrices(
      tx,
      rows.filter((row) => row.amountCents === null),
    );
    await upsertPrices(
      tx,
      rows.flatMap(({ amountCents, ...key }) =>
        amountCents === null ? [] : [{ ...key, amountCents }],
      ),
    );
  });
}

export function fillPrices(context: Context, roomId: string, fill: PriceFill & PricesVersion) {
  refuseProblems(fillProblems(fill));
  const range = fillRange(fill);
  const dates = "dates" in range ? range.dates : [];
  const rows = dates.flatMap((date) => fill.prices.map((price) => ({ ...price, roomId, date })));
  return editPricesOf(context, roomId, async (tx) => {
    await checkCells(tx, roomId, "prices", fill.prices);
    if ((await readPricesVersion(tx, roomId)) !== fill.version) {
      const amounts = await storedAmounts(tx, roomId, dates);
      if (rows.some((row) => amounts.get(keyOf(row)) !== row.amountCents)) throw refusal("stale");
    }
    await upsertPrices(tx, rows);
    return { days: dates.length };
  });
}
