import { join } from "node:path";
import type { ImportOptions, ImportReport, NoteList } from "@lhf/domain/importReport";
import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, expect } from "vitest";
import { ZipFile } from "yazl";
import { buffer } from "node:stream/consumers";
import { prices } from "../db/schema/catalogue";
import { readDesires, readInstallation, readVenues } from "../repositories/catalogueReads";
import { readRoomRecords } from "../repositories/catalogueSheets";
import { importCatalogue } from "../sheets/importCatalogue";
import { temporaryFolder } from "./temporaryFolder";
import { createTestApp, type TestApp } from "./testApp";

export type Files = Record<string, string | Buffer>;

export const lines = (...rows: string[]) => `${rows.join("\n")}\n`;

export const SHEETS = {
  "venues.csv": lines(
    "id,name,zone,lat,lon,address,phone,mon,tue",
    "pena,Hotel Peñón,south,19.35,-99.15,Tlalpan 8,5555550101,24h,20:00-04:00",
  ),
  "rooms.csv": lines(
    "id,venue_id,name,moods,attractions,stay_hours",
    'suite,pena,Suite Ámbar,romantic,pool,"4,12"',
  ),
  "prices.csv": lines(
    "room_id,date,stay_hours,amount",
    "suite,2027-03-21,4,850",
    "suite,2027-03-21,12,1250.50",
  ),
};

/** Each note as `code sheet:row:column`. */
export const places = ({ first }: NoteList) =>
  first.map(({ code, sheet, row, column }) =>
    `${code} ${[sheet, row, column].filter(Boolean).join(":")}`.trim(),
  );

export const picture = (background: string) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function zipOf(files: Files) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

const NO_OPTIONS = { dryRun: false, allowClear: false, replaceDemo: false };

/** Gives each test of a file an empty catalogue to import into. */
export function setUpImports() {
  let backend: TestApp;
  beforeAll(async () => {
    backend = await createTestApp();
  });
  afterAll(() => backend.close());
  beforeEach(() => backend.reset());

  const version = async () => (await readInstallation(backend.db)).catalogueVersion;

  /** A name with a folder in it is given as that folder. */
  function run(files: Files, options: Partial<ImportOptions> = {}) {
    const folder = temporaryFolder(files);
    const names = new Set(Object.keys(files).map((name) => name.split("/")[0]!));
    const inputs = [...names].map((name) => ({ name, path: join(folder, name) }));
    return importCatalogue(backend.context, inputs, { ...NO_OPTIONS, ...options });
  }

  async function writingNothing(files: Files, options?: Partial<ImportOptions>) {
    const before = await version();
    const report = await run(files, options);
    expect(await version()).toBe(before);
    return report;
  }

  return {
    get backend() {
      return backend;
    },
    run,
    writingNothing,
    async applied(files: Files, options?: Partial<ImportOptions>): Promise<ImportReport> {
      const report = await run(files, options);
      expect([report.outcome, ...report.problems.first]).toEqual(["applied"]);
      return report;
    },
    /** The problems, having checked that nothing was written. */
    async refused(files: Files, options?: Partial<ImportOptions>) {
      const report = await writingNothing(files, options);
      expect(report.outcome).toBe("refused");
      return places(report.problems);
    },
    async stored() {
      const { db } = backend;
      const amounts = await db.select().from(prices);
      return {
        desires: await readDesires(db),
        venues: await readVenues(db),
        rooms: await readRoomRecords(db),
        prices: Object.fromEntries(
          amounts.map((one) => [`${one.roomId} ${one.date} ${one.stayHours}`, one.amountCents]),
        ),
      };
    },
  };
}
