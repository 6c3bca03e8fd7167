import { TypedFastBitSet } from "typedfastbitset/lib/TypedFastBitSet.js";
import { ZONES, type DayCatalogue, type Room, type Venue } from "./catalogue";
import { isZone } from "./desires";

export type Listing = { room: Room; venue: Venue };

/** Some of an index's listings, by position. Those that an index holds must not be changed. */
export type RoomSet = TypedFastBitSet;

/** A day's active rooms as sets, so that matching works on 32 rooms at a time. */
export type RoomIndex = {
  listings: Listing[];
  all: RoomSet;
  /** For each zone, and each mood and attraction in use, the listings that have it. */
  holders: Map<string, RoomSet>;
};

export function setOf(positions: readonly number[]): RoomSet {
  const set = new TypedFastBitSet(positions);
  set.trim();
  return set;
}

export function indexRooms(day: Pick<DayCatalogue, "venues" | "rooms">): RoomIndex {
  const venues = new Map(day.venues.map((venue) => [venue.id, venue]));
  const listings = day.rooms
    .filter((room) => room.active && venues.has(room.venueId))
    .map((room) => ({ room, venue: venues.get(room.venueId)! }));

  const holders = new Map<string, RoomSet>(ZONES.map((zone) => [zone, setOf([])]));
  listings.forEach(({ room, venue }, position) => {
    for (const desire of room.moods.concat(room.attractions, venue.zone)) {
      if (!holders.has(desire)) holders.set(desire, setOf([]));
      holders.get(desire)!.add(position);
    }
  });
  return { listings, all: setOf(listings.map((_, position) => position)), holders };
}

/** Moods and attractions match with AND. The set is new, and the caller's to change. */
export function withAllFeatures(index: RoomIndex, desires: readonly string[]): RoomSet {
  const matches = index.all.clone();
  for (const desire of desires) {
    if (!isZone(desire)) matches.intersection(index.holders.get(desire) ?? setOf([]));
  }
  return matches;
}

/** Zones match with OR. No zone means any. */
export function inChosenZones(index: RoomIndex, desires: readonly string[]): RoomSet {
  const zones = desires.filter(isZone).map((zone) => index.holders.get(zone)!);
  return zones.length > 0 ? zones.reduce((some, zone) => some.new_union(zone)) : index.all;
}

/** The listings that match the desires, in catalogue order. */
export const matchRooms = (index: RoomIndex, desires: readonly string[]): Listing[] =>
  withAllFeatures(index, desires)
    .intersection(inChosenZones(index, desires))
    .array()
    .map((position) => index.listings[position]!);
