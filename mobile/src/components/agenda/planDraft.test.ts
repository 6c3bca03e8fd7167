import { draftAt, draftProblems, instantOf, newDraft } from "./planDraft";

const at = (cityTime) => Date.parse(`${cityTime}-06:00`);
const now = at("2027-01-06T23:40:00");

test("a new visit starts at a whole hour to come, or on the evening of the chosen day", () => {
  expect(newDraft(now)).toMatchObject({ date: "2027-01-07", time: "01:00" });
  expect(newDraft(now, "2027-01-09")).toMatchObject({ date: "2027-01-09", time: "20:00" });
  for (const unusable of ["2027-01-01", "2027-02-30", "soon"]) {
    expect(newDraft(now, unusable)).toEqual(newDraft(now));
  }
});

test("a problem is reported at the field that causes it", () => {
  const problems = (date, time) => draftProblems({ date, time, note: "" }, now);
  expect(problems("2027-01-05", "23:50")).toEqual({ date: "in_past" });
  expect(problems("2027-01-06", "23:00")).toEqual({ time: "in_past" });
  expect(problems("2027-02-30", "")).toEqual({ date: "bad_date", time: "bad_time" });
  expect(problems("2027-01-06", "23:40")).toEqual({});
});

test("an untouched time in the past is kept to the second", () => {
  const previous = at("2027-01-06T21:15:42");
  expect(instantOf(draftAt(previous), previous)).toBe(previous);
  expect(draftProblems(draftAt(previous), now, previous)).toEqual({});
});
