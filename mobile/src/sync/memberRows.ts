import type { AgendaEntry, Favourite, Preferences, Rating, RoomSummary } from "@lhf/domain/member";
import { isDeleted, type PreferencesAnswer, type Winner } from "@lhf/domain/memberApi";
import { keyOf, recordKey, type PendingChange, type Refusal, type RefusedChange } from "./changes";
import { bestEffort, ROW_PREFIX, type Rows } from "./rows";

type RoomRecord = Favourite | AgendaEntry | Rating;

export type ServerData = {
  favourite: Favourite[];
  agenda: AgendaEntry[];
  rating: Rating[];
  preferences: PreferencesAnswer;
};

export type QueuedChange = PendingChange | RefusedChange;

export const CHANGES_PREFIX = `${ROW_PREFIX}change/`;
export const COPIES_PREFIX = `${ROW_PREFIX}copy/`;
export const JOTTINGS_PREFIX = `${ROW_PREFIX}jotting/`;

/** `stars` is 0 until some are chosen. */
export type RatingDraft = { stars: number; comment: string };

/** What a member keeps on one device and never sends. */
export type Jottings = {
  /** By room. */
  [key: `rating-draft/${string}`]: RatingDraft | undefined;
  /** Agenda entries that Home no longer asks about. */
  "dismissed-visits"?: string[];
};

/** Rooms are stored apart from their records, since many entries may share one. */
const rowsOfRecord = (key: string, { room, ...record }: RoomRecord): [string, unknown][] => [
  [`room/${room.id}`, room],
  [key, record],
];

const byStamp = (a: QueuedChange, b: QueuedChange) =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1;

/** One member's rows: their queue, their jottings, and their copy of what the server holds. */
export function memberRows(rows: Rows, memberId: string) {
  const changes = `${CHANGES_PREFIX}${memberId}/`;
  const copy = `${COPIES_PREFIX}${memberId}/`;
  const jottings = `${JOTTINGS_PREFIX}${memberId}/`;
  const putCopy = (entries: Iterable<[string, unknown]>) =>
    bestEffort(rows.put([...entries].map(([key, value]) => [copy + key, value])));

  return {
    /** Oldest first, refused ones included. */
    queue: () => [...rows.under<QueuedChange>(changes).values()].sort(byStamp),

    isWaiting(changeId: string) {
      const change = rows.get<QueuedChange>(changes + changeId);
      return change !== undefined && !("refusal" in change);
    },

    append: (change: PendingChange) => rows.put([[changes + change.id, change]]),

    drop: (changeIds: string[]) => bestEffort(rows.remove(changeIds.map((id) => changes + id))),

    refuse: (change: PendingChange, refusal: Refusal) =>
      bestEffort(rows.put([[changes + change.id, { ...change, refusal }]])),

    /** Stores what stands on the server after `change`. */
    keepWinner(change: PendingChange, winner: Winner<RoomRecord | Preferences>) {
      const key = recordKey(change);
      if (isDeleted(winner)) return bestEffort(rows.remove([copy + key]));
      return putCopy("room" in winner ? rowsOfRecord(key, winner) : [[key, winner]]);
    },

    replaceCopy(data: ServerData) {
      const fresh = new Map<string, unknown>(
        (["favourite", "agenda", "rating"] as const).flatMap((entity) =>
          data[entity].flatMap((record) => rowsOfRecord(keyOf(entity, record), record)),
        ),
      );
      if (data.preferences.updatedAt !== null) fresh.set("preferences", data.preferences);
      fresh.set("complete", true);
      const gone = rows.keysUnder(copy).filter((key) => !fresh.has(key.slice(copy.length)));
      return Promise.all([bestEffort(rows.remove(gone)), putCopy(fresh)]);
    },

    readCopy() {
      const records = <Shape extends RoomRecord>(entity: string) => {
        const byKey = new Map<string, Shape>();
        for (const [key, record] of rows.under<Shape>(`${copy}${entity}/`)) {
          const room = rows.get<RoomSummary>(`${copy}room/${record.roomId}`);
          if (room) byKey.set(`${entity}/${key}`, { ...record, room });
        }
        return byKey;
      };
      return {
        favourite: records<Favourite>("favourite"),
        agenda: records<AgendaEntry>("agenda"),
        rating: records<Rating>("rating"),
        preferences: rows.get<Preferences>(`${copy}preferences`),
        complete: rows.get<boolean>(`${copy}complete`) ?? false,
      };
    },

    readJottings: () => Object.fromEntries(rows.under(jottings)) as Jottings,

    jot: (key: keyof Jottings, value: unknown) =>
      value === undefined ? rows.remove([jottings + key]) : rows.put([[jottings + key, value]]),

    eraseCopy: () => rows.remove(rows.keysUnder(copy)),
    eraseQueue: () => rows.remove(rows.keysUnder(changes)),
  };
}

export type MemberRows = ReturnType<typeof memberRows>;
