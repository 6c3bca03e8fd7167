import type { DayCatalogue, Room, Venue } from "./catalogue";
import { isZone } from "./desires";

export type Listing = { room: Room; venue: Venue };

/** A day's active rooms, laid out so that a search is a pass over typed arrays. */
export type RoomIndex = {
  listings: Listing[];
  venues: Venue[];
  /** The position in `venues` of each listing's venue. */
  venueOf: Uint32Array;
  /** For each mood and attraction, the positions of the listings that have it. */
  holders: Map<string, number[]>;
};

export function indexRooms(day: Pick<DayCatalogue, "venues" | "rooms">): RoomIndex {
  const { venues } = day;
  const venuePositions = new Map(venues.map((venue, position) => [venue.id, position]));
  const listings: Listing[] = [];
  const venueOf: number[] = [];
  const holders = new Map<string, number[]>();
  for (const room of day.rooms) {
    const venuePosition = venuePositions.get(room.venueId);
    if (!room.active || venuePosition === undefined) continue;
    for (const desire of new Set([...room.moods, ...room.attractions])) {
      const positions = holders.get(desire);
      if (positions) positions.push(listings.length);
      else holders.set(desire, [listings.length]);
    }
    listings.push({ room, venue: venues[venuePosition]! });
    venueOf.push(venuePosition);
  }
  return { listings, venues, venueOf: Uint32Array.from(venueOf), holders };
}

/** Moods and attractions match with AND: 1 for each listing that has all the chosen ones. */
export function hasAllFeatures(index: RoomIndex, desires: readonly string[]): Uint8Array {
  let matches = new Uint8Array(index.listings.length).fill(1);
  for (const desire of desires) {
    if (isZone(desire)) continue;
    const narrowed = new Uint8Array(matches.length);
    for (const position of index.holders.get(desire) ?? []) narrowed[position] = matches[position]!;
    matches = narrowed;
  }
  return matches;
}

/** Zones match with OR: whether each venue is in a chosen one. No zone means any. */
export function isInChosenZone(index: RoomIndex, desires: readonly string[]): boolean[] {
  const zones = desires.filter(isZone);
  return index.venues.map((venue) => zones.length === 0 || zones.includes(venue.zone));
}

/** The listings that match the desires, in catalogue order. */
export function matchRooms(index: RoomIndex, desires: readonly string[]): Listing[] {
  const hasFeatures = hasAllFeatures(index, desires);
  const inZone = isInChosenZone(index, desires);
  return index.listings.filter((_, at) => hasFeatures[at] && inZone[index.venueOf[at]!]);
}
