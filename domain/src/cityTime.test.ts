import fc from "fast-check";
import { expect, test } from "vitest";
import { cityClock, cityDate, cityInstant, MINUTE_MS } from "./cityTime";

test("20:00 in the city is 02:00 UTC on the next day", () => {
  expect(cityInstant("2027-01-09", "20:00")).toBe(Date.parse("2027-01-10T02:00:00Z"));
});

test("every minute comes back from its date and clock", () => {
  fc.assert(
    fc.property(fc.integer({ min: 29_000_000, max: 35_000_000 }), (minute) => {
      const instant = minute * MINUTE_MS;
      expect(cityInstant(cityDate(instant), cityClock(instant))).toBe(instant);
    }),
    { seed: 46 },
  );
});
