import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "./cityTime";
import { AGENDA_STATES } from "./member";
import {
  commentProblem,
  isStars,
  ratingGate,
  summariseRatings,
  unratedVisits,
  visitInstant,
} from "./rating";

const now = Date.parse("2027-03-21T03:00:00Z");
const entry = (state, fromNow) => ({ state, plannedAt: new Date(now + fromNow).toISOString() });

describe("the rating gate", () => {
  test("refuses without an entry", () => {
    expect(ratingGate([], now)).toEqual({ allowed: false, reason: "no_visit" });
  });

  test("refuses a minute early, naming the next entry, and allows a minute late", () => {
    const soon = entry("planned", MINUTE_MS);
    const entries = [entry("planned", DAY_MS), soon];
    expect(ratingGate(entries, now)).toEqual({ allowed: false, reason: "not_yet", entry: soon });
    expect(ratingGate(entries, now + 2 * MINUTE_MS)).toEqual({ allowed: true, visit: soon });
  });

  test("allows after “I went” on a future entry", () => {
    expect(ratingGate([entry("visited", DAY_MS)], now).allowed).toBe(true);
  });

  test("names the latest visit", () => {
    const latest = entry("planned", -MINUTE_MS);
    expect(ratingGate([latest, entry("visited", -DAY_MS)], now).visit).toBe(latest);
  });

  test("never opens through a cancelled entry", () => {
    expect(ratingGate([entry("cancelled", -DAY_MS)], now)).toEqual({
      allowed: false,
      reason: "cancelled",
    });
  });

  test("ignores cancelled entries, and stays open once open", () => {
    const entries = fc.array(
      fc
        .tuple(fc.constantFrom(...AGENDA_STATES), fc.integer({ min: -DAY_MS, max: DAY_MS }))
        .map(([state, fromNow]) => entry(state, fromNow)),
      { maxLength: 4 },
    );
    fc.assert(
      fc.property(entries, fc.nat(DAY_MS), (all, later) => {
        const { allowed } = ratingGate(all, now);
        const standing = all.filter(({ state }) => state !== "cancelled");
        expect(ratingGate(standing, now).allowed).toBe(allowed);
        if (allowed) expect(ratingGate(all, now + later).allowed).toBe(true);
      }),
      { seed: 45 },
    );
  });
});

test("stars are whole, from 1 to 5", () => {
  expect([0, 1, 4.5, 5, 6].map(isStars)).toEqual([false, true, false, true, false]);
});

test("a comment holds 300 characters", () => {
  expect(commentProblem("😍".repeat(300))).toBeUndefined();
  expect(commentProblem("a".repeat(301))).toBe("too_long");
});

test("a spread gives count and average", () => {
  expect(summariseRatings([1, 0, 0, 1, 2])).toMatchObject({ ratingAvg: 3.75, ratingCount: 4 });
  expect(summariseRatings([0, 0, 0, 0, 0])).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

describe("unrated visits", () => {
  const updatedAt = new Date(now - DAY_MS).toISOString();
  const roomId = fc.constantFrom("a", "b", "c", "d");
  const visits = fc.array(
    fc
      .tuple(fc.constantFrom(...AGENDA_STATES), fc.integer({ min: -9, max: 9 }), roomId)
      .map(([state, days, roomId]) => ({ ...entry(state, days * DAY_MS), roomId, updatedAt })),
  );

  test("are one for each unrated room whose gate is open, latest first", () => {
    const property = fc.property(visits, fc.array(fc.record({ roomId })), (agenda, ratings) => {
      const unrated = unratedVisits(agenda, ratings, now);
      const expected = ["a", "b", "c", "d"].filter((id) => {
        const inRoom = (record) => record.roomId === id;
        return ratingGate(agenda.filter(inRoom), now).allowed && !ratings.some(inRoom);
      });
      expect(unrated.map((visit) => visit.roomId).sort()).toEqual(expected);
      const instants = unrated.map((visit) => visitInstant(visit, now));
      expect(instants).toEqual([...instants].sort((a, b) => b - a));
    });
    fc.assert(property, { seed: 5 });
  });

  test("are dated by their planned time, or by “I went” while that is still ahead", () => {
    expect(visitInstant({ ...entry("visited", DAY_MS), updatedAt }, now)).toBe(now - DAY_MS);
    expect(visitInstant({ ...entry("visited", -MINUTE_MS), updatedAt }, now)).toBe(now - MINUTE_MS);
  });
});
