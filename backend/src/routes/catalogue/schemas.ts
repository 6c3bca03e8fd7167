import {
  DESIRE_KINDS,
  ZONES,
  type DayCatalogue,
  type Desire,
  type Room,
  type RoomOnDay,
  type Venue,
} from "@lhf/domain/catalogue";
import { isCityDate } from "@lhf/domain/cityTime";
import { z } from "zod";

export const dayQuery = z.object({
  date: z
    .string()
    .refine((text) => text === "" || isCityDate(text), "must be a real day, written YYYY-MM-DD")
    .optional()
    .describe("YYYY-MM-DD. Today in the city by default."),
});

export const searchQuery = dayQuery.extend({
  desires: z.string().optional().describe("Up to three ids, such as jacuzzi,south."),
});

export const desire: z.ZodType<Desire> = z.object({
  id: z.string(),
  kind: z.enum(DESIRE_KINDS),
  label: z.string(),
  labelEs: z.string(),
  order: z.int(),
});

export const venue = z.object({
  id: z.string(),
  name: z.string(),
  zone: z.enum(ZONES),
  lat: z.number(),
  lon: z.number(),
  addressText: z.string(),
  openHours: z.array(
    z.object({ day: z.int(), open: z.string(), close: z.string(), is24h: z.boolean() }),
  ),
  phoneForVenue: z.string().optional(),
}) satisfies z.ZodType<Venue>;

export const ratingSummary = {
  ratingAvg: z.number(),
  ratingCount: z.int(),
  ratingSpread: z.array(z.int()),
};

const room: z.ZodType<Room> = z.object({
  id: z.string(),
  venueId: z.string(),
  name: z.string(),
  photos: z.array(z.string()),
  coverHash: z.string().optional(),
  attractions: z.array(z.string()),
  moods: z.array(z.string()),
  stayOptions: z.array(z.object({ hours: z.int(), label: z.string() })),
  active: z.boolean(),
  ...ratingSummary,
  prices: z.array(z.object({ stayHours: z.int(), amountCents: z.int() })),
});

const day = z.object({ date: z.string(), demo: z.boolean() });

export const dayCatalogue: z.ZodType<DayCatalogue> = day.extend({
  venues: z.array(venue),
  rooms: z.array(room),
});

export const roomOnDay: z.ZodType<RoomOnDay> = day.extend({ venue, room });
