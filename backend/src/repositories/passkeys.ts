import { and, eq, gt, isNull } from "drizzle-orm";
import type { Database } from "../db/database";
import { passkeyChallenges, passkeys } from "../db/schema/accounts";

export type PasskeyRow = typeof passkeys.$inferSelect;

export async function insertChallenge(db: Database, row: typeof passkeyChallenges.$inferInsert) {
  await db.insert(passkeyChallenges).values(row);
}

/** Uses a challenge up, and says whether it was open to `userId` (`null` for a sign-in). */
export async function takeChallenge(
  db: Database,
  challenge: string,
  userId: string | null,
  now: Date,
) {
  const taken = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId === null ? isNull(passkeyChallenges.userId) : eq(passkeyChallenges.userId, userId),
        gt(passkeyChallenges.expiresAt, now),
      ),
    )
    .returning();
  return taken.length > 0;
}

export const passkeysOf = (db: Database, userId: string) =>
  db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt, passkeys.id);

export const findPasskey = async (db: Database, id: string) =>
  (await db.select().from(passkeys).where(eq(passkeys.id, id)))[0];

/** False if some account has this passkey already. */
export const insertPasskey = async (db: Database, row: PasskeyRow) =>
  (await db.insert(passkeys).values(row).onConflictDoNothing().returning()).length > 0;

export async function saveCounter(db: Database, id: string, counter: number) {
  await db.update(passkeys).set({ counter }).where(eq(passkeys.id, id));
}

/** Whether the member had it. */
export async function deletePasskey(db: Database, userId: string, id: string) {
  const own = and(eq(passkeys.userId, userId), eq(passkeys.id, id));
  return (await db.delete(passkeys).where(own).returning()).length > 0;
}
