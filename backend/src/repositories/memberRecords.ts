import { and, count, desc, eq, min } from "drizzle-orm";
import type { Database } from "../db/database";
import {
  agendaEntries,
  appliedChanges,
  deletionMarkers as markers,
  favourites,
  preferences,
  ratings,
} from "../db/schema/memberData";

export type FavouriteRow = typeof favourites.$inferSelect;
export type AgendaRow = typeof agendaEntries.$inferSelect;
export type RatingRow = typeof ratings.$inferSelect;
export type PreferencesRow = typeof preferences.$inferSelect;
export type Marker = { deleted: true; updatedAt: Date };

/** The place of one record of one member. It holds the record, its marker or nothing. */
export type Slot<Row> = {
  read(): Promise<Row | Marker | undefined>;
  write(next: Row | Marker, stored: Row | Marker | undefined): Promise<void>;
};

export const isMarker = (stored: object | undefined): stored is Marker =>
  stored !== undefined && "deleted" in stored;

const RECORDS = {
  favourite: { table: favourites, keyColumn: favourites.roomId },
  agenda: { table: agendaEntries, keyColumn: agendaEntries.id },
  rating: { table: ratings, keyColumn: ratings.roomId },
};
type Rows = { favourite: FavouriteRow; agenda: AgendaRow; rating: RatingRow };

/** The member's account must be locked in `tx`. */
export function recordSlot<Kind extends keyof Rows>(
  tx: Database,
  kind: Kind,
  userId: string,
  key: string,
): Slot<Rows[Kind]> {
  const { table, keyColumn }: (typeof RECORDS)[keyof Rows] = RECORDS[kind];
  const record = and(eq(table.userId, userId), eq(keyColumn, key));
  const marker = and(eq(markers.userId, userId), eq(markers.kind, kind), eq(markers.key, key));

  return {
    async read() {
      const [row] = await tx.select().from(table).where(record);
      if (row) return row as Rows[Kind];
      const [left] = await tx.select({ updatedAt: markers.updatedAt }).from(markers).where(marker);
      return left && { deleted: true, updatedAt: left.updatedAt };
    },
    async write(next: Rows[keyof Rows] | Marker, stored) {
      if (isMarker(stored)) await tx.delete(markers).where(marker);
      else if (stored) await tx.delete(table).where(record);

      if (!isMarker(next)) await tx.insert(table).values(next);
      else await tx.insert(markers).values({ userId, kind, key, updatedAt: next.updatedAt });
    },
  };
}

/** False if this change was applied before. */
export const noteChange = async (tx: Database, change: typeof appliedChanges.$inferInsert) =>
  (await tx.insert(appliedChanges).values(change).onConflictDoNothing().returning()).length > 0;

export const findPreferences = async (db: Database, userId: string) =>
  (await db.select().from(preferences).where(eq(preferences.userId, userId)))[0];

export async function savePreferences(db: Database, row: PreferencesRow) {
  await db
    .insert(preferences)
    .values(row)
    .onConflictDoUpdate({ target: preferences.userId, set: row });
}

export const favouritesOf = (db: Database, userId: string) =>
  db
    .select()
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(desc(favourites.createdAt), favourites.roomId);

export const ratingsOf = (db: Database, userId: string) =>
  db
    .select()
    .from(ratings)
    .where(eq(ratings.userId, userId))
    .orderBy(desc(ratings.updatedAt), ratings.roomId);

export const agendaOf = (db: Database, userId: string) =>
  db
    .select()
    .from(agendaEntries)
    .where(eq(agendaEntries.userId, userId))
    .orderBy(agendaEntries.plannedAt, agendaEntries.id);

export async function agendaSize(db: Database, userId: string) {
  const [row] = await db
    .select({ entries: count() })
    .from(agendaEntries)
    .where(eq(agendaEntries.userId, userId));
  return row!.entries;
}

/** The earliest entry in each state, which is all that decides whether a room may be rated. */
export const earliestVisits = (db: Database, userId: string, roomId: string) =>
  db
    .select({ state: agendaEntries.state, plannedAt: min(agendaEntries.plannedAt) })
    .from(agendaEntries)
    .where(and(eq(agendaEntries.userId, userId), eq(agendaEntries.roomId, roomId)))
    .groupBy(agendaEntries.state);
