import type { Account } from "@lhf/domain/memberApi";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import {
  deleteUser,
  lockAccount,
  removeEditor,
  type AccountRow,
} from "../../repositories/accounts";
import { deleteCodeRequestsOf } from "../../repositories/emailCodes";
import { ratingsOf } from "../../repositories/memberRecords";
import { recomputeRatingSummaries } from "../../repositories/ratingSummaries";
import { digest } from "../../security/secrets";
import { discardLetters, lettersInOutbox } from "../mail/outbox";
import { Refusal } from "../refusals";

export const accountAnswer = (account: AccountRow): Account => ({
  id: account.id,
  email: account.email,
  phone: account.phone,
  ageConfirmedAt: account.ageConfirmedAt.toISOString(),
  createdAt: account.createdAt.toISOString(),
  isEditor: account.isEditor,
});

/** A transaction during which nothing else of this member's changes, in any process. */
export const asMember = <Result>(
  { db }: Context,
  userId: string,
  work: (tx: Database) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    if (!(await lockAccount(tx, userId))) throw new Refusal("unauthenticated");
    return work(tx);
  });

export async function deleteAccount(context: Context, { id, email }: AccountRow) {
  await asMember(context, id, async (tx) => {
    const ratedRooms = (await ratingsOf(tx, id)).map(({ roomId }) => roomId);
    await deleteUser(tx, id);
    await removeEditor(tx, email);
    await recomputeRatingSummaries(tx, ratedRooms);
  });
  // Outside the transaction: a sign-in locks its code first and the account second.
  await deleteCodeRequestsOf(context.db, digest(email));
  await discardLetters(await lettersInOutbox(context.config.dataDir, email));
}
