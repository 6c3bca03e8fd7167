import { DESIRE_KINDS, ZONES, type OpenHours, type StayOption } from "@lhf/domain/catalogue";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";

/** Raised by each edit but not by a rating, so that nobody saves over a change they have not seen. */
const editVersion = () => integer().notNull().default(1);

/** One row. */
export const installation = pgTable(
  "installation",
  {
    id: integer().primaryKey().default(1),
    formatVersion: integer().notNull(),
    demo: boolean().notNull().default(false),
    /** Raised by a trigger at every change to the catalogue other than a rating. */
    catalogueVersion: bigint({ mode: "number" }).notNull().default(0),
  },
  (table) => [check("installation_has_one_row", sql`${table.id} = 1`)],
);

export const desires = pgTable("desires", {
  id: text().primaryKey(),
  kind: text({ enum: DESIRE_KINDS }).notNull(),
  label: text().notNull(),
  labelEs: text().notNull(),
  order: integer().notNull(),
  version: editVersion(),
});

export const venues = pgTable("venues", {
  id: text().primaryKey(),
  name: text().notNull(),
  zone: text({ enum: ZONES }).notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  addressText: text().notNull(),
  openHours: jsonb().$type<OpenHours[]>().notNull(),
  phoneForVenue: text(),
  version: editVersion(),
});

export const photos = pgTable("photos", {
  id: text().primaryKey(),
  thumbHash: text().notNull(),
});

export const rooms = pgTable(
  "rooms",
  {
    id: text().primaryKey(),
    venueId: text()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    photoIds: text().array().notNull(),
    attractions: text().array().notNull(),
    moods: text().array().notNull(),
    stayOptions: jsonb().$type<StayOption[]>().notNull(),
    active: boolean().notNull(),
    version: editVersion(),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    ratingSpread: integer().array().notNull().default([0, 0, 0, 0, 0]),
    /** The transaction that last wrote the rating, set by a trigger. */
    ratedIn: bigint({ mode: "number" }).notNull().default(0),
  },
  (table) => [index().on(table.venueId)],
);

export const prices = pgTable(
  "prices",
  {
    roomId: text()
      .notNull()
      .references(() => rooms.id, { onDelete: "cascade" }),
    date: date().notNull(),
    stayHours: integer().notNull(),
    amountCents: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.date, table.stayHours] }),
    index().on(table.date),
  ],
);
