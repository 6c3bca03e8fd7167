import type { SheetKind } from "@lhf/domain/importReport";
import type { Allowance } from "../files/allowance";
import { csvReadings } from "../files/csv";
import type { GatheredFiles } from "../files/gather";
import type { Grid } from "../files/grid";
import { isWorkbook, workbookGrids } from "../files/xlsx";
import { FileRefusal, Flaw, type Findings } from "../findings";
import { kindInName, matchHeader, PRICE_FIELDS, type HeaderMatch } from "./columns";
import { Row, type SheetLayout } from "./row";

export type Sheet = SheetLayout & { kind: SheetKind; grid: Grid; headerRow: number };

export type ReadingContext = {
  findings: Findings;
  allowance: Allowance;
  advance(weight: number): void;
};

const REQUIRED_COLUMNS: Record<SheetKind, string[][]> = {
  desires: [["id", "label", "label_es"]],
  venues: [["id", "name"]],
  rooms: [["id", "name"]],
  prices: PRICE_FIELDS.map((field) => [field]),
};

const isFilled = (cell: string) => cell.trim() !== "";

/** The row, under whichever delimiter, that names the most known columns. */
function findHeader(readings: Grid[]) {
  let best: { grid: Grid; at: number; match: HeaderMatch } | undefined;
  for (const grid of readings) {
    for (const [at, cells] of grid.head.entries()) {
      const match = matchHeader(cells, grid.name);
      if (match && match.positions.size > (best?.match.positions.size ?? 0)) {
        best = { grid, at, match };
      }
    }
  }
  return best;
}

function sheetOf(
  { grid, at, match }: NonNullable<ReturnType<typeof findHeader>>,
  { problems, notices }: Findings,
): Sheet[] {
  const { kind, positions, twins } = match;
  const headers = grid.head[at]!.map((header) => header.trim());
  const place = { sheet: grid.name, row: at + 1 };
  const earlierProblems = problems.total;
  if (match.tied) problems.add(place, "ambiguous_sheet");
  for (const [first, second] of twins) {
    const column = headers[second];
    problems.add({ ...place, column }, "duplicate_column", { other: headers[first]! });
  }
  for (const choices of match.tied ? [] : REQUIRED_COLUMNS[kind]) {
    if (choices.some((field) => positions.has(field))) continue;
    problems.add(place, "missing_column", { name: choices.join(" / ") });
  }
  const read = new Set(positions.values());
  const ignored = headers.filter((header, position) => header && !read.has(position));
  if (ignored.length > 0) notices.add(place, "columns_ignored", { names: ignored.join(", ") });
  if (problems.total > earlierProblems) return [];
  const { name, isUnicode } = grid;
  return [{ name, isUnicode, kind, grid, headers, positions, headerRow: at + 1 }];
}

async function gridsOf(file: GatheredFiles["sheets"][number], allowance: Allowance) {
  try {
    const bytes = await file.read();
    if (!isWorkbook(bytes)) return [await csvReadings(file.name, bytes)];
    return (await workbookGrids(file.name, bytes, allowance)).map((grid) => [grid]);
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal({ sheet: file.name }, "unreadable_file");
  }
}

/** The catalogue sheets of one file. A workbook or a folder may hold others, under other names. */
export async function openSheets(
  file: GatheredFiles["sheets"][number],
  { findings, allowance }: ReadingContext,
): Promise<Sheet[]> {
  const candidates = await gridsOf(file, allowance);
  const headers = candidates.map(findHeader);
  if (!file.optional && !headers.some(Boolean)) {
    findings.problems.add({ sheet: file.name }, "unknown_sheet");
    return [];
  }
  return headers.flatMap((header, at) => {
    if (header) return sheetOf(header, findings);
    const { name, head } = candidates[at]![0]!;
    if (!head.flat().some(isFilled)) return [];
    if (kindInName(name.split(/[/›]/).at(-1)!))
      findings.problems.add({ sheet: name }, "unknown_sheet");
    else findings.notices.add({ sheet: name }, "sheet_ignored");
    return [];
  });
}

/** A fuller row above the header may belong to another table, so it is named. */
const TITLE_CELLS = 2;

/** A spreadsheet may save all of its rows, blank or not. More than that count as rows. */
const FREE_BLANK_ROWS = 2 ** 20;

const TOTAL = /^(sub|grand? )?(total(es|s)?|suma?|promedio|average)( general)?:?$/i;
const NOTE =
  /^(#|\*|\(?\d+ (rows|filas|registros)|(fuente|source|notas?|notes?|generad|generated|export|page|página|end of|fin del?)[\p{L}]*[: ])/iu;

function isRemark(cells: string[], needed: number[]) {
  const first = cells.find(isFilled)!.trim();
  // A row that lacks nothing is a record, even of a room called `suma`.
  if (TOTAL.test(first) && !needed.every((at) => isFilled(cells[at] ?? ""))) {
    return cells.filter(isFilled).every((cell, at) => at === 0 || /^[\d\s$.,+-]+$/.test(cell));
  }
  return NOTE.test(first) && cells.filter(isFilled).length === 1;
}

/** Whether an unquoted `1,250.50` or `pool,swing` has pushed cells out of their columns. */
function hasSpilled({ grid, headers }: Sheet, cells: string[], unread: number[]) {
  if (!grid.delimiter) return false;
  const longer = cells.length > headers.length;
  if (longer && cells.slice(headers.length).some(isFilled)) return true;
  return (
    grid.delimiter === "," &&
    unread.some((at) => (longer || !headers[at]) && /^\d{1,3}(\.\d+)?$/.test(cells[at] ?? ""))
  );
}

/** Visits the rows that hold records, and counts them. */
export async function eachRecord<Kind extends SheetKind>(
  sheet: Sheet,
  { findings, allowance, advance }: ReadingContext,
  visit: (row: Row<Kind>) => void,
): Promise<number> {
  const { name, headers, positions, isUnicode, headerRow, grid } = sheet;
  const layout = { name, headers, positions, isUnicode };
  const read = [...positions.values()];
  const unread = [...headers.keys()].filter((at) => read.includes(at - 1) && !read.includes(at));
  const needed = sheet.kind === "prices" ? PRICE_FIELDS.map((one) => positions.get(one)!) : read;
  let records = 0;
  let blankRows = 0;

  await grid.eachRow((cells, number) => {
    if (!cells.some(isFilled)) {
      if (++blankRows > FREE_BLANK_ROWS) allowance.spendRows({ sheet: name, row: number }, 1);
      return;
    }
    if (number < headerRow && cells.filter(isFilled).length <= TITLE_CELLS) return;
    if (number === headerRow || read.every((at) => cells[at]?.trim() === headers[at])) return;
    const place = { sheet: name, row: number };
    allowance.spendRows(place, 1);
    if (number < headerRow || isRemark(cells, needed)) {
      return findings.notices.add(place, "row_ignored", { value: cells.find(isFilled)! });
    }
    records++;
    const row = new Row<Kind>(layout, number, cells, findings);
    if (!hasSpilled(sheet, cells, unread)) visit(row);
    else row.refuse(undefined, new Flaw("row_too_long", { delimiter: grid.delimiter! }));
  }, advance);
  return records;
}
