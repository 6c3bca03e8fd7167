/** What should be true at the end of a schedule, worked out without the app's or server's rules. */
import { CHANGES_PREFIX } from "../../../mobile/src/sync/memberRows";

const keyOf = ({ entity, payload }) =>
  `${entity} ${entity === "agenda" ? payload.id : (payload.room?.id ?? "")}`;

/** The fields that tell one write of a record from another. */
const contentOf = ({ note, comment, distanceKm }) => note ?? comment ?? distanceKm ?? "kept";

export class Ledger {
  private readonly queued = new Map();
  private readonly accepted = new Map();
  private readonly refused = new Set();

  noteStored(pairs) {
    for (const [key, text] of pairs) {
      if (!key.startsWith(CHANGES_PREFIX)) continue;
      const { value: change } = JSON.parse(text);
      if (change.refusal) this.refused.add(change.id);
      else this.queued.set(change.id, { ...change, memberId: key.split("/")[2] });
    }
  }

  noteAnswer(changeId, status, serverNow) {
    if (!changeId || status !== 200 || this.accepted.has(changeId)) return;
    const change = this.queued.get(changeId);
    this.accepted.set(changeId, { ...change, claimed: Date.parse(change.createdAt), serverNow });
  }

  /** A preference may be replaced by a later one before it is sent; nothing else may. */
  vanished() {
    const changes = [...this.queued.values()];
    const isReplaced = (change, at) =>
      change.entity === "preferences" &&
      changes.slice(at + 1).some((later) => keyOf(later) === keyOf(change));
    return changes.filter(
      (change, at) =>
        !this.accepted.has(change.id) && !this.refused.has(change.id) && !isReplaced(change, at),
    );
  }

  /** Each record's latest-stamped write. A stamp from the future counts from its arrival. */
  expected(memberId) {
    const latest = new Map();
    for (const change of this.accepted.values()) {
      if (change.memberId !== memberId) continue;
      const held = latest.get(keyOf(change));
      const winsTie = change.op === "delete" || held?.op !== "delete";
      if (!held || change.claimed > held.stamp || (change.claimed === held.stamp && winsTie)) {
        latest.set(keyOf(change), { ...change, stamp: Math.min(change.claimed, change.serverNow) });
      }
    }
    return [...latest]
      .filter(([, { op }]) => op !== "delete")
      .map(([key, { payload }]) => `${key}: ${contentOf(payload)}`)
      .sort();
  }
}

export function recordsOf({ favourites, agenda, ratings, preferences }) {
  const lists = { favourite: favourites, agenda, rating: ratings };
  return Object.entries({ ...lists, preferences: preferences?.updatedAt ? [preferences] : [] })
    .flatMap(([entity, list]) =>
      list.map((payload) => `${keyOf({ entity, payload })}: ${contentOf(payload)}`),
    )
    .sort();
}
