import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { lockCatalogue } from "../../repositories/catalogueWrites";

/** Runs one edit alone among the catalogue's writers, then shows it to this process's readers. */
export async function editCatalogue<Result>(
  { db, catalogue }: Context,
  edit: (tx: Database) => Promise<Result>,
) {
  const result = await db.transaction(async (tx) => {
    await lockCatalogue(tx);
    return edit(tx);
  });
  await catalogue.refresh();
  return result;
}
