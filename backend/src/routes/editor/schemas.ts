/** The shapes of the editor's requests. Their values are judged by `domain/editorRules`. */
import { DESIRE_KINDS, ZONES } from "@lhf/domain/catalogue";
import { isCityDate } from "@lhf/domain/cityTime";
import { MAX_SEARCH_LENGTH } from "@lhf/domain/editorApi";
import { z } from "zod";

export const TAGS = ["Editor"];

export const idParams = z.object({ id: z.string() });
export const cityDay = z.string().refine(isCityDate, "not_a_date");
export const weekday = z.int().min(0).max(6);

export const search = z.object({
  q: z.string().max(MAX_SEARCH_LENGTH).default(""),
  page: z.coerce.number().int().min(1).default(1),
});

export const venueBody = z.object({
  name: z.string(),
  zone: z.enum(ZONES),
  lat: z.number(),
  lon: z.number(),
  addressText: z.string(),
  phoneForVenue: z.string(),
  openHours: z
    .array(z.object({ day: weekday, open: z.string(), close: z.string(), is24h: z.boolean() }))
    .max(7),
});

export const roomBody = z.object({
  venueId: z.string(),
  name: z.string(),
  moods: z.array(z.string()),
  attractions: z.array(z.string()),
  stayOptions: z.array(z.object({ hours: z.number(), label: z.string() })),
  photoIds: z.array(z.string()),
  active: z.boolean(),
  allowClear: z.boolean().optional(),
});

export const desireBody = z.object({
  kind: z.enum(DESIRE_KINDS),
  label: z.string(),
  labelEs: z.string(),
  order: z.number(),
});
