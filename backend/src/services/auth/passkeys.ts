import { MINUTE_MS } from "@lhf/domain/cityTime";
import type { Passkey } from "@lhf/domain/memberApi";
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from "@simplewebauthn/server";
import { z } from "zod";
import { NEUTRAL_NAME } from "../../config/signInSettings";
import type { Context } from "../../context";
import { lockAccount, type AccountRow } from "../../repositories/accounts";
import * as stored from "../../repositories/passkeys";
import { asMember } from "../member/account";
import { Refusal } from "../refusals";
import type { RelyingParty } from "./relyingParty";
import { openSession } from "./sessions";

const CHALLENGE_MS = 5 * MINUTE_MS;
const MAX_PASSKEYS = 20;

// On first use, to keep the server's start short.
const loadWebAuthn = () => import("@simplewebauthn/server");

export const passkeyAnswer = ({ id, createdAt }: stored.PasskeyRow): Passkey => ({
  id,
  createdAt: createdAt.toISOString(),
});

/** The library says why a proof is bad by throwing, and the reason is not for the caller. */
async function orRefuse<Result>(check: () => Result | Promise<Result>) {
  try {
    return await check();
  } catch {
    throw new Refusal("passkey_refused");
  }
}

const keepChallenge = ({ db, clock }: Context, challenge: string, userId: string | null) =>
  stored.insertChallenge(db, {
    challenge,
    userId,
    expiresAt: new Date(clock.now() + CHALLENGE_MS),
  });

/** Uses up the challenge that a proof answers, and gives what the proof must then match. */
async function expectationsFor(
  { db, clock }: Context,
  site: RelyingParty,
  { clientDataJSON }: { clientDataJSON: string },
  userId: string | null,
) {
  const { decodeClientDataJSON } = await import("@simplewebauthn/server/helpers");
  const challenge = await orRefuse(() =>
    z.base64url().parse(decodeClientDataJSON(clientDataJSON).challenge),
  );
  if (!(await stored.takeChallenge(db, challenge, userId, new Date(clock.now())))) {
    throw new Refusal("passkey_refused");
  }
  return { expectedChallenge: challenge, expectedOrigin: site.origins, expectedRPID: site.id };
}

function checkRoomForAnother(held: stored.PasskeyRow[]) {
  if (held.length < MAX_PASSKEYS) return;
  const message = `An account holds ${MAX_PASSKEYS} passkeys at most. Remove one first.`;
  throw new Refusal("passkeys_full", { message });
}

export async function beginAddingPasskey(
  context: Context,
  site: RelyingParty,
  account: AccountRow,
) {
  const held = await stored.passkeysOf(context.db, account.id);
  checkRoomForAnother(held);
  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: NEUTRAL_NAME,
    rpID: site.id,
    userID: new TextEncoder().encode(account.id),
    userName: account.email,
    userDisplayName: account.email,
    timeout: CHALLENGE_MS,
    excludeCredentials: held.map(({ id }) => ({ id })),
    // Discoverable, so that signing in names no address; verified, since phones get borrowed.
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await keepChallenge(context, options.challenge, account.id);
  return options;
}

export async function addPasskey(
  context: Context,
  site: RelyingParty,
  userId: string,
  response: RegistrationResponseJSON,
) {
  const expected = await expectationsFor(context, site, response.response, userId);
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const { registrationInfo } = await orRefuse(() =>
    verifyRegistrationResponse({ response, ...expected }),
  );
  if (!registrationInfo) throw new Refusal("passkey_refused");

  const { id, publicKey, counter } = registrationInfo.credential;
  const passkey = {
    id,
    userId,
    publicKey: Buffer.from(publicKey).toString("base64url"),
    counter,
    createdAt: new Date(context.clock.now()),
  };
  await asMember(context, userId, async (tx) => {
    checkRoomForAnother(await stored.passkeysOf(tx, userId));
    if (!(await stored.insertPasskey(tx, passkey))) throw new Refusal("passkey_refused");
  });
  return passkeyAnswer(passkey);
}

export async function beginPasskeySignIn(context: Context, site: RelyingParty) {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: site.id,
    timeout: CHALLENGE_MS,
    userVerification: "required",
  });
  await keepChallenge(context, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  context: Context,
  site: RelyingParty,
  response: AuthenticationResponseJSON,
) {
  const expected = await expectationsFor(context, site, response.response, null);
  const passkey = await stored.findPasskey(context.db, response.id);
  if (!passkey) throw new Refusal("passkey_refused");
  const credential = { ...passkey, publicKey: Buffer.from(passkey.publicKey, "base64url") };
  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const { verified, authenticationInfo } = await orRefuse(() =>
    verifyAuthenticationResponse({ response, credential, ...expected }),
  );
  if (!verified) throw new Refusal("passkey_refused");

  return context.db.transaction(async (tx) => {
    const account = await lockAccount(tx, passkey.userId);
    if (!account) throw new Refusal("passkey_refused");
    await stored.saveCounter(tx, passkey.id, authenticationInfo.newCounter);
    return openSession(tx, account, context.clock.now());
  });
}
