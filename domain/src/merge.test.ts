import fc from "fast-check";
import { expect, test } from "vitest";
import { clampStamp, nextStamp, supersedes } from "./merge";

const edit = (updatedAt) => ({ updatedAt, deleted: false });
const removal = (updatedAt) => ({ updatedAt, deleted: true });

test("the latest write wins, and a delete wins a tie", () => {
  expect(supersedes(edit(1), undefined)).toBe(true);
  expect(supersedes(edit(1), removal(2))).toBe(false);
  expect(supersedes(edit(3), removal(2))).toBe(true);
  expect(supersedes(edit(2), removal(2))).toBe(false);
  expect(supersedes(removal(2), edit(2))).toBe(true);
});

test("the outcome does not depend on the order of arrival", () => {
  const version = fc.record({ updatedAt: fc.nat(5), deleted: fc.boolean() });
  const twoOrders = fc
    .array(version, { minLength: 1 })
    .chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
    );
  const outcome = (all) => all.reduce((kept, next) => (supersedes(next, kept) ? next : kept));
  fc.assert(
    fc.property(twoOrders, ([one, other]) => {
      expect(outcome(one)).toEqual(outcome(other));
    }),
    { seed: 43 },
  );
});

test("only future stamps are clamped", () => {
  expect(clampStamp(900, 500)).toBe(500);
  expect(clampStamp(100, 500)).toBe(100);
});

test("stamps increase however the clock jumps", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1000)), (readings) => {
      let last = 0;
      for (const now of readings) {
        const stamp = nextStamp(now, last);
        expect(stamp).toBeGreaterThan(last);
        if (now > last) expect(stamp).toBe(now);
        last = stamp;
      }
    }),
    { seed: 44 },
  );
});
