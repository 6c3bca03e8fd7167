import fc from "fast-check";
import { expect, test } from "vitest";
import { ZONES } from "./catalogue";
import { HOUR_MS } from "./cityTime";
import { isZone } from "./desires";
import { haversineKm } from "./distance";
import { isOpenAt } from "./hours";
import { indexRooms, matchRooms } from "./matching";
import { search } from "./search";
import { buildSearchIndex } from "./searchIndex";
import { waysOut } from "./waysOut";

const MOODS = ["romantic", "fun"];
const ATTRACTIONS = ["jacuzzi", "pool"];
const DESIRES = [...MOODS, ...ATTRACTIONS, ...ZONES];
const ALWAYS = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: "", close: "", is24h: true }));
const RUNS = { seed: 4, numRuns: 400 };

const point = fc.record({
  lat: fc.nat(12).map((step) => 19 + step / 20),
  lon: fc.constantFrom(-99.1, -99.13),
});
const venue = fc.record({
  point,
  zone: fc.constantFrom(...ZONES),
  openHours: fc.constantFrom(ALWAYS, []),
});
const room = fc.record({
  venue: fc.nat(5),
  moods: fc.subarray(MOODS),
  attractions: fc.subarray(ATTRACTIONS),
  cents: fc.constantFrom(undefined, 300, 500, 900),
  rating: fc.constantFrom([0, 0], [1, 1], [4.5, 2], [4.5, 9]),
  active: fc.constantFrom(true, true, true, false),
});
const days = fc
  .tuple(
    fc.array(venue, { minLength: 6, maxLength: 6 }),
    fc.array(room, { maxLength: 40, size: "max" }),
  )
  .map(([venues, rooms]) => ({
    venues: venues.map(({ point, ...rest }, at) => ({ id: `v${at}`, ...point, ...rest })),
    rooms: rooms.map(({ venue, cents, rating, ...rest }, at) => ({
      ...rest,
      id: `r${99 - at}`,
      venueId: `v${venue}`,
      stayOptions: [{ hours: 4 }],
      prices: cents ? [{ stayHours: 4, amountCents: cents }] : [],
      ratingAvg: rating[0],
      ratingCount: rating[1],
    })),
  }));
const queries = fc.record({
  desires: fc.shuffledSubarray(DESIRES, { maxLength: 3 }),
  origin: fc.option(point),
  limitKm: fc.option(fc.integer({ min: 1, max: 50 })),
  order: fc.constantFrom("distance", "nearestOpen", "price", "rating"),
  openNow: fc.boolean(),
  maxPriceCents: fc.constantFrom(null, null, 500),
  now: fc.constant(1.8e12),
});

/** The rules as they are written, with no index. */
function naive(day, { desires, origin, limitKm, order, openNow, maxPriceCents, now }) {
  const zones = desires.filter(isZone);
  const keyed = day.rooms.flatMap((room) => {
    const venue = day.venues.find(({ id }) => id === room.venueId);
    const km = origin ? haversineKm(origin, venue) : 0;
    const cents = room.prices[0]?.amountCents ?? Infinity;
    const isOpen = isOpenAt(venue.openHours, now);
    const matches =
      room.active &&
      (zones.length === 0 || zones.includes(venue.zone)) &&
      desires.every((id) => isZone(id) || [...room.moods, ...room.attractions].includes(id)) &&
      km <= (limitKm ?? Infinity) &&
      cents <= (maxPriceCents ?? Infinity) &&
      (isOpen || !openNow);
    const keys = {
      price: [cents],
      rating: [-room.ratingAvg, -room.ratingCount],
      distance: [km, venue.id, cents],
      nearestOpen: [!isOpen, km, venue.id, cents],
    };
    return matches ? [[...keys[origin || order === "price" ? order : "rating"], room.id]] : [];
  });
  const compare = (a, b) =>
    a.map((key, at) => (key < b[at] ? -1 : key > b[at] ? 1 : 0)).find(Boolean) ?? 0;
  return keyed.sort(compare).map((keys) => keys.at(-1));
}

const ids = (listings) => listings.map(({ room }) => room.id);
const holds = (check) =>
  fc.assert(
    fc.property(days, queries, (day, query) => void check(day, query, buildSearchIndex(day))),
    RUNS,
  );

test("search finds the rooms of the naive rules, in their order", () =>
  holds((day, query, index) =>
    expect(ids(search(index, query).listings)).toEqual(naive(day, query)),
  ));

test("the server's matching finds the same rooms as the app's search", () =>
  holds((day, { desires, now }) =>
    expect(ids(matchRooms(indexRooms(day), desires)).sort()).toEqual(
      naive(day, { desires, now }).sort(),
    ),
  ));

test("a chip counts the rooms found with it added, and a further zone counts what it adds", () =>
  holds((day, query, index) => {
    const { counts, listings } = search(index, query);
    for (const id of DESIRES.filter((desire) => !query.desires.includes(desire))) {
      const already = isZone(id) && query.desires.some(isZone) ? listings.length : 0;
      expect(already + (counts.get(id) ?? 0)).toBe(
        naive(day, { ...query, desires: [...query.desires, id] }).length,
      );
    }
  }));

test("the rooms beyond the limit are those that lifting it adds", () =>
  holds((day, query, index) => {
    const { beyondLimit, listings } = search(index, query);
    expect(listings.length + beyondLimit.count).toBe(
      naive(day, { ...query, limitKm: null }).length,
    );
  }));

test("there is always a way out, each yields exactly its count, and a wider limit is the smallest", () =>
  holds((day, query, index) => {
    if (naive(day, query).length > 0) return;
    const ways = waysOut(index, query);
    expect(ways.length > 0).toBe(day.rooms.some(({ active }) => active));
    for (const { kind, change, count } of ways) {
      expect(count).toBeGreaterThan(0);
      expect(naive(day, { ...query, ...change })).toHaveLength(count);
      if (kind === "widen")
        expect(naive(day, { ...query, limitKm: change.limitKm - 1 })).toEqual([]);
    }
  }));

test("an index still follows the rules after answering other searches", () =>
  fc.assert(
    fc.property(days, fc.array(queries, { minLength: 3, maxLength: 6 }), (day, series) => {
      // Past 32 rooms a set takes several words, and these hours change within the series.
      const rooms = [0, 1, 2].flatMap((copy) =>
        day.rooms.map((one) => ({ ...one, id: one.id + copy })),
      );
      const nights = ALWAYS.map(({ day }) => ({
        day,
        open: "18:00",
        close: "06:00",
        is24h: false,
      }));
      const venues = day.venues.map((one, at) => (at % 2 ? one : { ...one, openHours: nights }));
      const index = buildSearchIndex({ rooms, venues });
      series.forEach((asked, at) => {
        const query = { ...asked, now: asked.now + at * 7 * HOUR_MS };
        expect(ids(search(index, query).listings)).toEqual(naive({ rooms, venues }, query));
      });
    }),
    { ...RUNS, numRuns: 60 },
  ));
