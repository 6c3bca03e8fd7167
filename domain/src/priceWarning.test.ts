import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "./cityTime";
import { firstUnpricedDay, PRICE_WARNING_DAYS } from "./priceWarning";

const MONDAY = "2027-03-15";
const unpricedDay = firstUnpricedDay(MONDAY);
const pricedFor = (days) => 2 ** days - 1;

test("the day after the last priced one sets the warning", () => {
  fc.assert(
    fc.property(fc.nat(25), (days) => {
      expect(unpricedDay(pricedFor(days), [])).toBe(
        days > PRICE_WARNING_DAYS ? undefined : addDays(MONDAY, days),
      );
    }),
    { seed: 14 },
  );
});

test("a later holiday price does not hide a gap", () => {
  expect(unpricedDay(pricedFor(3) | (1 << PRICE_WARNING_DAYS), [])).toBe("2027-03-18");
});

test("a day on which the venue is closed needs no price", () => {
  const weekendsOnly = [{ day: 6 }, { day: 0 }];
  expect(unpricedDay(0, weekendsOnly)).toBe("2027-03-20");
  expect(unpricedDay(0b11000001100000, weekendsOnly)).toBeUndefined();
});
