import { DAY_MS } from "@lhf/domain/cityTime";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import type { AccountRow } from "../../repositories/accounts";
import { extendSession, findSession, insertSession } from "../../repositories/sessions";
import { digest, newToken } from "../../security/secrets";

/** A session ends after this long without use. */
const SESSION_IDLE_MS = 90 * DAY_MS;

export type Session = { account: AccountRow; tokenHash: string };
export type NewSession = { account: AccountRow; token: string };

export async function openSession(
  db: Database,
  account: AccountRow,
  now: number,
): Promise<NewSession> {
  const token = newToken();
  await insertSession(db, {
    tokenHash: digest(token),
    userId: account.id,
    expiresAt: new Date(now + SESSION_IDLE_MS),
  });
  return { account, token };
}

export async function resumeSession(
  { db, clock }: Context,
  token: string,
): Promise<Session | undefined> {
  const tokenHash = digest(token);
  const now = clock.now();
  const found = await findSession(db, tokenHash, new Date(now));
  if (!found) return undefined;
  // Once a day at most, so that reading stays free of writes.
  if (found.expiresAt.getTime() <= now + SESSION_IDLE_MS - DAY_MS) {
    await extendSession(db, tokenHash, new Date(now + SESSION_IDLE_MS));
  }
  return { account: found.account, tokenHash };
}
