import type { ErrorEnvelope } from "@lhf/domain/errors";
import type { AgendaEntry, Preferences, Rating, RoomSummary } from "@lhf/domain/member";

type InRoom = { id: string; room: RoomSummary };

/** The whole record as the member left it. It carries its room so that it can be shown offline. */
export type Payloads = {
  favourite: InRoom;
  agenda: InRoom & Pick<AgendaEntry, "plannedAt" | "note" | "state"> & { keepsTime?: boolean };
  rating: InRoom & Pick<Rating, "stars" | "comment">;
  preferences: Omit<Preferences, "updatedAt">;
};

export type Entity = keyof Payloads;

export type Edit =
  | { [E in Entity]: { entity: E; op: "create" | "update"; payload: Payloads[E] } }[Entity]
  | { entity: Exclude<Entity, "preferences">; op: "delete"; payload: InRoom };

/** `createdAt` orders the queue, and is the `updatedAt` that the server judges the write by. */
export type PendingChange = Edit & { id: string; createdAt: string };

export type Refusal = Pick<ErrorEnvelope, "code" | "fields">;

/** Undone on screen, and kept with its typed text until the member has dealt with it. */
export type RefusedChange = PendingChange & { refusal: Refusal };

/** A member has one favourite and one rating per room, whatever ids their devices chose. */
export function recordKey(edit: Edit): string {
  if (edit.entity === "preferences") return edit.entity;
  return keyOf(edit.entity, edit.payload);
}

export const keyOf = (entity: Exclude<Entity, "preferences">, { id, room }: InRoom) =>
  `${entity}/${entity === "agenda" ? id : room.id}`;
