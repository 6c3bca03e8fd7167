import fc from "fast-check";
import { expect, test } from "vitest";
import { formatPesos, headlinePrice, pesosToCents } from "./price";

test("pesos show decimals only when they have them", () => {
  expect([125000, 125050].map(formatPesos)).toEqual(["$1,250", "$1,250.50"]);
  expect(pesosToCents("1024.10")).toBe(102410);
});

test("a longer stay's price never stands in for the shortest", () => {
  const stayOptions = [12, 4].map((hours) => ({ hours, label: "" }));
  const [long, short] = [12, 4].map((stayHours) => ({ stayHours, amountCents: 50000 }));
  expect(headlinePrice({ stayOptions, prices: [long, short] })).toBe(short);
  expect(headlinePrice({ stayOptions, prices: [long] })).toBeUndefined();
});

test("every amount reads back to the cent", () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), (cents) => {
      expect(pesosToCents(formatPesos(cents).replace(/[$,]/g, ""))).toBe(cents);
    }),
    { seed: 3 },
  );
});
