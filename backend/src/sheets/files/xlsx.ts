import type { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import readWorkbook from "read-excel-file/node";
import writeWorkbook from "write-excel-file/node";
import { fromBufferPromise } from "yauzl";
import { ZipFile } from "yazl";
import { FileRefusal } from "../findings";
import type { Allowance } from "./allowance";
import { HEAD_ROWS, ROWS_PER_PAUSE, type Grid, type Rows } from "./grid";
import { ZIP_OPTIONS, zipContents } from "./zip";

/** The reader pads every row to the widest, so two far-apart cells could fill the memory. */
const MAX_CELLS = 10_000_000;
const BLANK_ROW_IN_CELLS = 8;
const COLUMN_WIDTH = 20;

const ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br\s*=\s*["']([^"']*)/g;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br\s*=\s*["']([^"']*)[^<>]*(?<!\/)>/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=")e"/g;

export const isWorkbook = (bytes: Buffer) => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

/** How many cells the reader would hold for this part. NaN where an address makes no sense. */
function cellsSpanned(xml: string) {
  let rows = 0;
  let columns = 0;
  for (const [, row] of xml.matchAll(ROW_NUMBER)) rows = Math.max(rows, Number(row));
  for (const [, address] of xml.matchAll(FILLED_CELL)) {
    const [, letters = "", row] = /^([A-Z]+)(\d+)$/.exec(address!) ?? [];
    let column = 0;
    for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
    columns = Math.max(columns, column);
    rows = Math.max(rows, Number(row));
  }
  return rows * Math.max(columns, BLANK_ROW_IN_CELLS);
}

/** The workbook with only the parts that were measured here, so the reader meets no surprise. */
async function measuredCopy(name: string, bytes: Buffer, allowance: Allowance) {
  const contents = await zipContents(await fromBufferPromise(bytes, ZIP_OPTIONS), allowance);
  const parts = contents.filter((part) => /\.(xml|rels)$/.test(part.name));
  const unzipped = parts.reduce((sum, part) => sum + part.size, 0);
  allowance.spendBytes(name, Math.max(0, unzipped - bytes.length));

  const copy = new ZipFile();
  let cells = 0;
  for (const part of parts) {
    const xml = (await part.read()).toString("latin1");
    cells += cellsSpanned(xml);
    if (!(cells <= MAX_CELLS)) throw new FileRefusal({ sheet: name }, "too_many_cells");
    // The reader takes `#N/A` for an empty cell. As text, it is refused as it is in a CSV file.
    const marked = Buffer.from(xml.replace(ERROR_TYPE, '$1str"'), "latin1");
    copy.addBuffer(marked, part.name, { compress: false });
  }
  copy.end();
  return copy.outputStream as Readable;
}

// A second's grace, because serial dates are floating point and may fall just short of midnight.
const cellText = (value: unknown) =>
  value instanceof Date
    ? (new Date(value.getTime() + 1000).toJSON() ?? "#NUM!").slice(0, 10)
    : String(value ?? "");

export async function workbookGrids(
  name: string,
  bytes: Buffer,
  allowance: Allowance,
): Promise<Grid[]> {
  const sheets = await readWorkbook(await measuredCopy(name, bytes, allowance));
  const rowCount = sheets.reduce((sum, { data }) => sum + data.length, 0);
  const rowWeight = bytes.length / (rowCount || 1);
  return sheets.map(({ sheet, data }) => ({
    name: `${name} › ${sheet}`,
    head: data.slice(0, HEAD_ROWS).map((cells) => cells.map(cellText)),
    async eachRow(visit, advance) {
      for (let start = 0; start < data.length; start += ROWS_PER_PAUSE) {
        await setImmediate();
        const rows = data.slice(start, start + ROWS_PER_PAUSE);
        rows.forEach((cells, at) => visit(cells.map(cellText), start + at + 1));
        advance(rows.length * rowWeight);
      }
    },
  }));
}

/** Text is stored as text, whatever it starts with, so no cell is a formula. */
export const workbookFile = (rows: Rows, sheet: string): Promise<Buffer> =>
  writeWorkbook(rows, {
    sheet,
    stickyRowsCount: 1,
    columns: rows[0]!.map(() => ({ width: COLUMN_WIDTH })),
  }).toBuffer();
