/**
 * Every member write. Each shows at once and resolves when it is saved on the device: with true,
 * or with false after telling the member that it could not be.
 */
import type { AgendaEntry, Rating, RoomSummary } from "@lhf/domain/member";
import { t } from "i18next";
import { newId } from "@/lib/ids";
import { showToast } from "@/lib/toast";
import { memberState, memberSync } from "@/store/memberStore";
import type { Edit, Payloads } from "@/sync/changes";
import { openSignIn } from "./signInProgress";

async function save(edit: Edit): Promise<boolean> {
  // The session may have ended while a form was open.
  if (!memberState().account) {
    openSignIn();
    return false;
  }
  try {
    await memberSync.enqueue(edit);
    return true;
  } catch {
    showToast(t("sync.notSaved"));
    return false;
  }
}

type InRoom = { id: string; room: RoomSummary };

const remove = (entity: "favourite" | "agenda" | "rating", { id, room }: InRoom) =>
  save({ entity, op: "delete", payload: { id, room } });

export const addFavourite = (room: RoomSummary) =>
  save({ entity: "favourite", op: "create", payload: { id: newId(), room } });

export const removeFavourite = (favourite: InRoom) => remove("favourite", favourite);

/** Adds the entry, or replaces the one with its id. */
export function saveAgendaEntry({ id, room, plannedAt, note, state }: Payloads["agenda"]) {
  const before = memberState().agenda.find((entry) => entry.id === id);
  const payload = { id, room, plannedAt, note, state };
  if (!before) return save({ entity: "agenda", op: "create", payload });
  const keepsTime = before.plannedAt === plannedAt;
  return save({ entity: "agenda", op: "update", payload: { ...payload, keepsTime } });
}

export const markVisited = (entry: AgendaEntry) => saveAgendaEntry({ ...entry, state: "visited" });

export const cancelVisit = (entry: AgendaEntry) =>
  saveAgendaEntry({ ...entry, state: "cancelled" });

/** For someone who came without planning. */
export const recordVisitNow = (room: RoomSummary) =>
  saveAgendaEntry({
    id: newId(),
    room,
    plannedAt: new Date(memberSync.now()).toISOString(),
    note: "",
    state: "visited",
  });

export const deleteAgendaEntry = (entry: InRoom) => remove("agenda", entry);

/** Rates the room, or edits its rating. */
export function saveRating(
  room: RoomSummary,
  { stars, comment }: Pick<Rating, "stars" | "comment">,
) {
  const before = memberState().ratings.find(({ roomId }) => roomId === room.id);
  const payload = { id: before?.id ?? newId(), room, stars, comment };
  return save({ entity: "rating", op: before ? "update" : "create", payload });
}

export const deleteRating = (rating: InRoom) => remove("rating", rating);

export const savePreferences = ({ distanceKm, layout }: Payloads["preferences"]) =>
  save({ entity: "preferences", op: "update", payload: { distanceKm, layout } });
