import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import Papa from "papaparse";
import { FileRefusal } from "../findings";
import { convert } from "./background";
import { HEAD_ROWS, ROWS_PER_PAUSE, type Grid, type Rows } from "./grid";
import { withoutSpaceBeforeQuotes } from "./quotes";

const LARGE_BYTES = 4 * 1024 * 1024;
const DELIMITERS = [",", ";", "\t", "|"];
const SLICE_LENGTH = 64 * 1024;
/** No row is this many slices long, unless a quotation mark was left open. */
const MAX_SLICES_PER_ROW = 16;

// A leading apostrophe keeps a spreadsheet from running text as a formula.
const FORMULA = /^'*[=+\-@]/;
const unguarded = (cell: string) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);

/** With a byte-order mark, without which Excel does not take it for UTF-8. */
export async function csvFile(rows: Rows): Promise<Buffer> {
  const parts = [Buffer.from("\ufeff")];
  for (let start = 0; start < rows.length; start += ROWS_PER_PAUSE) {
    const lines = Papa.unparse(rows.slice(start, start + ROWS_PER_PAUSE), {
      escapeFormulae: FORMULA,
    });
    parts.push(Buffer.from(`${lines}\r\n`));
    await setImmediate();
  }
  return Buffer.concat(parts);
}

function gridOf(name: string, typed: string, delimiter: string, weight: number) {
  const dialect = { delimiter, newline: "\n" as const };
  const top = withoutSpaceBeforeQuotes(typed.slice(0, SLICE_LENGTH), delimiter);
  const head = Papa.parse<string[]>(top, { ...dialect, preview: HEAD_ROWS }).data;

  const eachRow: Grid["eachRow"] = (visit, advance) =>
    new Promise((resolve, reject) => {
      const text = withoutSpaceBeforeQuotes(typed, delimiter);
      async function* slices() {
        for (let start = 0; start < text.length; start += SLICE_LENGTH) {
          await setImmediate();
          const slice = text.slice(start, start + SLICE_LENGTH);
          advance((weight * slice.length) / text.length);
          yield slice;
        }
      }
      const source = Readable.from(slices());
      let rowsRead = 0;
      let slicesWithoutRow = 0;
      Papa.parse<string[]>(source, {
        ...dialect,
        chunk({ data, errors }) {
          slicesWithoutRow = data.length > 0 ? 0 : slicesWithoutRow + 1;
          // An error past the last whole row belongs to a row that the next slice completes.
          const broken = errors.find(({ row = 0 }) => row < data.length);
          if (broken || slicesWithoutRow > MAX_SLICES_PER_ROW) {
            const row = rowsRead + (broken?.row ?? 0) + 1;
            throw new FileRefusal({ sheet: name, row }, "broken_quotes");
          }
          for (const cells of data) visit(cells.map(unguarded), ++rowsRead);
        },
        complete: () => resolve(),
        error(error) {
          source.destroy();
          reject(error);
        },
      });
    });

  return { name, delimiter, head, eachRow };
}

/** The file as each delimiter would split it. The headers then tell which is meant. */
export async function csvReadings(name: string, bytes: Buffer): Promise<Grid[]> {
  const isLarge = bytes.length > LARGE_BYTES;
  const { text, isUnicode } = await convert({ name: "decodeText", input: bytes }, { isLarge });
  if (text.slice(0, SLICE_LENGTH).includes("\0")) {
    throw new FileRefusal({ sheet: name }, "unreadable_file");
  }
  return DELIMITERS.map((delimiter) => ({
    ...gridOf(name, text, delimiter, bytes.length),
    isUnicode,
  }));
}
