/** What the xlsx reader leaves out or gets wrong, taken from a workbook's XML. */

const BLANK_ROW_IN_CELLS = 8;

const ROW_NUMBER = /<(?:\w+:)?row\s[^<>]*?\br\s*=\s*["']([^"']*)/g;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br\s*=\s*["']([^"']*)[^<>]*(?<!\/)>/g;
const ERROR_OR_ISO_DATE = /(<(?:\w+:)?c\s[^<>]*?\bt=")[ed]"/g;
const FORMULA_WITHOUT_RESULT =
  /<c (?![^<>]*\bt="str")[^<>]*?\b(r="\w+")[^<>]*><f(?:\s[^<>]*)?(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const MERGED_RANGE = /<(?:\w+:)?mergeCell ref="(\w+):(\w+)"/g;
const TAB = /<(?:\w+:)?sheet\s[^<>]*?:id="([^"]*)"/g;
const RELATIONSHIP = /<Relationship\s(?=[^<>]*\bId="([^"]*)")[^<>]*\bTarget="(?:\/xl\/)?([^"]*)"/g;

/** Both count from 1. The row is NaN where the address makes no sense. */
function positionOf(address: string) {
  const [, letters = "", row] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  let column = 0;
  for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
  return { row: Number(row), column };
}

/** How many cells the reader would hold for this part: it pads every row to the widest. */
export function cellsSpanned(xml: string) {
  let rows = 0;
  let columns = 0;
  for (const [, row] of xml.matchAll(ROW_NUMBER)) rows = Math.max(rows, Number(row));
  for (const [, address] of xml.matchAll(FILLED_CELL)) {
    const { row, column } = positionOf(address!);
    columns = Math.max(columns, column);
    rows = Math.max(rows, row);
  }
  return rows * Math.max(columns, BLANK_ROW_IN_CELLS);
}

/**
 * The reader takes `#N/A` and a formula without a result for empty cells, which would drop a price,
 * reads an ISO date in the server's time zone, and misses how LibreOffice marks the 1904 calendar.
 */
export const mended = (xml: string) =>
  xml
    .replace(ERROR_OR_ISO_DATE, '$1str"')
    .replace(FORMULA_WITHOUT_RESULT, '<c $1 t="str"><v>#N/A</v></c>')
    .replace(' date1904="true"', ' date1904="1"');

/** The merged ranges of each tab, in the tabs' order. */
export function mergedRanges(parts: Map<string, string>) {
  const matches = (part: string, pattern: RegExp) => [...(parts.get(part) ?? "").matchAll(pattern)];
  const targets = new Map(
    matches("xl/_rels/workbook.xml.rels", RELATIONSHIP).map(([, id, target]) => [id, target]),
  );
  return matches("xl/workbook.xml", TAB).map(([, id]) =>
    matches(`xl/${targets.get(id)}`, MERGED_RANGE).map(([, first, last]) => ({
      first: positionOf(first!),
      last: positionOf(last!),
    })),
  );
}

export type MergedRange = ReturnType<typeof mergedRanges>[number][number];
