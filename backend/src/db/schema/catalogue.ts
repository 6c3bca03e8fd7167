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
  timestamp,
} from "drizzle-orm/pg-core";

/** Raised by each edit but not by a rating, so that nobody saves over a change they have not seen. */
const editVersion = () => integer().notNull().default(1);

/** The versions after `from`, up to `to`, changed this record (with a room, its prices) and no other. */
export type RecordEdit = {
  from: number;
  to: number;
  table: "desires" | "venues" | "rooms" | "photos";
  id: string;
};

/** One row. */
export const installation = pgTable(
  "installation",
  {
    id: integer().primaryKey().default(1),
    formatVersion: integer().notNull(),
    demo: boolean().notNull().default(false),
    /** Raised by a trigger at every change to the catalogue other than a rating. */
    catalogueVersion: bigint({ mode: "number" }).notNull().default(0),
    /** Oldest first. A process that they bring up to date need not reload the catalogue. */
    recentEdits: jsonb().$type<RecordEdit[]>().notNull().default([]),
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

/** Photos whose row is gone and whose files are still to be deleted. */
export const discardedPhotos = pgTable("discarded_photos", {
  id: text().primaryKey(),
  discardedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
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
  (table) => [index().on(table.venueId), index().on(table.ratedIn)],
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
