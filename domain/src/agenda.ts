import { HOUR_MS, MINUTE_MS } from "./cityTime";
import type { AgendaEntry, AgendaState } from "./member";
import { textProblem } from "./text";

export const MAX_NOTE_LENGTH = 200;
const VISITED_AFTER_MS = 6 * HOUR_MS;
const PAST_GRACE_MS = MINUTE_MS;

export type Visit = Pick<AgendaEntry, "plannedAt" | "state">;

export const plannedInstant = (visit: Pick<Visit, "plannedAt">) => Date.parse(visit.plannedAt);

/** The state to show. The automatic step to visited is never stored, so a late cancel still wins. */
export const agendaStateAt = (visit: Visit, now: number): AgendaState =>
  visit.state === "planned" && now >= plannedInstant(visit) + VISITED_AFTER_MS
    ? "visited"
    : visit.state;

export const noteProblem = (note: string) => textProblem(note, MAX_NOTE_LENGTH);

/**
 * A time is judged against the moment of the change (its clamped `updatedAt`), not of its arrival,
 * and only when it differs from `previous`, the time that the entry already had.
 */
export const plannedAtProblem = (plannedAt: number, changedAt: number, previous?: number) =>
  plannedAt !== previous && plannedAt < changedAt - PAST_GRACE_MS ? "in_past" : undefined;
