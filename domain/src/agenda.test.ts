import { describe, expect, test } from "vitest";
import { agendaStateAt, noteProblem, plannedAtProblem } from "./agenda";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./cityTime";

const plannedAt = "2027-03-21T03:00:00.000Z";
const at = Date.parse(plannedAt);

test("a planned entry becomes visited six hours on, and a cancelled one never does", () => {
  expect(agendaStateAt({ plannedAt, state: "planned" }, at + 6 * HOUR_MS - 1)).toBe("planned");
  expect(agendaStateAt({ plannedAt, state: "planned" }, at + 6 * HOUR_MS)).toBe("visited");
  expect(agendaStateAt({ plannedAt, state: "cancelled" }, at + DAY_MS)).toBe("cancelled");
  expect(agendaStateAt({ plannedAt, state: "visited" }, at - DAY_MS)).toBe("visited");
});

describe("not in the past", () => {
  test("allows a minute's grace", () => {
    expect(plannedAtProblem(at, at + MINUTE_MS)).toBeUndefined();
    expect(plannedAtProblem(at, at + MINUTE_MS + 1)).toBe("in_past");
  });

  test("applies only when the time changes", () => {
    expect(plannedAtProblem(at, at + DAY_MS, at)).toBeUndefined();
    expect(plannedAtProblem(at, at + DAY_MS, at + HOUR_MS)).toBe("in_past");
  });
});

test("a note holds 200 characters", () => {
  expect(noteProblem("🌹".repeat(200))).toBeUndefined();
  expect(noteProblem("a".repeat(201))).toBe("too_long");
});
