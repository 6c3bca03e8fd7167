import {
  CHANGE_ID_HEADER,
  type AgendaCreate,
  type AgendaPatch,
  type FavouriteWrite,
  type PreferencesWrite,
  type RatingWrite,
} from "@lhf/domain/memberApi";
import type { PendingChange } from "./changes";
import type { ApiRequest } from "./ports";

const ratingUrl = (roomId: string) => `/rooms/${encodeURIComponent(roomId)}/rating`;

function callFor(change: PendingChange): ApiRequest {
  const updatedAt = change.createdAt;
  if (change.op === "delete") {
    const { id, room } = change.payload;
    const url = {
      favourite: `/me/favourites/${encodeURIComponent(room.id)}`,
      agenda: `/me/agenda/${id}`,
      rating: ratingUrl(room.id),
    }[change.entity];
    return { method: "DELETE", url: `${url}?updatedAt=${encodeURIComponent(updatedAt)}` };
  }
  switch (change.entity) {
    case "preferences": {
      const data: PreferencesWrite = { ...change.payload, updatedAt };
      return { method: "PUT", url: "/me/preferences", data };
    }
    case "favourite": {
      const { id, room } = change.payload;
      const data: FavouriteWrite = { id, roomId: room.id, updatedAt };
      return { method: "POST", url: "/me/favourites", data };
    }
    case "rating": {
      const { room, ...rating } = change.payload;
      const data: RatingWrite = { ...rating, updatedAt };
      return { method: "PUT", url: ratingUrl(room.id), data };
    }
    case "agenda": {
      const { id, room, keepsTime, ...fields } = change.payload;
      const entry = { ...fields, roomId: room.id, updatedAt };
      return change.op === "create"
        ? { method: "POST", url: "/me/agenda", data: { ...entry, id } satisfies AgendaCreate }
        : {
            method: "PATCH",
            url: `/me/agenda/${id}`,
            data: { ...entry, keepsTime } satisfies AgendaPatch,
          };
    }
  }
}

export const requestFor = (change: PendingChange): ApiRequest => ({
  ...callFor(change),
  headers: { [CHANGE_ID_HEADER]: change.id },
});
