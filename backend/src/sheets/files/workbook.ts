import type { Readable } from "node:stream";
import { STAY_HOURS } from "@lhf/domain/catalogueRules";
import { MINUTE_MS } from "@lhf/domain/cityTime";
import readWorkbook from "read-excel-file/node";
import writeWorkbook from "write-excel-file/node";
import { ZipFile } from "yazl";
import { HEAD_ROWS, ROWS_PER_PAUSE, type Rows } from "./grid";
import { cellsSpanned, mended, mergedRanges, type MergedRange } from "./workbookParts";

/** Two far-apart cells could otherwise fill the memory. */
const MAX_CELLS = 10_000_000;
const COLUMN_WIDTH = 20;
const FIRST_DAY = Date.UTC(1899, 11, 30);

function cellText(value: unknown) {
  if (!(value instanceof Date)) return String(value ?? "");
  // Rounded, because a spreadsheet's times are floating point and may fall just short of midnight.
  const minutes = Math.round((value.getTime() - FIRST_DAY) / MINUTE_MS);
  const isTime = minutes >= 0 && minutes <= STAY_HOURS.max * 60;
  if (isTime) return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
  return new Date(FIRST_DAY + minutes * MINUTE_MS).toJSON()?.slice(0, 10) ?? "#NUM!";
}

/** `24h` across the week holds for each day. What spans from the first column is a title or a note. */
function fillMerged(rows: string[][], { first, last }: MergedRange) {
  if (first.column === 1 && last.column > 1) return;
  const value = rows[first.row - 1]?.[first.column - 1] ?? "";
  for (const cells of rows.slice(first.row - 1, last.row)) {
    cells.fill(value, first.column - 1, last.column);
  }
}

function cellsMerged(rows: string[][], { first, last }: MergedRange) {
  const height = Math.min(last.row, rows.length) - first.row + 1;
  const width = Math.min(last.column, rows[0]?.length ?? 0) - first.column + 1;
  return Math.max(height, 0) * Math.max(width, 1);
}

/**
 * The tabs of a workbook whose XML parts are given, or `undefined` when it spans too many cells.
 * Their rows are pages of JSON, which pass between threads at no cost.
 */
export async function readTabs(files: { name: string; bytes: Uint8Array }[]) {
  const parts = new Map(
    files.map(({ name, bytes }) => [name, Buffer.from(bytes).toString("latin1")]),
  );
  let cells = 0;
  for (const xml of parts.values()) cells += cellsSpanned(xml);
  if (!(cells <= MAX_CELLS)) return undefined;

  const copy = new ZipFile();
  for (const [name, xml] of parts) {
    copy.addBuffer(Buffer.from(mended(xml), "latin1"), name, { compress: false });
  }
  copy.end();
  const merged = mergedRanges(parts);
  const tabs = [];
  // A tab that holds only a chart has no data.
  for (const [at, { sheet, data = [] }] of (
    await readWorkbook(copy.outputStream as Readable)
  ).entries()) {
    const rows = data.map((row) => row.map(cellText));
    for (const range of merged[at] ?? []) {
      if (!((cells += cellsMerged(rows, range)) <= MAX_CELLS)) return undefined;
      fillMerged(rows, range);
    }
    const pages = Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAUSE) }, (_, page) =>
      JSON.stringify(rows.slice(page * ROWS_PER_PAUSE, (page + 1) * ROWS_PER_PAUSE)),
    );
    tabs.push({ name: sheet, head: rows.slice(0, HEAD_ROWS), pages });
  }
  return tabs;
}

// In a workbook `_x0041_` stands for `A`, and the writer does not escape it.
const literal = (cell: string | number) =>
  typeof cell === "string" ? cell.replace(/_(?=x[\da-fA-F]{4}_)/g, "_x005F_") : cell;

/** Text is stored as text, whatever it starts with, so no cell is a formula. */
export const writeTab = ({ rows, name }: { rows: Rows; name: string }): Promise<Uint8Array> =>
  writeWorkbook(
    rows.map((row) => row.map(literal)),
    { sheet: name, stickyRowsCount: 1, columns: rows[0]!.map(() => ({ width: COLUMN_WIDTH })) },
  ).toBuffer();
