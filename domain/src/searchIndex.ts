import type { DayCatalogue, Venue } from "./catalogue";
import { minuteOfWeek } from "./cityTime";
import { haversineKm, type Point } from "./distance";
import { isOpenAt } from "./hours";
import { indexRooms, type Listing, type RoomIndex, setOf, type RoomSet } from "./matching";
import { headlinePrice } from "./price";
import { rankingOf, type Ranking } from "./ranking";

export type Surroundings = {
  /** The listings from nearest to farthest: a venue's together, cheapest first. */
  byDistance: number[];
  /** The distance of each of those. */
  km: number[];
  ranking: Ranking;
  within(limitKm: number): RoomSet;
};

/**
 * A day's rooms with the orders and sets that searches share. Each is worked out when first asked
 * for and then kept, so that no search sorts rooms and a start pays only for what it shows.
 */
export type SearchIndex = RoomIndex & {
  byPrice(): Ranking;
  byRating(): Ranking;
  around(origin: Point): Surroundings;
  openAt(now: number): RoomSet;
  pricedUpTo(cents: number): RoomSet;
};

// Subtraction would give NaN for two unpriced rooms.
const ascending = <Value extends number | string>(a: Value, b: Value) =>
  a < b ? -1 : a > b ? 1 : 0;

/** Does the work again only when the input differs from the last one. */
function keepingLatest<Output, Input = void>(
  work: (input: Input) => Output,
  isSame: (one: Input, other: Input) => boolean = Object.is,
) {
  let latest: { input: Input; output: Output } | undefined;
  return (input: Input) => {
    if (!latest || !isSame(latest.input, input)) latest = { input, output: work(input) };
    return latest.output;
  };
}

function positionsByVenue(listings: Listing[]) {
  const groups = new Map<Venue, number[]>();
  listings.forEach(({ venue }, position) => {
    if (!groups.get(venue)?.push(position)) groups.set(venue, [position]);
  });
  return Array.from(groups, ([venue, positions]) => ({ venue, positions }));
}

export function buildSearchIndex(day: Pick<DayCatalogue, "venues" | "rooms">): SearchIndex {
  // Positions follow the ids, so they settle every tie.
  const index = indexRooms({ ...day, rooms: [...day.rooms].sort((a, b) => ascending(a.id, b.id)) });
  const { listings, all } = index;

  const cents = listings.map(({ room }) => headlinePrice(room)?.amountCents ?? Infinity);
  const cheaperFirst = (a: number, b: number) => ascending(cents[a]!, cents[b]!) || a - b;
  const venues = positionsByVenue(listings);
  for (const { positions } of venues) positions.sort(cheaperFirst);

  function byRating() {
    const average = listings.map(({ room }) => room.ratingAvg);
    const count = listings.map(({ room }) => room.ratingCount);
    return all.array().sort((a, b) => average[b]! - average[a]! || count[b]! - count[a]! || a - b);
  }

  function around(origin: Point): Surroundings {
    const nearestFirst = venues
      .map(({ venue, positions }) => ({ id: venue.id, positions, km: haversineKm(origin, venue) }))
      .sort((a, b) => a.km - b.km || ascending(a.id, b.id));
    const byDistance: number[] = [];
    const km: number[] = [];
    for (const venue of nearestFirst) {
      for (const position of venue.positions) {
        byDistance.push(position);
        km.push(venue.km);
      }
    }
    const circles = new Map<number, RoomSet>();
    function within(limitKm: number) {
      const near = circles.get(limitKm) ?? setOf(byDistance.filter((_, at) => km[at]! <= limitKm));
      circles.set(limitKm, near);
      return near;
    }
    return { byDistance, km, ranking: rankingOf(listings, byDistance), within };
  }

  const openAt = (now: number) =>
    setOf(
      venues.flatMap(({ venue, positions }) => (isOpenAt(venue.openHours, now) ? positions : [])),
    );
  const pricedUpTo = (top: number) => setOf(all.array().filter((at) => cents[at]! <= top));

  return {
    ...index,
    byPrice: keepingLatest(() => rankingOf(listings, all.array().sort(cheaperFirst))),
    byRating: keepingLatest(() => rankingOf(listings, byRating())),
    around: keepingLatest(around, (a, b) => a.lat === b.lat && a.lon === b.lon),
    openAt: keepingLatest(openAt, (a, b) => minuteOfWeek(a) === minuteOfWeek(b)),
    pricedUpTo: keepingLatest(pricedUpTo),
  };
}
