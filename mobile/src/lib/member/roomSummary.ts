import type { Listing } from "@lhf/domain/matching";
import type { RoomSummary } from "@lhf/domain/member";

/** What a member's record keeps of its room. */
export function roomSummary({ room, venue }: Listing): RoomSummary {
  const { phoneForVenue, ...place } = venue;
  const { id, name, active, coverHash, photos } = room;
  return { id, name, active, coverHash, photo: photos[0], venue: place };
}
