import { and, desc, eq, gt, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { emailCodes } from "../db/schema/accounts";

/** An address's requests after `since`, latest first. Other processes wait for `tx` to read them. */
export async function lockCodeRequests(tx: Database, addressHash: string, since: Date) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${addressHash}, 0))`);
  return tx
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.addressHash, addressHash), gt(emailCodes.requestedAt, since)))
    .orderBy(desc(emailCodes.id));
}

export async function insertCodeRequest(db: Database, request: typeof emailCodes.$inferInsert) {
  const [row] = await db.insert(emailCodes).values(request).returning({ id: emailCodes.id });
  return row!.id;
}

export async function setTriesLeft(db: Database, id: number, triesLeft: number) {
  await db.update(emailCodes).set({ triesLeft }).where(eq(emailCodes.id, id));
}

export async function deleteCodeRequest(db: Database, id: number) {
  await db.delete(emailCodes).where(eq(emailCodes.id, id));
}

export async function deleteCodeRequestsOf(db: Database, addressHash: string) {
  await db.delete(emailCodes).where(eq(emailCodes.addressHash, addressHash));
}
