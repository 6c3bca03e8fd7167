import type { CityDate, Desire, RatingSummary, Room, Venue } from "@lhf/domain/catalogue";
import { DESIRE_KINDS } from "@lhf/domain/catalogue";
import { photoUrl } from "@lhf/domain/photos";
import { eq, getTableColumns, gte, inArray, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { desires, installation, photos, prices, rooms, venues } from "../db/schema/catalogue";

/** A room as the API sends it, less a day's prices. */
export type UnpricedRoom = Omit<Room, "prices">;

const ratingColumns = {
  ratingAvg: rooms.ratingAvg,
  ratingCount: rooms.ratingCount,
  ratingSpread: rooms.ratingSpread,
};

/** `catalogueVersion` is 0 until the catalogue is first written to. */
export async function readInstallation(db: Database) {
  const [row] = await db
    .select({
      demo: installation.demo,
      catalogueVersion: installation.catalogueVersion,
      /** Every transaction before this one has ended. */
      oldestOpenTransaction: sql`pg_snapshot_xmin(pg_current_snapshot())::text`.mapWith(Number),
    })
    .from(installation);
  return row!;
}

export async function readDesires(db: Database): Promise<Desire[]> {
  const { version, ...columns } = getTableColumns(desires);
  const rows = await db.select(columns).from(desires).orderBy(desires.order, desires.id);
  return DESIRE_KINDS.flatMap((kind) => rows.filter((desire) => desire.kind === kind));
}

const venueOfRow = ({ version, phoneForVenue, ...venue }: typeof venues.$inferSelect): Venue =>
  phoneForVenue === null ? venue : { ...venue, phoneForVenue };

export const readVenues = async (db: Database, only?: string[]) =>
  (
    await db
      .select()
      .from(venues)
      .where(only && inArray(venues.id, only))
      .orderBy(sql`${venues.id} collate "C"`)
  ).map(venueOfRow);

const roomColumns = {
  id: rooms.id,
  venueId: rooms.venueId,
  name: rooms.name,
  photos: rooms.photoIds,
  coverHash: photos.thumbHash,
  attractions: rooms.attractions,
  moods: rooms.moods,
  stayOptions: rooms.stayOptions,
  active: rooms.active,
  ...ratingColumns,
};

/** As one JSON value, like a day's prices. */
export async function readRooms(db: Database, only?: string[]): Promise<UnpricedRoom[]> {
  const fields = Object.entries(roomColumns).map(([name, column]) => sql`${name}::text, ${column}`);
  const room = sql`json_build_object(${sql.join(fields, sql`, `)})`;
  const [row] = await db
    .select({ all: sql<UnpricedRoom[] | null>`json_agg(${room} order by ${rooms.id} collate "C")` })
    .from(rooms)
    .leftJoin(photos, eq(photos.id, sql`${rooms.photoIds}[1]`))
    .where(only && inArray(rooms.id, only));
  return (row!.all ?? []).map((stored) => ({
    ...stored,
    photos: stored.photos.map((id) => photoUrl(id)),
    coverHash: stored.coverHash ?? undefined,
  }));
}

export const readRatingsSince = (
  db: Database,
  transaction: number,
): Promise<(RatingSummary & { id: string })[]> =>
  db
    .select({ id: rooms.id, ...ratingColumns })
    .from(rooms)
    .where(gte(rooms.ratedIn, transaction));

export type PriceOfDay = [roomId: string, stayHours: number, amountCents: number];

/** As one JSON value, which both drivers read far quicker than thousands of rows. */
export async function readPricesOn(db: Database, date: CityDate): Promise<PriceOfDay[]> {
  const price = sql`json_build_array(${prices.roomId}, ${prices.stayHours}, ${prices.amountCents})`;
  const [row] = await db
    .select({ all: sql<PriceOfDay[] | null>`json_agg(${price})` })
    .from(prices)
    .where(eq(prices.date, date));
  return row!.all ?? [];
}

export const readPricesOfRooms = (db: Database, roomIds: string[]) =>
  db.select().from(prices).where(inArray(prices.roomId, roomIds));
