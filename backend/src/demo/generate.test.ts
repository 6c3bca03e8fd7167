import { brotliCompressSync, constants } from "node:zlib";
import { isCatalogueId } from "@lhf/domain/catalogueRules";
import { STANDARD_DESIRES } from "@lhf/domain/desires";
import { isValidWindow } from "@lhf/domain/hours";
import { indexRooms, matchRooms } from "@lhf/domain/matching";
import { positionProblem } from "@lhf/domain/metroArea";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { demoDay, demoPrices, generateDemo } from "./generate";

const TUESDAY = "2027-01-05";
const SATURDAY = "2027-01-09";
const demo = generateDemo();
const day = demoDay(demo, TUESDAY);

describe("the demo generator", { timeout: 60_000 }, () => {
  it("gives the same catalogue for the same seed, and another for another", () => {
    expect(generateDemo()).toEqual(demo);
    expect(generateDemo({ seed: 2 }).venues).not.toEqual(demo.venues);
  });

  it("makes exactly the rooms asked for, with valid and distinct ids, inside the city", () => {
    const sizes = fc.integer({ min: 1, max: 700 });
    fc.assert(
      fc.property(fc.integer(), sizes, (seed, size) => {
        const { venues, rooms } = generateDemo({ seed, rooms: size });
        expect(new Set(rooms.map((room) => room.id)).size).toBe(size);
        expect(new Set(rooms.map((room) => room.venueId)).size).toBe(venues.length);
        expect(rooms.filter((room) => !isCatalogueId(room.id))).toEqual([]);
        expect(venues.filter(positionProblem)).toEqual([]);
        expect(venues.flatMap((venue) => venue.openHours).every(isValidWindow)).toBe(true);
      }),
      { seed: 3, numRuns: 15, examples: [[1, 6000]] },
    );
  });

  it.each(STANDARD_DESIRES.map((desire) => desire.id))("has plenty of rooms for %s", (id) => {
    expect(matchRooms(indexRooms(day), [id]).length).toBeGreaterThanOrEqual(30);
  });

  it("includes the awkward cases", () => {
    const hours = demo.venues.map((venue) => venue.openHours);
    expect(hours.some((week) => week.length < 7)).toBe(true);
    expect(hours.flat().some(({ open, close }) => close < open)).toBe(true);
    expect(demo.rooms.some((room) => !room.active)).toBe(true);
    expect(day.rooms.some((room) => room.prices.length === 0)).toBe(true);
    expect(day.rooms.some((room) => room.photos.length === 0)).toBe(true);
    expect(day.rooms.some((room) => room.ratingCount === 0)).toBe(true);
  });

  it("charges more at weekends and for longer stays", () => {
    for (const room of demo.rooms) {
      const [weekday, ...longer] = demoPrices(room, TUESDAY);
      const [weekend] = demoPrices(room, SATURDAY);
      if (!weekday || !weekend) continue;
      expect(weekday.amountCents).toBeGreaterThanOrEqual(300_00);
      for (const dearer of [weekend, ...longer]) {
        expect(dearer.amountCents).toBeGreaterThan(weekday.amountCents);
      }
    }
  });

  it("shows each room's own attractions in its two or three pictures", () => {
    for (const { attractions, pictures } of demo.rooms.filter((room) => room.pictures.length)) {
      const garage = pictures.some(({ view }) => view === "garage") ? ["private-garage"] : [];
      expect([...pictures[0].fixtures, ...garage].sort()).toEqual(attractions);
      expect([2, 3]).toContain(pictures.length);
    }
  });

  it("keeps a day within 60 kB on the wire", () => {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };
    expect(brotliCompressSync(JSON.stringify(day), { params }).length).toBeLessThan(60_000);
  });
});
