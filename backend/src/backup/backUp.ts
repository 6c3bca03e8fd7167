import { existsSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import { basename, dirname } from "node:path";
import { PHOTO_WIDTHS, type PhotoSize } from "@lhf/domain/photos";
import type { Context } from "../context";
import { syncFolder } from "../disk";
import { OperatorError } from "../errors";
import * as tables from "../repositories/backupTables";
import { readInstallation } from "../repositories/catalogueReads";
import { photoPath } from "../services/photos";
import { writeArchive, type AddEntry } from "./archive";
import { MANIFEST_ENTRY, newManifest, photoEntry, tableEntry } from "./format";

/** One moment of the database, whatever is written meanwhile. */
const addSnapshot = ({ db, clock }: Context, add: AddEntry) =>
  db.transaction(
    async (tx) => {
      const { demo } = await readInstallation(tx);
      await add(MANIFEST_ENTRY, JSON.stringify(newManifest(clock.now(), demo), null, 2));
      for (const [table, columns] of tables.BACKUP_COLUMNS) {
        let part = 0;
        for await (const rows of tables.readTable(tx, table, columns)) {
          await add(tableEntry(table, ++part), rows);
        }
      }
      return { counts: await tables.countContents(tx), photoIds: await tables.readPhotoIds(tx) };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );

/** A photo's files never change, so they need no snapshot. Gives the paths of the missing ones. */
async function addPhotos(dataDir: string, photoIds: string[], add: AddEntry) {
  const sizes = Object.keys(PHOTO_WIDTHS) as PhotoSize[];
  const missing: string[] = [];
  for (const path of photoIds.flatMap((id) => sizes.map((size) => photoPath(dataDir, id, size)))) {
    if (existsSync(path)) await add(photoEntry(basename(path)), await readFile(path));
    else missing.push(path);
  }
  return missing;
}

export async function backUp(context: Context, file: string, { overwrite = false } = {}) {
  if (!overwrite && existsSync(file)) {
    throw new OperatorError(`${file} exists. Name another file, or add --overwrite.`);
  }
  // A scheduled job without the server's settings would otherwise save an empty database each night.
  if (!(await tables.holdsData(context.db))) {
    throw new OperatorError("This installation is empty. Check DATA_DIR and DATABASE_URL.");
  }
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const outcome = await writeArchive(file, async (add) => {
    const { counts, photoIds } = await addSnapshot(context, add);
    return { counts, missingPhotos: await addPhotos(context.config.dataDir, photoIds, add) };
  });
  await syncFolder(dirname(file));
  return outcome;
}
