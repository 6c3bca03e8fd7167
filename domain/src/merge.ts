/** Which of two writes to one record stands. Instants are milliseconds. */

export type Version = { updatedAt: number; deleted: boolean };

/** Latest wins and a delete wins a tie. Of two edits with one stamp, the later to arrive stands. */
export function supersedes(incoming: Version, stored: Version | undefined): boolean {
  if (!stored) return true;
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  return incoming.deleted || !stored.deleted;
}

/** A stamp from the future would beat every write until that future came. */
export const clampStamp = (stamp: number, serverNow: number) => Math.min(stamp, serverNow);

/** A device's next stamp: now, yet after everything that it has written or shown. */
export const nextStamp = (now: number, ...earlier: number[]) =>
  Math.max(now, ...earlier.map((stamp) => stamp + 1));
