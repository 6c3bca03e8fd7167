import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { lockCatalogue } from "../../repositories/catalogueWrites";
import { noteEdit, type EditedRecord } from "../../repositories/recentEdits";

/** An edit of photos that no room shows, which leaves a process nothing to read. */
export const UNSHOWN_PHOTOS: EditedRecord = { table: "photos", id: "" };

/**
 * Runs one edit alone among the catalogue's writers, then shows it to this process's readers.
 * `onlyRecord` names all that it changed, which spares every process a reload of the catalogue.
 */
export async function editCatalogue<Result>(
  { db, catalogue }: Context,
  edit: (tx: Database) => Promise<Result>,
  onlyRecord?: (result: Result) => EditedRecord,
) {
  const result = await db.transaction(async (tx) => {
    const version = await lockCatalogue(tx);
    const result = await edit(tx);
    if (onlyRecord) await noteEdit(tx, version, onlyRecord(result));
    return result;
  });
  await catalogue.refresh();
  return result;
}
