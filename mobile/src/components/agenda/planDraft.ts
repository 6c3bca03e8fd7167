import { noteProblem, plannedAtProblem } from "@lhf/domain/agenda";
import type { CityDate } from "@lhf/domain/catalogue";
import {
  cityClock,
  cityDate,
  cityInstant,
  HOUR_MS,
  isCityDate,
  isClock,
} from "@lhf/domain/cityTime";

/** The editor's fields, on the city's clocks. */
export type PlanDraft = { date: CityDate; time: string; note: string };

const EVENING = "20:00";

export const draftAt = (instant: number, note = ""): PlanDraft => ({
  date: cityDate(instant),
  time: cityClock(instant),
  note,
});

/** The evening of a later day; otherwise the next whole hour that is half an hour or more away. */
export function newDraft(now: number, date = ""): PlanDraft {
  const soon = draftAt(Math.ceil(now / HOUR_MS + 0.5) * HOUR_MS);
  return isCityDate(date) && date > cityDate(now) ? { date, time: EVENING, note: "" } : soon;
}

/** `previous` is the time that the entry has now. While untouched, it keeps its seconds. */
export function instantOf({ date, time }: PlanDraft, previous?: number) {
  if (!isCityDate(date) || !isClock(time)) return undefined;
  const isUntouched = previous && cityDate(previous) === date && cityClock(previous) === time;
  return isUntouched ? previous : cityInstant(date, time);
}

export function draftProblems(draft: PlanDraft, now: number, previous?: number) {
  const at = instantOf(draft, previous);
  const past = at === undefined ? undefined : plannedAtProblem(at, now, previous);
  const isPastDay = draft.date < cityDate(now);
  return {
    date: isCityDate(draft.date) ? (isPastDay ? past : undefined) : "bad_date",
    time: isClock(draft.time) ? (isPastDay ? undefined : past) : "bad_time",
    note: noteProblem(draft.note),
  } as const;
}
