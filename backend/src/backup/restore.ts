import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { sqlState } from "../db/failures";
import { syncFolder, writeWhole } from "../disk";
import { OperatorError } from "../errors";
import * as tables from "../repositories/backupTables";
import { setDemo } from "../repositories/catalogueWrites";
import { photosDir } from "../services/photos";
import { readArchive } from "./archive";
import { checkBackup, photoFileOf, tableOf, type Manifest } from "./format";

/** PostgreSQL's classes for a value that it cannot hold and for a broken constraint. */
const BAD_ROW = /^2[23]/;

async function refuseToOverwrite(db: Database) {
  if (await tables.holdsData(db)) {
    throw new OperatorError(
      "This installation holds data. Restore to an empty one, or add --replace to erase its catalogue and accounts.",
    );
  }
}

/** Photos are named by their content, so these files change none that is in use. */
async function restorePhotos(dataDir: string, file: string) {
  const folder = photosDir(dataDir);
  await mkdir(folder, { recursive: true });
  for await (const entry of readArchive(file)) {
    const name = photoFileOf(entry);
    if (name) await writeWhole(join(folder, name), entry.bytes);
  }
  await syncFolder(folder);
  await syncFolder(dataDir);
}

async function restoreRows(tx: Database, file: string, { columns, demo }: Manifest) {
  await tables.deleteEverything(tx);
  for await (const entry of readArchive(file)) {
    if (photoFileOf(entry)) break;
    const table = tableOf(entry);
    if (!table) continue;
    await tables.insertRows(tx, table, columns[table]!, entry.bytes.toString()).catch((error) => {
      if (!BAD_ROW.test(sqlState(error))) throw error;
      throw new OperatorError(`${file} has invalid rows in ${entry.name}. Nothing was restored.`);
    });
    // The embedded database holds the event loop, on which a server answers searches.
    await setImmediate();
  }
  await setDemo(tx, demo);
  await tables.analyseTables(tx);
}

/** The rows are one transaction, and come last: a restore that is cut off leaves the data as it was. */
export async function restore({ db, config }: Context, file: string, { replace = false } = {}) {
  const manifest = await checkBackup(file);
  if (manifest.demo && config.production) {
    throw new OperatorError(`${file} holds the demo, which is never served in production.`);
  }
  if (!replace) await refuseToOverwrite(db);
  await tables.postponePhotoSweep(db);
  await restorePhotos(config.dataDir, file);
  return db.transaction(async (tx) => {
    await tables.lockOutWriters(tx);
    if (!replace) await refuseToOverwrite(tx);
    await restoreRows(tx, file, manifest);
    return { createdAt: manifest.createdAt, counts: await tables.countContents(tx) };
  });
}
