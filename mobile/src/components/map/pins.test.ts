import fc from "fast-check";
import { boundsOf, fitCamera, offsetOf, ZOOM } from "./camera";
import { canSplit, clearOf, PIN_SPACING, pinsAt, sitesOf } from "./pins";

const RUNS = { seed: 11, numRuns: 60 };

// On a coarse lattice, so that venues often share a coordinate or stand metres apart.
const spot = fc
  .tuple(fc.nat(12), fc.nat(12), fc.constantFrom(0.0002, 0.003, 0.02))
  .map(([north, east, step]) => ({ lat: 19.3 + north * step, lon: -99.25 + east * step }));
const results = fc
  .array(fc.tuple(spot, fc.integer({ min: 1, max: 4 })), { minLength: 1, maxLength: 60 })
  .map((venues) =>
    venues.flatMap(([point, rooms], at) => {
      const venue = { id: `venue-${at}`, ...point };
      return Array.from({ length: rooms }, (_, n) => ({ venue, room: { id: `${at}-${n}` } }));
    }),
  );
const zooms = fc.integer({ min: ZOOM.min * 2, max: ZOOM.max * 2 }).map((halves) => halves / 2);
const roomIds = (listings) => listings.map(({ room }) => room.id).sort();
const roomsOf = (pin) => pin.sites.flatMap((site) => site.listings);

test("at every zoom the pins hold each room once, and keep their distance", () => {
  fc.assert(
    fc.property(results, zooms, (listings, zoom) => {
      const pins = pinsAt(sitesOf(listings), zoom);
      expect(roomIds(pins.flatMap(roomsOf))).toEqual(roomIds(listings));
      const gaps = pins.flatMap((pin, at) =>
        pins
          .slice(at + 1)
          .map((other) => Math.hypot(...Object.values(offsetOf(other, { ...pin, zoom })))),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(PIN_SPACING - 1);
    }),
    RUNS,
  );
});

test("the order of the results does not change the clusters", () => {
  const groups = (listings, zoom) =>
    pinsAt(sitesOf(listings), zoom).map((pin) => roomIds(roomsOf(pin)));
  fc.assert(
    fc.property(results, zooms, (listings, zoom) => {
      expect(groups([...listings].reverse(), zoom)).toEqual(groups(listings, zoom));
    }),
    RUNS,
  );
});

test("at the closest zoom every pin opens a preview, so no room is out of reach", () => {
  fc.assert(
    fc.property(results, (listings) => {
      expect(pinsAt(sitesOf(listings), ZOOM.max).filter(canSplit)).toEqual([]);
    }),
    RUNS,
  );
});

test("a fitted camera shows every venue, on any screen", () => {
  const side = fc.integer({ min: 240, max: 2000 });
  fc.assert(
    fc.property(fc.array(spot, { minLength: 1 }), side, side, (points, width, height) => {
      const camera = fitCamera(boundsOf(points), { width, height }, 14);
      for (const { x, y } of points.map((point) => offsetOf(point, camera))) {
        expect(Math.abs(x)).toBeLessThan(width / 2 - 40);
        expect(Math.abs(y)).toBeLessThan(height / 2 - 40);
      }
    }),
    RUNS,
  );
});

test("a pin steps aside for the user's dot, and only then", () => {
  const user = { lat: 19.4, lon: -99.15 };
  const onTheUser = clearOf(user, { id: "a", ...user, sites: [] }, 12);
  expect(offsetOf(onTheUser, { ...user, zoom: 12 }).y).toBeCloseTo(-27);
  const apart = { id: "b", lat: 19.42, lon: -99.15, sites: [] };
  expect(clearOf(user, apart, 12)).toBe(apart);
});
