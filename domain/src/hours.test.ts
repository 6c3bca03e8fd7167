import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, cityInstant } from "./cityTime";
import { isOpenAt, isValidWindow, openState } from "./hours";

const [SUN, MON, TUE, SAT] = [0, 1, 2, 6];
const span = (day, open, close, is24h = false) => ({ day, open, close, is24h });
const at = (day, clock) => cityInstant(addDays("2027-01-03", day), clock);
const mondayNight = [span(MON, "20:00", "04:00")];
const always = [0, 1, 2, 3, 4, 5, 6].map((day) => span(day, "09:00", "10:00", true));

test.each([
  [mondayNight, TUE, "01:00", { kind: "closes", at: "04:00" }],
  [mondayNight, MON, "01:00", { kind: "opens", at: "20:00" }],
  [mondayNight, TUE, "04:00", { kind: "opens", at: "20:00", weekday: MON }],
  [
    [span(SAT, "18:00", "02:00"), span(SUN, "12:00", "22:00")],
    SUN,
    "00:30",
    { kind: "closes", at: "02:00" },
  ],
  [
    [span(MON, "12:00", "00:00"), span(TUE, "07:30", "00:00")],
    TUE,
    "10:00",
    { kind: "closes", at: "00:00" },
  ],
  [always, SAT, "23:59", { kind: "allDay" }],
  [[], MON, "12:00", { kind: "unlisted" }],
])("open state, case %#", (hours, day, clock, state) => {
  expect(openState(hours, at(day, clock))).toEqual(state);
});

test("equal opening and closing times are invalid", () => {
  expect(isValidWindow(span(MON, "08:00", "08:00"))).toBe(false);
  expect(isValidWindow(span(MON, "08:00", "08:00", true))).toBe(true);
});

test("open agrees with a look at today's and yesterday's windows", () => {
  const day = fc.integer({ min: 0, max: 6 });
  const clock = fc.integer({ min: 0, max: 23 }).map((hour) => `${hour}:00`.padStart(5, "0"));
  const window = fc
    .record({ day, open: clock, close: clock, is24h: fc.boolean() })
    .filter(isValidWindow);
  const week = fc.uniqueArray(window, { selector: (hours) => hours.day });
  fc.assert(
    fc.property(week, day, clock, (hours, today, now) => {
      const expected = hours.some(({ day, open, close, is24h }) =>
        day === today
          ? is24h || (now >= open && (now < close || close < open))
          : (day + 1) % 7 === today && !is24h && close < open && now < close,
      );
      expect(isOpenAt(hours, at(today, now))).toBe(expected);
      expect(["closes", "allDay"].includes(openState(hours, at(today, now)).kind)).toBe(expected);
    }),
    { seed: 2, numRuns: 500 },
  );
});
