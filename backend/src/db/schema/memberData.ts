/** What members keep. Every key starts with the member, so nobody's ids meet another's. */
import { AGENDA_STATES, LAYOUTS } from "@lhf/domain/member";
import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, smallint, text, uuid } from "drizzle-orm/pg-core";
import { instant, owner } from "./accounts";
import { rooms } from "./catalogue";

const roomRecord = () => ({
  userId: owner().notNull(),
  id: uuid().notNull(),
  roomId: text()
    .notNull()
    .references(() => rooms.id, { onDelete: "cascade" }),
  updatedAt: instant(),
});

export const preferences = pgTable("preferences", {
  userId: owner().primaryKey(),
  distanceKm: smallint().notNull(),
  layout: text({ enum: LAYOUTS }).notNull(),
  updatedAt: instant(),
});

export const favourites = pgTable(
  "favourites",
  { ...roomRecord(), createdAt: instant() },
  (table) => [primaryKey({ columns: [table.userId, table.roomId] }), index().on(table.roomId)],
);

export const agendaEntries = pgTable(
  "agenda_entries",
  {
    ...roomRecord(),
    plannedAt: instant(),
    note: text().notNull(),
    state: text({ enum: AGENDA_STATES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.roomId, table.userId),
  ],
);

export const ratings = pgTable(
  "ratings",
  {
    ...roomRecord(),
    stars: smallint().notNull(),
    comment: text(),
    createdAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.roomId] }),
    index().on(table.roomId),
    check("ratings_stars", sql`${table.stars} between 1 and 5`),
  ],
);

/** All that is left of a deleted record, so that an older write cannot bring it back. */
export const deletionMarkers = pgTable(
  "deletion_markers",
  {
    userId: owner().notNull(),
    kind: text({ enum: ["favourite", "agenda", "rating"] }).notNull(),
    /** The room's id, or the agenda entry's. */
    key: text().notNull(),
    updatedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.key] })],
);

/** The PendingChange ids seen lately. */
export const appliedChanges = pgTable(
  "applied_changes",
  { userId: owner().notNull(), changeId: uuid().notNull(), expiresAt: instant() },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);
