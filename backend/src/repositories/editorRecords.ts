import type { CityDate } from "@lhf/domain/catalogue";
import { addDays } from "@lhf/domain/cityTime";
import type { DatedPrice, EditorDesire, EditorRoom, EditorVenue } from "@lhf/domain/editorApi";
import { and, between, eq, inArray, like, notInArray, sql } from "drizzle-orm";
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

/** Bit n of `days` is set when the stay has a price n days after the first. */
export type PricedDays = [roomId: string, stayHours: number, days: number];

export async function readPricedDays(
  db: Database,
  first: CityDate,
  daysAhead: number,
  roomId?: string,
): Promise<PricedDays[]> {
  const stays = db
    .select({
      roomId: prices.roomId,
      stayHours: prices.stayHours,
      days: sql<number>`bit_or(1 << (${prices.date} - ${first}::date))`.as("days"),
    })
    .from(prices)
    .where(
      and(
        between(prices.date, first, addDays(first, daysAhead)),
        roomId ? eq(prices.roomId, roomId) : undefined,
      ),
    )
    .groupBy(prices.roomId, prices.stayHours)
    .as("stays");
  const [row] = await db
    .select({
      all: sql<
        PricedDays[] | null
      >`json_agg(json_build_array(${stays.roomId}, ${stays.stayHours}, ${stays.days}))`,
    })
    .from(stays);
  return row!.all ?? [];
}
