import { hash } from "node:crypto";
import type { CityDate } from "@lhf/domain/catalogue";
import type { DatedPrice, EditorDesire, EditorRoom, EditorVenue } from "@lhf/domain/editorApi";
import { and, between, eq, getTableColumns, inArray, like, notInArray, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../db/database";
import { desires, photos, prices, rooms, venues } from "../db/schema/catalogue";

export async function findVenue(db: Database, id: string): Promise<EditorVenue | undefined> {
  const [venue] = await db.select().from(venues).where(eq(venues.id, id));
  return venue && { ...venue, phoneForVenue: venue.phoneForVenue ?? "" };
}

export async function findRoom(db: Database, id: string): Promise<EditorRoom | undefined> {
  const [row] = await db.select().from(rooms).where(eq(rooms.id, id));
  if (!row) return undefined;
  const { ratingAvg, ratingCount, ratingSpread, ratedIn, ...room } = row;
  return room;
}

export async function findDesire(db: Database, id: string): Promise<EditorDesire | undefined> {
  const [desire] = await db.select().from(desires).where(eq(desires.id, id));
  return desire;
}

export const listDesires = (db: Database): Promise<EditorDesire[]> =>
  db.select().from(desires).orderBy(desires.order, desires.id);

export const countRooms = (db: Database) => db.$count(rooms);

export const countPhotos = (db: Database, ids: string[]) =>
  db.$count(photos, inArray(photos.id, ids));

const TABLES = { venues, rooms, desires };
export type RecordTable = keyof typeof TABLES;

/** The id of a record that has all of these values. */
export async function findIdWith(db: Database, name: RecordTable, values: object) {
  const table = TABLES[name];
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const [row] = await db
    .select({ id: table.id })
    .from(table)
    .where(and(...Object.entries(values).map(([field, value]) => eq(columns[field]!, value))))
    .limit(1);
  return row?.id;
}

/** In lower case. `stem` is a slug, so it holds no wildcard. */
export async function idsStartingWith(db: Database, name: RecordTable, stem: string) {
  const id = sql<string>`lower(${TABLES[name].id})`;
  const rows = await db
    .select({ id })
    .from(TABLES[name])
    .where(like(id, `${stem}%`));
  return new Set(rows.map((row) => row.id));
}

export const readRoomPrices = (
  db: Database,
  roomId: string,
  from: CityDate,
  until: CityDate,
): Promise<DatedPrice[]> =>
  db
    .select({ date: prices.date, stayHours: prices.stayHours, amountCents: prices.amountCents })
    .from(prices)
    .where(and(eq(prices.roomId, roomId), between(prices.date, from, until)))
    .orderBy(prices.date, prices.stayHours);

export const readPricesOfOtherStays = (db: Database, roomId: string, stayHours: number[]) =>
  db
    .select({ roomId: prices.roomId, date: prices.date, stayHours: prices.stayHours })
    .from(prices)
    .where(and(eq(prices.roomId, roomId), notInArray(prices.stayHours, stayHours)));

export async function readPricesVersion(db: Database, roomId: string) {
  const { date, stayHours, amountCents } = prices;
  const each = sql`concat_ws(' ', ${date}, ${stayHours}, ${amountCents})`;
  const [row] = await db
    .select({ all: sql<string | null>`string_agg(${each}, ',' order by ${date}, ${stayHours})` })
    .from(prices)
    .where(eq(prices.roomId, roomId));
  return hash("sha1", row!.all ?? "", "base64url");
}
