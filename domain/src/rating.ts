import { plannedInstant, type Visit } from "./agenda";
import type { RatingSummary } from "./catalogue";
import type { AgendaEntry } from "./member";
import { textProblem } from "./text";

export const STARS = [1, 2, 3, 4, 5] as const;
export const MAX_COMMENT_LENGTH = 300;

export const isStars = (value: number) => STARS.some((stars) => stars === value);

export const commentProblem = (comment: string) => textProblem(comment, MAX_COMMENT_LENGTH);

/**
 * When allowed, `visit` is the latest that counts. With `not_yet`, "I went" on `entry`, the next
 * one planned, is the way forward; otherwise it is to record a visit now.
 */
export type RatingGate<Entry> =
  | { allowed: true; visit: Entry }
  | { allowed: false; reason: "not_yet"; entry: Entry }
  | { allowed: false; reason: "cancelled" | "no_visit" };

export const allowsRating = (visit: Visit, now: number) =>
  visit.state === "visited" || (visit.state === "planned" && plannedInstant(visit) <= now);

/** Whether a member may rate a room, given their agenda entries for that room. */
export function ratingGate<Entry extends Visit>(
  entries: readonly Entry[],
  now: number,
): RatingGate<Entry> {
  const earliestFirst = [...entries].sort((a, b) => plannedInstant(a) - plannedInstant(b));
  const visit = earliestFirst.filter((entry) => allowsRating(entry, now)).pop();
  if (visit) return { allowed: true, visit };
  const entry = earliestFirst.find(({ state }) => state === "planned");
  if (entry) return { allowed: false, reason: "not_yet", entry };
  return { allowed: false, reason: entries.length > 0 ? "cancelled" : "no_visit" };
}

/** Count and average from how many ratings gave 1 to 5 stars. */
export function summariseRatings(ratingSpread: number[]): RatingSummary {
  const ratingCount = ratingSpread.reduce((sum, count) => sum + count, 0);
  const stars = ratingSpread.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingAvg: ratingCount === 0 ? 0 : stars / ratingCount, ratingCount, ratingSpread };
}

type RecordedVisit = Visit & Pick<AgendaEntry, "roomId" | "updatedAt">;

/** When a visit took place. One whose time is still ahead is dated by its "I went". */
export const visitInstant = (visit: RecordedVisit, now: number) =>
  plannedInstant(visit) <= now ? plannedInstant(visit) : Date.parse(visit.updatedAt);

/** For each room that may be rated and is not, its latest visit. The latest comes first. */
export function unratedVisits<Entry extends RecordedVisit>(
  agenda: readonly Entry[],
  ratings: readonly { roomId: string }[],
  now: number,
): Entry[] {
  const covered = new Set(ratings.map(({ roomId }) => roomId));
  return agenda
    .filter((entry) => allowsRating(entry, now))
    .map((entry) => ({ entry, at: visitInstant(entry, now) }))
    .sort((a, b) => b.at - a.at)
    .map(({ entry }) => entry)
    .filter(({ roomId }) => !covered.has(roomId) && covered.add(roomId));
}
