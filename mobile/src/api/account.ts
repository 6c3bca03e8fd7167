/** Calls that need their answer now, and so are never queued. */
import type {
  Account,
  AccountPatch,
  CodeRequest,
  CodeSignIn,
  Language,
  Passkey,
  PasskeyOptions,
  PasskeyProof,
  SignedIn,
  SignOut,
} from "@lhf/domain/memberApi";
import i18next from "i18next";
import { SESSION_KIND } from "@/storage/sessionToken";
import { memberSync } from "@/store/memberStore";
import type { CallResult } from "@/sync/call";
import type { ApiRequest } from "@/sync/ports";
import { ApiError } from "./client";

async function dataOf<Data>(call: Promise<CallResult<Data>>) {
  const result = await call;
  if (result.kind === "ok") return result.data;
  throw new ApiError(result.status, result.code, result.fields);
}

const signInCall = <Data>(url: string, data: object) =>
  dataOf(memberSync.call<Data>({ method: "POST", url, data }));

const memberCall = <Data>(method: ApiRequest["method"], url: string, data?: object) =>
  dataOf(memberSync.callAsMember<Data>({ method, url, data }));

export const requestCode = (email: string) =>
  signInCall("/auth/email-code", {
    email,
    language: i18next.language as Language,
  } satisfies CodeRequest);

export const verifyCode = (body: CodeSignIn) =>
  signInCall<SignedIn>("/auth/email-code", { ...body, session: SESSION_KIND });

export const passkeyChallenge = <Options>() =>
  signInCall<PasskeyOptions<Options>>("/auth/passkey", {});

export const verifyPasskey = (proof: PasskeyProof) =>
  signInCall<SignedIn>("/auth/passkey", { ...proof, session: SESSION_KIND });

export const newPasskeyChallenge = <Options>() =>
  memberCall<PasskeyOptions<Options>>("POST", "/me/passkeys", {});

export const registerPasskey = (proof: PasskeyProof) =>
  memberCall<Passkey>("POST", "/me/passkeys", proof);

export const PASSKEYS_KEY = ["passkeys"];

export const passkeysQuery = (memberId: string) => ({
  queryKey: [...PASSKEYS_KEY, memberId],
  queryFn: () => memberCall<Passkey[]>("GET", "/me/passkeys"),
});

export const removePasskey = (id: string) =>
  memberCall("DELETE", `/me/passkeys/${encodeURIComponent(id)}`);

export const patchAccount = (patch: AccountPatch) => memberCall<Account>("PATCH", "/me", patch);

export const endSessions = (body: SignOut) => memberCall("POST", "/auth/sign-out", body);

export const eraseAccount = () => memberCall("DELETE", "/me");
