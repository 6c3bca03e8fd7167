import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { editors, users } from "../db/schema/accounts";

export type AccountRow = typeof users.$inferSelect & { isEditor: boolean };

export const accountColumns = {
  ...getTableColumns(users),
  isEditor: sql<boolean>`exists (select from editors where editors.email = users.email)`,
};

/** The account at this address, which is made if there is none. */
export async function ensureAccount(db: Database, user: typeof users.$inferInsert) {
  const [account] = await db
    .insert(users)
    .values(user)
    // An update that changes nothing still returns the row.
    .onConflictDoUpdate({ target: users.email, set: { email: user.email } })
    .returning(accountColumns);
  return account!;
}

/** Makes one member's writes take turns. Gives nothing if the account has just been deleted. */
export async function lockAccount(tx: Database, userId: string): Promise<AccountRow | undefined> {
  const [account] = await tx
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  return account;
}

export async function savePhone(db: Database, userId: string, phone: string | null) {
  await db.update(users).set({ phone }).where(eq(users.id, userId));
}

export async function deleteUser(db: Database, userId: string) {
  await db.delete(users).where(eq(users.id, userId));
}

export async function addEditor(db: Database, email: string) {
  await db.insert(editors).values({ email }).onConflictDoNothing();
}

/** Whether the address was an editor's. */
export const removeEditor = async (db: Database, email: string) =>
  (await db.delete(editors).where(eq(editors.email, email)).returning()).length > 0;

export const listEditors = async (db: Database) =>
  (await db.select().from(editors).orderBy(editors.email)).map(({ email }) => email);
