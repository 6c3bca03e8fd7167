import type { EditorOverview } from "@lhf/domain/editorApi";
import type { CodeRequest, CodeSignIn, PasskeyOptions, PasskeyProof } from "@lhf/domain/memberApi";
import type { PublicKeyCredentialRequestOptionsJSON } from "@simplewebauthn/browser";
import { queryOptions } from "@tanstack/react-query";
import { api, ApiError, bodyOf, hasCode } from "./client";

export type Access = EditorOverview | "unauthenticated" | "not_editor";

/** Being locked out is an answer, so it stands while the question is asked again. */
export const overviewQuery = queryOptions({
  queryKey: ["overview"],
  queryFn: (): Promise<Access> =>
    api.get<EditorOverview>("/editor/overview").then(bodyOf, (error: unknown) => {
      if (hasCode(error, "unauthenticated")) return "unauthenticated";
      if (hasCode(error, "not_editor")) return "not_editor";
      throw error;
    }),
  // "Today" rolls over while the page is open.
  refetchInterval: 5 * 60_000,
});

export const requestCode = (request: CodeRequest) => api.post("/auth/email-code", request);

export const signInWithCode = (email: string, code: string) =>
  api.post("/auth/email-code", {
    email,
    code,
    ageConfirmedAt: new Date().toISOString(),
    session: "cookie",
  } satisfies CodeSignIn);

export async function signInWithPasskey() {
  const [{ startAuthentication }, { data }] = await Promise.all([
    import("@simplewebauthn/browser"),
    api.post<PasskeyOptions<PublicKeyCredentialRequestOptionsJSON>>("/auth/passkey", {}),
  ]);
  const response = await startAuthentication({ optionsJSON: data.options }).catch((error) => {
    throw new ApiError({ code: "passkey_refused", message: String(error) });
  });
  await api.post("/auth/passkey", { response, session: "cookie" } satisfies PasskeyProof);
}

export const signOut = () => api.post("/auth/sign-out", {});

export const removeDemo = () => api.delete("/editor/demo", { timeout: 0 });
