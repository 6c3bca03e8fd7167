/** The answers of the sign-in and member calls, for OpenAPI and the type checker. */
import { AGENDA_STATES, LAYOUTS } from "@lhf/domain/member";
import { z } from "zod";
import { ratingSummary, venue } from "../catalogue/schemas";

const instant = z.iso.datetime();

const roomSummary = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  photo: z.string().optional(),
  coverHash: z.string().optional(),
  venue: venue.omit({ phoneForVenue: true }),
});

const roomRecord = z.object({
  id: z.guid(),
  roomId: z.string(),
  updatedAt: instant,
  room: roomSummary,
});
const deleted = z.object({ deleted: z.literal(true), updatedAt: instant });

export const account = z.object({
  id: z.guid(),
  email: z.string(),
  phone: z.string().nullable(),
  ageConfirmedAt: instant,
  createdAt: instant,
  isEditor: z.boolean(),
});
export const signedIn = z.object({ token: z.string().optional(), user: account });

export const passkey = z.object({ id: z.string(), createdAt: instant });
export const passkeyOptions = z.object({ options: z.unknown().describe("WebAuthn's JSON form.") });

export const preferences = z.object({
  distanceKm: z.int(),
  layout: z.enum(LAYOUTS),
  updatedAt: instant.nullable().describe("Null until preferences are first saved."),
});

export const favourite = roomRecord.extend({ createdAt: instant });
export const agendaEntry = roomRecord.extend({
  plannedAt: instant,
  note: z.string(),
  state: z.enum(AGENDA_STATES),
});
export const rating = roomRecord.extend({
  stars: z.int(),
  comment: z.string().nullable(),
  createdAt: instant,
});

export const favouriteWinner = z.union([favourite, deleted]);
export const agendaWinner = z.union([agendaEntry, deleted]);
export const ratingWinner = z.union([rating.extend(ratingSummary), deleted.extend(ratingSummary)]);

export const nothing = z.undefined();
