/** Turns a member's stored records into answers, with their rooms from the catalogue in memory. */
import type { RoomSummary } from "@lhf/domain/member";
import type { Deleted } from "@lhf/domain/memberApi";
import type { Context } from "../../context";
import { isMarker, type Marker } from "../../repositories/memberRecords";
import { Refusal } from "../refusals";

type RoomRow = { id: string; roomId: string; updatedAt: Date };

const unknownRoom = () => new Refusal("room_not_found", { fields: { roomId: "unknown" } });

/** Catches up first if a room is missing, since another process may have just added it. */
async function catalogueWith({ catalogue }: Context, records: { roomId: string }[]) {
  if (records.some(({ roomId }) => !catalogue.current.rooms.has(roomId))) await catalogue.refresh();
  return catalogue.current;
}

export async function requireRoom(context: Context, roomId: string) {
  if (!(await catalogueWith(context, [{ roomId }])).rooms.has(roomId)) throw unknownRoom();
}

/** `details` gives the fields that are particular to this kind of record. */
export async function listAnswer<Row extends RoomRow, Details>(
  context: Context,
  rows: Row[],
  details: (row: Row) => Details,
) {
  const { rooms, venues } = await catalogueWith(context, rows);

  function summaryOf(roomId: string): RoomSummary {
    const room = rooms.get(roomId);
    if (!room) throw unknownRoom();
    const { phoneForVenue, ...venue } = venues.get(room.venueId)!;
    const { id, name, active, coverHash, photos } = room;
    return { id, name, active, coverHash, photo: photos[0], venue };
  }

  return rows.map((row) => ({
    id: row.id,
    roomId: row.roomId,
    ...details(row),
    updatedAt: row.updatedAt.toISOString(),
    room: summaryOf(row.roomId),
  }));
}

export async function winnerAnswer<Row extends RoomRow, Details>(
  context: Context,
  winner: Row | Marker,
  details: (row: Row) => Details,
) {
  if (isMarker(winner)) {
    return { deleted: true, updatedAt: winner.updatedAt.toISOString() } satisfies Deleted;
  }
  return (await listAnswer(context, [winner], details))[0]!;
}
