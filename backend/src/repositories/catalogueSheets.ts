/** What import and export read and delete, a batch of rooms at a time. */
import type { CityDate } from "@lhf/domain/catalogue";
import { and, between, count, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { photos, prices, rooms } from "../db/schema/catalogue";
import type { PhotoRecord, RoomRecord } from "./catalogueWrites";

export type Stay = { roomId: string; stayHours: number };

export const readPhotoRecords = (db: Database): Promise<PhotoRecord[]> => db.select().from(photos);

export function readRoomRecords(db: Database): Promise<RoomRecord[]> {
  const { id, venueId, name, photoIds, attractions, moods, stayOptions, active } = rooms;
  return db
    .select({ id, venueId, name, photoIds, attractions, moods, stayOptions, active })
    .from(rooms)
    .orderBy(sql`${rooms.id} collate "C"`);
}

const STAY = { roomId: prices.roomId, stayHours: prices.stayHours };

const textArray = (items: string[]) =>
  sql`array(select json_array_elements_text(${JSON.stringify(items)}::text::json))`;

// The first condition is the one that the primary key answers.
const isOneOf = (stays: readonly Stay[]) =>
  and(
    sql`${prices.roomId} = any(${textArray([...new Set(stays.map((stay) => stay.roomId))])})`,
    sql`(${prices.roomId}, ${prices.stayHours}) in (
      select "roomId", "stayHours" from json_to_recordset(${JSON.stringify(stays, Object.keys(STAY))}::text::json)
        as stay("roomId" text, "stayHours" integer))`,
  );

/** Each stay's amounts in cents by day, in no order. Stays without prices are left out. */
export async function readPriceSeries(
  db: Database,
  stays: readonly Stay[],
  span?: { from: CityDate; until: CityDate },
) {
  if (stays.length === 0) return [];
  const day = sql`json_build_array(${prices.date}, ${prices.amountCents})`;
  return db
    .select({ ...STAY, days: sql<[CityDate, number][]>`json_agg(${day})` })
    .from(prices)
    .where(and(isOneOf(stays), span && between(prices.date, span.from, span.until)))
    .groupBy(prices.roomId, prices.stayHours);
}

export async function countStayPrices(db: Database, stays: readonly Stay[]) {
  if (stays.length === 0) return [];
  return db
    .select({ ...STAY, count: count() })
    .from(prices)
    .where(isOneOf(stays))
    .groupBy(prices.roomId, prices.stayHours);
}

export async function deleteStayPrices(db: Database, stays: readonly Stay[]) {
  if (stays.length > 0) await db.delete(prices).where(isOneOf(stays));
}
