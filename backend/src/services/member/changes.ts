/** The one path of every synced write: latest wins, and a replay changes nothing. */
import { DAY_MS } from "@lhf/domain/cityTime";
import { clampStamp, supersedes } from "@lhf/domain/merge";
import type { Database } from "../../db/database";
import { isMarker, noteChange, type Marker, type Slot } from "../../repositories/memberRecords";
import { Refusal } from "../refusals";

/** A replay that comes later still is judged by its stamp alone. */
const CHANGE_ID_KEPT_MS = 30 * DAY_MS;

/** `updatedAt` is what the device claims, and `now` is the server's clock. */
export type Change = { userId: string; changeId?: string; updatedAt?: number; now: number };

type Stamped = { updatedAt: Date };

/** The stamp under which a change beats what is stored, or nothing if it must not be applied. */
export async function winningStamp(
  tx: Database,
  { userId, changeId, updatedAt: claimed = Infinity, now }: Change,
  stored: Stamped | undefined,
  deleting = false,
) {
  const expiresAt = new Date(now + CHANGE_ID_KEPT_MS);
  if (changeId && !(await noteChange(tx, { userId, changeId, expiresAt }))) return undefined;

  const standing = stored && { updatedAt: stored.updatedAt.getTime(), deleted: isMarker(stored) };
  const wins = (updatedAt: number) => supersedes({ updatedAt, deleted: deleting }, standing);
  if (!wins(claimed)) return undefined;
  const clamped = clampStamp(claimed, now);
  // Clamping must not make a later write lose, as it could against another process's clock.
  return new Date(wins(clamped) ? clamped : standing!.updatedAt + 1);
}

/** What a winning change is built from. `live` is the stored record, unless it is deleted. */
type Situation<Row> = { tx: Database; updatedAt: Date; live?: Row; wasDeleted: boolean };

/** A function may throw a refusal, or give nothing to leave the slot as it is. */
export type Write<Row> =
  "delete" | ((situation: Situation<Row>) => Promise<Row | undefined> | Row | undefined);

export const liveRow = <Row extends object>(stored: Row | Marker | undefined) =>
  isMarker(stored) ? undefined : stored;

/** Applies a change if it wins. Gives what the slot held before and what it holds now. */
export async function settle<Row extends Stamped>(
  tx: Database,
  slot: Slot<Row>,
  change: Change,
  write: Write<Row>,
) {
  const before = await slot.read();
  const updatedAt = await winningStamp(tx, change, before, write === "delete");
  const next: Row | Marker | undefined =
    updatedAt &&
    (write === "delete"
      ? { deleted: true, updatedAt }
      : await write({ tx, updatedAt, live: liveRow(before), wasDeleted: isMarker(before) }));
  if (next) await slot.write(next, before);
  const after = next ?? before;
  if (!after) throw new Refusal("not_found");
  return { before, after };
}
