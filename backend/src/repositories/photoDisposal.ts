import { and, eq, inArray, lt, notExists, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { discardedPhotos, photos, rooms } from "../db/schema/catalogue";

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** Photos that no room shows, whether it is active or not. */
export async function readUnusedPhotos(db: Database) {
  const shown = db.select({ id: sql<string>`unnest(${rooms.photoIds})` }).from(rooms);
  return idsOf(await db.select({ id: photos.id }).from(photos).except(shown));
}

/** Takes these photos, or all of them, out of the catalogue, and notes that their files must go. */
export async function discardPhotos(tx: Database, ids?: string[]) {
  const chosen = ids && inArray(photos.id, ids);
  const discardedAt = sql<Date>`now()`.as("discarded_at");
  await tx
    .insert(discardedPhotos)
    .select(tx.select({ id: photos.id, discardedAt }).from(photos).where(chosen))
    .onConflictDoUpdate({ target: discardedPhotos.id, set: { discardedAt: sql`now()` } });
  await tx.delete(photos).where(chosen);
}

/** Forgets the photos discarded before `time`. Gives those that have not come back since. */
export async function takeDiscardedPhotos(tx: Database, time: Date) {
  const cameBack = tx.select().from(photos).where(eq(photos.id, discardedPhotos.id));
  const isDue = lt(discardedPhotos.discardedAt, time);
  const gone = await tx
    .select()
    .from(discardedPhotos)
    .where(and(isDue, notExists(cameBack)));
  await tx.delete(discardedPhotos).where(isDue);
  return idsOf(gone);
}
