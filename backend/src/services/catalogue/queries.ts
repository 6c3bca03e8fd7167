import type { CityDate, DayCatalogue, RoomOnDay } from "@lhf/domain/catalogue";
import { MAX_DESIRES } from "@lhf/domain/desires";
import { matchRooms } from "@lhf/domain/matching";
import { AppError } from "../../errors";
import type { Snapshot } from "./snapshot";

const refuseDesires = (problem: string, message: string) =>
  new AppError(400, "invalid", message, { desires: problem });

export async function findRooms(
  snapshot: Snapshot,
  desires: string[],
  date: CityDate,
): Promise<DayCatalogue> {
  if (desires.length > MAX_DESIRES) {
    throw refuseDesires("too_many", `You can combine up to ${MAX_DESIRES} desires.`);
  }
  const unknown = desires.find((id) => !snapshot.desires.some((desire) => desire.id === id));
  if (unknown) throw refuseDesires("unknown", `"${unknown}" is not a desire. /desires lists them.`);

  const prices = await snapshot.pricesOn(date);
  const listings = matchRooms(snapshot.index, desires);
  return {
    date,
    demo: snapshot.demo,
    venues: [...new Set(listings.map(({ venue }) => venue))],
    rooms: listings.map(({ room }) => snapshot.withPrices(room, prices)),
  };
}

export async function findRoom(snapshot: Snapshot, id: string, date: CityDate): Promise<RoomOnDay> {
  const prices = await snapshot.pricesOn(date);
  const room = snapshot.rooms.get(id);
  if (!room) throw new AppError(404, "not_found", "There is no such room.");
  return {
    date,
    demo: snapshot.demo,
    venue: snapshot.venues.get(room.venueId)!,
    room: snapshot.withPrices(room, prices),
  };
}
