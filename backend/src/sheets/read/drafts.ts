import { MAX_ROOMS } from "@lhf/domain/catalogue";
import type { ImportReport, SheetKind } from "@lhf/domain/importReport";
import type { Allowance } from "../files/allowance";
import type { GatheredFiles } from "../files/gather";
import { FileRefusal, type Findings } from "../findings";
import { isLodging } from "./denue";
import { readPrices, type PriceSeries } from "./prices";
import { readDesire, readRoom, readVenue } from "./records";
import type { DesireDraft, RoomDraft, VenueDraft } from "./records";
import { placeOf, type Row } from "./row";
import { eachRecord, openSheets, type ReadingContext, type Sheet } from "./sheet";

/** All that the sheets say, not yet compared with the stored catalogue. */
export type Drafts = {
  sheets: ImportReport["sheets"];
  desires: DesireDraft[];
  venues: VenueDraft[];
  rooms: RoomDraft[];
  prices: Map<string, PriceSeries>;
};

/** Room for a full catalogue whose records are spread over a few sheets. */
const MAX_DRAFTS = 4 * MAX_ROOMS;

async function readSheet(sheet: Sheet, drafts: Drafts, context: ReadingContext) {
  const into =
    <Kind extends SheetKind, Item>(list: Item[], read: (row: Row<Kind>) => Item) =>
    (row: Row<Kind>) => {
      if (list.push(read(row)) <= MAX_DRAFTS) return;
      throw new FileRefusal(placeOf(row), "too_many_records", { limit: MAX_ROOMS });
    };

  if (sheet.kind === "prices") return readPrices(sheet, drafts.prices, context);
  if (sheet.kind === "desires") return eachRecord(sheet, context, into(drafts.desires, readDesire));
  if (sheet.kind === "rooms") return eachRecord(sheet, context, into(drafts.rooms, readRoom));

  const addVenue = into(drafts.venues, readVenue);
  let count = 0;
  const rows = await eachRecord<"venues">(sheet, context, (row) => {
    if (isLodging(row)) addVenue(row);
    else count++;
  });
  if (count > 0) context.findings.notices.add({ sheet: sheet.name }, "not_lodging", { count });
  return rows;
}

export async function readDrafts(
  files: GatheredFiles["sheets"],
  findings: Findings,
  allowance: Allowance,
  progress: (done: number, total: number) => void,
): Promise<Drafts> {
  for (const { name, size } of files) allowance.spendBytes(name, size);
  const total = files.reduce((sum, file) => sum + file.size, 0);
  let done = 0;
  const advance = (weight: number) => progress(Math.round((done += weight)), total);
  const context = { findings, allowance, advance };

  const drafts: Drafts = { sheets: [], desires: [], venues: [], rooms: [], prices: new Map() };
  for (const file of files) {
    for (const sheet of await openSheets(file, context)) {
      const rows = await readSheet(sheet, drafts, context);
      drafts.sheets.push({ name: sheet.name, kind: sheet.kind, rows });
    }
  }
  return drafts;
}
