/** Who a member is and how they sign in. Deleting a user cascades to everything of theirs. */
import { bigint, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const instant = () => timestamp({ withTimezone: true }).notNull();

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  phone: text(),
  ageConfirmedAt: instant(),
  createdAt: instant(),
});

export const owner = () => uuid().references(() => users.id, { onDelete: "cascade" });

/** By address, so that the role can be given before its holder first signs in. */
export const editors = pgTable("editors", { email: text().primaryKey() });

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: owner().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

/** One row a request. Only an address's latest row holds a code that counts. */
export const emailCodes = pgTable(
  "email_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    requestedAt: instant(),
  },
  (table) => [index().on(table.addressHash)],
);

export const passkeys = pgTable(
  "passkeys",
  {
    id: text().primaryKey(),
    userId: owner().notNull(),
    /** COSE, in base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: "number" }).notNull(),
    createdAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable("passkey_challenges", {
  challenge: text().primaryKey(),
  /** The member who is adding a passkey; empty for a sign-in. */
  userId: owner(),
  expiresAt: instant(),
});
