import type { Database } from "../db/database";
import { installation, type RecordEdit } from "../db/schema/catalogue";

/** Far more than editors save between two of a process's polls. */
const EDITS_KEPT = 16;

export type EditedRecord = Pick<RecordEdit, "table" | "id">;

async function readRecentEdits(db: Database) {
  const [row] = await db
    .select({ version: installation.catalogueVersion, edits: installation.recentEdits })
    .from(installation);
  return row!;
}

/** Notes that this transaction, which locked the catalogue at version `from`, changed one record. */
export async function noteEdit(tx: Database, from: number, record: EditedRecord) {
  const { version: to, edits } = await readRecentEdits(tx);
  if (to === from) return;
  await tx
    .update(installation)
    .set({ recentEdits: [...edits, { ...record, from, to }].slice(-EDITS_KEPT) });
}

/** The edits that lead from `since` to the present version, or nothing if more than they changed. */
export async function readEditsSince(db: Database, since: number) {
  const { version, edits } = await readRecentEdits(db);
  const records = edits.filter(({ from }) => from >= since);
  const isUnbroken = records.every(({ from }, at) => from === (records[at - 1]?.to ?? since));
  return isUnbroken && records.at(-1)?.to === version ? { version, records } : undefined;
}
