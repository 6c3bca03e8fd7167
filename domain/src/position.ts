import { MINUTE_MS } from "./cityTime";
import type { Point } from "./distance";

/** A position, when it was taken, and how far off it may be. */
export type Fix = Point & { at: number; accuracyM: number | null };

const USABLE_MS = 10 * MINUTE_MS;
const PICKUP_MS = 2 * MINUTE_MS;
const PICKUP_ACCURACY_M = 100;

export const isUsableFix = (fix: Fix, now: number) => Math.abs(now - fix.at) <= USABLE_MS;

/** A driver is sent only to a position that is both recent and precise. */
export const isPickupFix = (fix: Fix, now: number) =>
  Math.abs(now - fix.at) <= PICKUP_MS &&
  fix.accuracyM !== null &&
  fix.accuracyM <= PICKUP_ACCURACY_M;
