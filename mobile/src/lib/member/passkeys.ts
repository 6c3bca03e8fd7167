import type { create, get } from "react-native-passkeys";
import {
  newPasskeyChallenge,
  passkeyChallenge,
  registerPasskey,
  verifyPasskey,
} from "@/api/account";
import { ApiError } from "@/api/client";

const loadLibrary = () =>
  import("react-native-passkeys").catch(() => {
    throw new ApiError(0, "offline");
  });

/** Platforms do not say whether the person cancelled or had no passkey. */
async function ceremony<Response>(prompt: Promise<Response | null>, failure: string) {
  const response = await prompt.catch(() => null);
  if (!response) throw new ApiError(0, failure);
  return response;
}

export async function provePasskey() {
  const [library, { options }] = await Promise.all([
    loadLibrary(),
    passkeyChallenge<Parameters<typeof get>[0]>(),
  ]);
  return verifyPasskey({ response: await ceremony(library.get(options), "passkey_unused") });
}

export async function createPasskey() {
  const [library, { options }] = await Promise.all([
    loadLibrary(),
    newPasskeyChallenge<Parameters<typeof create>[0]>(),
  ]);
  // We need no extension, and the library raises an alert for each that a browser lacks.
  const { extensions, ...request } = options;
  return registerPasskey({
    response: await ceremony(library.create(request), "passkey_not_created"),
  });
}
