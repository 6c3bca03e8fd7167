import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { addDays, cityClock, cityDate, cityInstant, isCityDate, weekdayOf } from "./cityTime";

afterEach(() => void vi.unstubAllEnvs());

test.each(["UTC", "Asia/Tokyo", "America/New_York", "America/Mexico_City"])(
  "city time is the same on a device in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    const summerNight = Date.parse("2027-07-01T05:30Z");
    expect([cityDate(summerNight), cityClock(summerNight)]).toEqual(["2027-06-30", "23:30"]);
    expect(cityClock(Date.parse("2027-03-14T08:30Z"))).toBe("02:30");
    expect(cityInstant("2027-03-14", "02:30")).toBe(Date.parse("2027-03-14T08:30Z"));
    expect(weekdayOf("2027-03-21")).toBe(0);
  },
);

test("only real calendar days are dates", () => {
  expect(["2028-02-29", "2027-12-31"].map(isCityDate)).toEqual([true, true]);
  expect(["2027-02-29", "2027-13-01", "2027-1-5", "", "today"].filter(isCityDate)).toEqual([]);
});

test("a day later on the calendar is 24 hours later, all year", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 2e12 }), (now) => {
      expect(addDays(cityDate(now), 1)).toBe(cityDate(now + 86_400_000));
    }),
    { seed: 1 },
  );
});
