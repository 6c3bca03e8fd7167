import { fillRange } from "@lhf/domain/dateRange";
import type { PriceEdit, PriceFill } from "@lhf/domain/editorApi";
import { centsProblem, fillProblems, problemsOfEach } from "@lhf/domain/editorRules";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { deletePrices, upsertPrices } from "../../repositories/catalogueWrites";
import { findRoom, readRoomPrices } from "../../repositories/editorRecords";
import { editCatalogue } from "./editCatalogue";
import { existing, refusal, refuseProblems } from "./refusals";

type Cell = { stayHours: number; date?: string };

const keyOf = ({ date, stayHours }: Cell) => `${date} ${stayHours}`;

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
  return editCatalogue(context, async (tx) => {
    await checkCells(tx, roomId, "edits", edits);
    const dates = edits.map((edit) => edit.date).sort();
    const stored = await readRoomPrices(tx, roomId, dates[0]!, dates.at(-1)!);
    const amounts = new Map(stored.map((price) => [keyOf(price), price.amountCents]));
    // Finding the wanted amount already there is no conflict, so a repeated request succeeds.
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

export function fillPrices(context: Context, roomId: string, fill: PriceFill) {
  refuseProblems(fillProblems(fill));
  const range = fillRange(fill);
  const dates = "dates" in range ? range.dates : [];
  return editCatalogue(context, async (tx) => {
    await checkCells(tx, roomId, "prices", fill.prices);
    await upsertPrices(
      tx,
      dates.flatMap((date) => fill.prices.map((price) => ({ ...price, roomId, date }))),
    );
    return { days: dates.length };
  });
}
