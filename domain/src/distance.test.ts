import { expect, test } from "vitest";
import { formatDistance, haversineKm } from "./distance";

test("a distance is rounded before its format is chosen", () => {
  expect([0.03, 5, 9.94, 9.96, 12.5].map(formatDistance)).toEqual([
    "<0.1\u00a0km",
    "5.0\u00a0km",
    "9.9\u00a0km",
    "10\u00a0km",
    "13\u00a0km",
  ]);
});

test("a degree is 111 km along a meridian, and less along the city's parallel", () => {
  const from = { lat: 19, lon: -99 };
  expect(haversineKm(from, { lat: 20, lon: -99 })).toBeCloseTo(111.2, 1);
  expect(haversineKm(from, { lat: 19, lon: -98 })).toBeCloseTo(105.1, 1);
});
