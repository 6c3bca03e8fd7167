import type { AgendaEntry, Favourite, Rating } from "@lhf/domain/member";
import { recordKey, type Payloads, type PendingChange, type RefusedChange } from "./changes";
import type { Jottings, MemberRows } from "./memberRows";

/** `waiting` while the server has yet to hear of the record's last change. */
export type Shown<Shape> = Shape & { waiting?: boolean };

/** What screens show: the server's copy with the pending changes laid over it. */
export type MemberView = {
  /** False until the server's lists have reached this device once. */
  loaded: boolean;
  /** Newest first. */
  favourites: Shown<Favourite>[];
  favouriteRoomIds: ReadonlySet<string>;
  /** Earliest first. `state` is as stored: show it through `agendaStateAt`. */
  agenda: Shown<AgendaEntry>[];
  /** Last edited first. */
  ratings: Shown<Rating>[];
  /** Absent until the account has saved some. */
  preferences?: Payloads["preferences"];
  pending: PendingChange[];
  refused: RefusedChange[];
  jottings: Jottings;
};

export const GUEST_VIEW: MemberView = {
  loaded: true,
  favourites: [],
  favouriteRoomIds: new Set(),
  agenda: [],
  ratings: [],
  pending: [],
  refused: [],
  jottings: {},
};

function sorted<Shape extends { id: string }>(
  records: Map<string, Shape>,
  instantOf: (record: Shape) => string,
) {
  return [...records.values()].sort((a, b) =>
    (instantOf(a) === instantOf(b) ? a.id < b.id : instantOf(a) < instantOf(b)) ? -1 : 1,
  );
}

export function buildView(member: MemberRows): MemberView {
  const copy = member.readCopy();
  let preferences: MemberView["preferences"] = copy.preferences;
  const pending: PendingChange[] = [];
  const refused: RefusedChange[] = [];

  for (const change of member.queue()) {
    if ("refusal" in change) {
      refused.push(change);
      continue;
    }
    pending.push(change);
    const key = recordKey(change);
    if (change.op === "delete") {
      copy[change.entity].delete(key);
    } else if (change.entity === "preferences") {
      preferences = change.payload;
    } else {
      const { createdAt } = change;
      const common = { roomId: change.payload.room.id, updatedAt: createdAt, waiting: true };
      if (change.entity === "agenda") {
        const { keepsTime, ...entry } = change.payload;
        copy.agenda.set(key, { ...entry, ...common });
      } else if (change.entity === "rating") {
        copy.rating.set(key, { createdAt, ...copy.rating.get(key), ...change.payload, ...common });
      } else {
        copy.favourite.set(key, { createdAt, ...change.payload, ...common });
      }
    }
  }

  const favourites = sorted(copy.favourite, ({ createdAt }) => createdAt).reverse();
  return {
    loaded: copy.complete,
    favourites,
    favouriteRoomIds: new Set(favourites.map(({ roomId }) => roomId)),
    agenda: sorted(copy.agenda, ({ plannedAt }) => plannedAt),
    ratings: sorted(copy.rating, ({ updatedAt }) => updatedAt).reverse(),
    preferences,
    pending,
    refused,
    jottings: member.readJottings(),
  };
}
