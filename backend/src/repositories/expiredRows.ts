import { lte } from "drizzle-orm";
import type { Database } from "../db/database";
import { emailCodes, passkeyChallenges, sessions } from "../db/schema/accounts";
import { appliedChanges } from "../db/schema/memberData";

export async function deleteExpiredRows(db: Database, now: Date, codesAskedBy: Date) {
  await db.delete(emailCodes).where(lte(emailCodes.requestedAt, codesAskedBy));
  for (const table of [passkeyChallenges, sessions, appliedChanges]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
