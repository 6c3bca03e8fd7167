/** A backup holds `backup.json`, then `tables/TABLE/PART.json` in order, then `photos/FILE`. */
import { z } from "zod";
import { OperatorError } from "../errors";
import { BACKUP_COLUMNS } from "../repositories/backupTables";
import { readArchive, type Entry } from "./archive";

const PRODUCT = "love-hotel-finder";
/**
 * A new table, or a new column with a default, needs no new version. Any other migration does,
 * and `restore` must then convert the rows of every earlier one.
 */
const BACKUP_VERSION = 1;

export const MANIFEST_ENTRY = "backup.json";
export const tableEntry = (table: string, part: number) => `tables/${table}/${part}.json`;
export const photoEntry = (fileName: string) => `photos/${fileName}`;
export const tableOf = ({ name }: Entry) => /^tables\/(\w+)\/\d+\.json$/.exec(name)?.[1];
export const photoFileOf = ({ name }: Entry) => /^photos\/([\w-]+\.webp)$/.exec(name)?.[1];

const signature = z.looseObject({ product: z.literal(PRODUCT), version: z.int() });
const manifestShape = signature.extend({
  createdAt: z.iso.datetime(),
  demo: z.boolean(),
  columns: z.record(z.string(), z.array(z.string())),
});
export type Manifest = z.output<typeof manifestShape>;

export const newManifest = (now: number, demo: boolean): Manifest => ({
  product: PRODUCT,
  version: BACKUP_VERSION,
  createdAt: new Date(now).toISOString(),
  demo,
  columns: Object.fromEntries(BACKUP_COLUMNS),
});

const knowsEveryColumn = ({ columns }: Manifest) =>
  Object.entries(columns).every(([table, names]) =>
    names.every((name) => BACKUP_COLUMNS.get(table)?.includes(name)),
  );

function readManifest(file: string, { bytes }: Entry) {
  const written = signature.parse(JSON.parse(bytes.toString()));
  const manifest = written.version <= BACKUP_VERSION && manifestShape.parse(written);
  if (manifest && knowsEveryColumn(manifest)) return manifest;
  throw new OperatorError(`A later release wrote ${file}. Upgrade to restore it.`);
}

/** Reads the whole file, so that nothing is touched for one that would fail half-way. */
export async function checkBackup(file: string): Promise<Manifest> {
  const foreign = new OperatorError(`${file} is not a Love Hotel Finder backup.`);
  const damaged = new OperatorError(`${file} is cut short or damaged. Nothing was restored.`);
  let manifest: Manifest | undefined;
  try {
    for await (const entry of readArchive(file)) {
      if (!manifest) {
        if (entry.name !== MANIFEST_ENTRY) throw foreign;
        manifest = readManifest(file, entry);
      } else if (!photoFileOf(entry) && !Object.hasOwn(manifest.columns, tableOf(entry) ?? "")) {
        throw damaged;
      }
    }
  } catch (error) {
    const { syscall, code, message } = error as NodeJS.ErrnoException;
    if (error instanceof OperatorError || syscall === "open") throw error;
    if (syscall) throw new OperatorError(`Cannot read ${file} (${code}).`);
    const isBrokenGzip = code?.startsWith("Z_") && message !== "incorrect header check";
    throw manifest || isBrokenGzip ? damaged : foreign;
  }
  if (!manifest) throw foreign;
  return manifest;
}
