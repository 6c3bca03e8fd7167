import { MINUTE_MS } from "@lhf/domain/cityTime";
import { CODE_MINUTES, type Language } from "@lhf/domain/memberApi";
import type { Context } from "../../context";
import { ensureAccount } from "../../repositories/accounts";
import {
  deleteCodeRequest,
  insertCodeRequest,
  lockCodeRequests,
  setTriesLeft,
} from "../../repositories/emailCodes";
import { digest, newEmailCode } from "../../security/secrets";
import { sendCode } from "../mail/sendCode";
import { Refusal } from "../refusals";
import { openSession } from "./sessions";

export const CODE_REQUEST_WINDOW_MS = 15 * MINUTE_MS;
const REQUESTS_PER_WINDOW = 5;
const TRIES_PER_CODE = 5;

const codeDigest = (email: string, code: string) => digest(`${email} ${code}`);

/** Never looks at accounts, so neither its answer nor its timing tells whether one exists. */
export async function requestCode(context: Context, email: string, language: Language) {
  const now = context.clock.now();
  const addressHash = digest(email);
  const code = newEmailCode();

  const id = await context.db.transaction(async (tx) => {
    const recent = await lockCodeRequests(tx, addressHash, new Date(now - CODE_REQUEST_WINDOW_MS));
    const blocking = recent[REQUESTS_PER_WINDOW - 1];
    if (blocking) {
      const waitMs = blocking.requestedAt.getTime() + CODE_REQUEST_WINDOW_MS - now;
      throw new Refusal("too_many_codes", {
        message: `An address gets ${REQUESTS_PER_WINDOW} codes in ${CODE_REQUEST_WINDOW_MS / MINUTE_MS} minutes. Use the last one, or wait.`,
        retryInSeconds: Math.ceil(waitMs / 1000),
      });
    }
    return insertCodeRequest(tx, {
      addressHash,
      codeHash: codeDigest(email, code),
      triesLeft: TRIES_PER_CODE,
      requestedAt: new Date(now),
    });
  });

  try {
    await sendCode(context, { to: email, code, language, serial: id });
  } catch (error) {
    // A code that never left uses up no request, and the one before it counts again.
    await deleteCodeRequest(context.db, id);
    throw error;
  }
}

type CodeProof = { email: string; code: string; ageConfirmedAt: number };

export async function signInWithCode(
  { db, clock }: Context,
  { email, code, ageConfirmedAt }: CodeProof,
) {
  const now = clock.now();
  // Refusals are returned, since throwing would roll back the try that was just counted.
  const outcome = await db.transaction(async (tx) => {
    const [latest] = await lockCodeRequests(
      tx,
      digest(email),
      new Date(now - CODE_MINUTES * MINUTE_MS),
    );
    if (!latest?.triesLeft) return new Refusal("code_expired");
    const right = latest.codeHash === codeDigest(email, code);
    await setTriesLeft(tx, latest.id, right ? 0 : latest.triesLeft - 1);
    if (!right) return new Refusal("code_wrong");

    const account = await ensureAccount(tx, {
      email,
      ageConfirmedAt: new Date(Math.min(ageConfirmedAt, now)),
      createdAt: new Date(now),
    });
    return openSession(tx, account, now);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
