import { readFile } from "node:fs/promises";
import type { Account } from "@lhf/domain/memberApi";
import type { InjectOptions } from "fastify";
import type { Context } from "../context";
import { ensureAccount, addEditor } from "../repositories/accounts";
import type { Api } from "../routes/api";
import { openSession } from "../services/auth/sessions";
import { lettersInOutbox } from "../services/mail/outbox";
import { accountAnswer } from "../services/member/account";

type Backend = { app: Api; context: Context };
type Headers = Record<string, string>;

/** Settings for a server that is sent far more from one address than any network would send. */
export const UNLIMITED_RATES = { SIGN_IN_RATE_LIMIT: "1000000", WRITE_RATE_LIMIT: "1000000" };

export const codeIn = (mail: string) => /\r?\n\r?\n[^]*?\b(\d{6})\b/.exec(mail)?.[1];

/** The code in the outbox's latest mail to this address. */
export async function mailedCode(dataDir: string, email: string) {
  const latest = (await lettersInOutbox(dataDir, email.trim().toLowerCase())).at(-1);
  return latest && codeIn(await readFile(latest.path, "utf8"));
}

/** Calls under /api/v1, each with `headers`. */
export function clientOf(app: Api, headers: Headers = {}) {
  const call = (method: InjectOptions["method"]) => (path: string, body?: object, more?: Headers) =>
    app.inject({ method, url: `/api/v1${path}`, body, headers: { ...headers, ...more } });
  return {
    get: call("GET"),
    post: call("POST"),
    put: call("PUT"),
    patch: call("PATCH"),
    delete: call("DELETE"),
  };
}

export type TestMember = ReturnType<typeof clientOf> & { user: Account; headers: Headers };

/** A new session of the member at this address, opened without a code. */
export async function openMemberSession(context: Context, email: string) {
  const now = new Date(context.clock.now());
  const account = await ensureAccount(context.db, { email, ageConfirmedAt: now, createdAt: now });
  const { token } = await openSession(context.db, account, now.getTime());
  return { user: accountAnswer(account), headers: { authorization: `Bearer ${token}` } };
}

export async function signedInMember(
  { app, context }: Backend,
  email = "ana@example.mx",
): Promise<TestMember> {
  const session = await openMemberSession(context, email);
  return { ...clientOf(app, session.headers), ...session };
}

export async function signedInEditor(backend: Backend, email = "editor@example.mx") {
  await addEditor(backend.context.db, email);
  return signedInMember(backend, email);
}
