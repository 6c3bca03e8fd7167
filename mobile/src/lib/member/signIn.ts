import type { SignedIn } from "@lhf/domain/memberApi";
import { t } from "i18next";
import { create } from "zustand";
import { verifyCode } from "@/api/account";
import { showToast } from "@/lib/toast";
import { saveToken } from "@/storage/sessionToken";
import { useDeviceStore } from "@/store/deviceStore";
import { memberSync, useIsMember } from "@/store/memberStore";
import { createPasskey, provePasskey } from "./passkeys";
import { noteCodeSent } from "./signInProgress";

const useIsSettlingIn = create(() => false);

/** True once the member's data has had its chance to arrive, as the next action may rely on it. */
export function useIsSignInDone() {
  const isSettlingIn = useIsSettlingIn();
  return useIsMember() && !isSettlingIn;
}

async function startSession({ token, user }: SignedIn, withPasskey = false) {
  useIsSettlingIn.setState(true);
  try {
    noteCodeSent(undefined);
    await saveToken(token);
    await memberSync.signIn(user);
    const lacksPasskey = withPasskey && !(await createPasskey().catch(() => undefined));
    showToast(t(lacksPasskey ? "account.signedInNoPasskey" : "account.signedIn"));
  } finally {
    useIsSettlingIn.setState(false);
  }
}

type CodeEntry = { email: string; code: string; withPasskey: boolean };

export async function signInWithCode({ email, code, withPasskey }: CodeEntry) {
  // The age gate stands before every screen.
  const ageConfirmedAt = useDeviceStore.getState().ageConfirmedAt!;
  await startSession(await verifyCode({ email, code, ageConfirmedAt }), withPasskey);
}

export const signInWithPasskey = async () => startSession(await provePasskey());
