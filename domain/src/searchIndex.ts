import { ZONES, type DayCatalogue } from "./catalogue";
import { haversineKm, type Point } from "./distance";
import { indexRooms, type RoomIndex } from "./matching";
import { headlinePrice } from "./price";

/** Every venue's distance from one origin, and the venues' positions from nearest to farthest. */
export type Surroundings = { km: Float64Array; nearestFirst: number[] };

/** A day's rooms with their orders worked out once, so that no search has to sort rooms. */
export type SearchIndex = RoomIndex & {
  /** Each listing's headline price; `Infinity` without one. */
  cents: Float64Array;
  byPrice: number[];
  byRating: number[];
  /** Each venue's listings, cheapest first. */
  byVenue: number[][];
  /** Each venue's zone, as a position in `ZONES`. */
  zoneOf: Uint8Array;
  /** Every mood and attraction, and each listing's own as positions among them. */
  features: string[];
  featuresOf: number[][];
  around(origin: Point): Surroundings;
};

// Subtraction would give NaN for two unpriced rooms.
const ascending = <Value extends number | string>(a: Value, b: Value) =>
  a < b ? -1 : a > b ? 1 : 0;

export function buildSearchIndex(day: Pick<DayCatalogue, "venues" | "rooms">): SearchIndex {
  const index = indexRooms({ ...day, rooms: [...day.rooms].sort((a, b) => ascending(a.id, b.id)) });
  const rooms = index.listings.map(({ room }) => room);
  const cents = Float64Array.from(rooms, (room) => headlinePrice(room)?.amountCents ?? Infinity);

  // Positions follow the ids, so they settle every tie.
  const sorted = (compare: (a: number, b: number) => number) =>
    rooms.map((_, position) => position).sort((a, b) => compare(a, b) || a - b);
  const byPrice = sorted((a, b) => ascending(cents[a]!, cents[b]!));
  const byRating = sorted(
    (a, b) =>
      rooms[b]!.ratingAvg - rooms[a]!.ratingAvg || rooms[b]!.ratingCount - rooms[a]!.ratingCount,
  );
  const byVenue = index.venues.map((): number[] => []);
  for (const position of byPrice) byVenue[index.venueOf[position]!]!.push(position);

  const zoneOf = Uint8Array.from(index.venues, (venue) => ZONES.indexOf(venue.zone));
  const features = [...index.holders.keys()];
  const featuresOf = rooms.map((): number[] => []);
  features.forEach((feature, at) => {
    for (const position of index.holders.get(feature)!) featuresOf[position]!.push(at);
  });

  let last: (Point & Surroundings) | undefined;
  function around({ lat, lon }: Point): Surroundings {
    if (last?.lat === lat && last.lon === lon) return last;
    const km = Float64Array.from(index.venues, (venue) => haversineKm({ lat, lon }, venue));
    const nearestFirst = index.venues
      .map((_, position) => position)
      .filter((position) => byVenue[position]!.length > 0)
      .sort((a, b) => km[a]! - km[b]! || ascending(index.venues[a]!.id, index.venues[b]!.id));
    last = { lat, lon, km, nearestFirst };
    return last;
  }

  return { ...index, cents, byPrice, byRating, byVenue, zoneOf, features, featuresOf, around };
}
