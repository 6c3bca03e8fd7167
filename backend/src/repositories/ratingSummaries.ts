/** Keeps each room's average, count and spread equal to its ratings. Call inside a transaction. */
import type { RatingSummary } from "@lhf/domain/catalogue";
import { STARS, summariseRatings } from "@lhf/domain/rating";
import { count, eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../db/database";
import { rooms } from "../db/schema/catalogue";
import { ratings } from "../db/schema/memberData";

const among = (column: PgColumn, ids?: string[]) => ids && sql`${column} = any(${sql.param(ids)})`;

/** Always in one order, so that two writers never wait for each other. */
const lockRooms = (tx: Database, roomIds?: string[]) =>
  tx
    .select({ id: rooms.id, spread: rooms.ratingSpread })
    .from(rooms)
    .where(among(rooms.id, roomIds))
    .orderBy(rooms.id)
    .for("no key update");

/** Follows one rating from `before` to `after` stars, at a cost that no number of others raises. */
export async function shiftRatingSummary(
  tx: Database,
  roomId: string,
  before: number | undefined,
  after: number | undefined,
): Promise<RatingSummary> {
  const [room] = await lockRooms(tx, [roomId]);
  const summary = summariseRatings(
    STARS.map(
      (stars, at) => (room?.spread[at] ?? 0) - Number(stars === before) + Number(stars === after),
    ),
  );
  if (before !== after) await tx.update(rooms).set(summary).where(eq(rooms.id, roomId));
  return summary;
}

/** Counts the ratings afresh, after writing or deleting many. Without `roomIds`, for every room. */
export async function recomputeRatingSummaries(tx: Database, roomIds?: string[]) {
  const locked = await lockRooms(tx, roomIds);
  const spreads = new Map(locked.map(({ id }) => [id, STARS.map(() => 0)]));
  const tallies = await tx
    .select({ roomId: ratings.roomId, stars: ratings.stars, count: count() })
    .from(ratings)
    .where(among(ratings.roomId, roomIds))
    .groupBy(ratings.roomId, ratings.stars);
  for (const tally of tallies) spreads.get(tally.roomId)?.splice(tally.stars - 1, 1, tally.count);

  const summaries = [...spreads].map(([id, spread]) => ({ id, ...summariseRatings(spread) }));
  await tx.execute(sql`
    update ${rooms}
    set rating_avg = "ratingAvg", rating_count = "ratingCount", rating_spread = "ratingSpread"
    from json_to_recordset(${JSON.stringify(summaries)}::text::json)
      as fresh(id text, "ratingAvg" float8, "ratingCount" int, "ratingSpread" int[])
    where ${rooms.id} = fresh.id`);
}
