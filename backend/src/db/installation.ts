import { STANDARD_DESIRES } from "@lhf/domain/desires";
import { OperatorError } from "../errors";
import type { Database } from "./database";
import { desires, installation } from "./schema/catalogue";

/** Raise it with any migration that an earlier release could not work with. */
export const FORMAT_VERSION = 1;

/** Gives a new database its first rows, and refuses one that a later release has written. */
export async function ensureInstalled(db: Database) {
  const [existing] = await db.select({ format: installation.formatVersion }).from(installation);
  if (existing && existing.format > FORMAT_VERSION) {
    throw new OperatorError("A later release wrote this database. Upgrade to open it.");
  }
  if (existing) return;
  await db.transaction(async (tx) => {
    await tx.insert(desires).values(STANDARD_DESIRES).onConflictDoNothing();
    await tx.insert(installation).values({ formatVersion: FORMAT_VERSION });
  });
}
