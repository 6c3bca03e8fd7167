/** A member's data as the API sends it. Instants are ISO 8601 strings in UTC. */
import type { Room, Venue } from "./catalogue";

export const LAYOUTS = ["list", "grid", "map"] as const;
export type Layout = (typeof LAYOUTS)[number];

export const AGENDA_STATES = ["planned", "visited", "cancelled"] as const;
export type AgendaState = (typeof AGENDA_STATES)[number];

export type User = {
  id: string;
  email: string;
  phone: string | null;
  ageConfirmedAt: string;
  createdAt: string;
};

export type Preferences = { distanceKm: number; layout: Layout; updatedAt: string };

/** Enough of a room to show a member's record offline. */
export type RoomSummary = Pick<Room, "id" | "name" | "active" | "coverHash"> & {
  photo?: string;
  venue: Pick<Venue, "id" | "name" | "zone" | "lat" | "lon" | "addressText" | "openHours">;
};

type RoomRecord = { id: string; roomId: string; room: RoomSummary; updatedAt: string };

export type Favourite = RoomRecord & { createdAt: string };

export type AgendaEntry = RoomRecord & { plannedAt: string; note: string; state: AgendaState };

export type Rating = RoomRecord & { stars: number; comment: string | null; createdAt: string };
