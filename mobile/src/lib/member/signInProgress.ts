/** How far a sign-in has got. Browsers often reload a tab while its user fetches the code. */
import { MINUTE_MS } from "@lhf/domain/cityTime";
import type { RoomSummary } from "@lhf/domain/member";
import { CODE_MINUTES } from "@lhf/domain/memberApi";
import { router, type Href } from "expo-router";
import { Platform } from "react-native";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

/** What only a member can do, as data, so that it can wait through a reload. */
export type MemberAction = { favourite: RoomSummary } | { open: Href };

type Progress = {
  action?: MemberAction;
  /** The page that asked for the sign-in: after a reload there is none to go back to. */
  from?: string;
  code?: { email: string; sentAt: number };
};

const IS_WEB = Platform.OS === "web";
const none = (): Progress => ({});

// The tab's own storage, which goes when the tab does.
const progress = IS_WEB
  ? createStore(
      persist(none, {
        name: "sign-in",
        version: 1,
        storage: createJSONStorage(() => sessionStorage),
      }),
    )
  : createStore(none);

export function openSignIn(action?: MemberAction) {
  const here = IS_WEB ? location.pathname + location.search : undefined;
  if (here === "/sign-in") return;
  progress.setState({ action, from: here });
  router.navigate("/sign-in");
}

export function leaveSignIn() {
  if (router.canGoBack()) router.back();
  else router.replace((progress.getState().from ?? "/") as Href);
}

/** Hands over the interrupted action, once. Leaving Account without signing in abandons it. */
export function takeInterruptedAction() {
  const { action } = progress.getState();
  progress.setState(none(), true);
  return action;
}

/** Given no address, forgets the last one. */
export const noteCodeSent = (email?: string) =>
  progress.setState({ code: email ? { email, sentAt: Date.now() } : undefined });

/** The address whose code is awaited, while that code is still good. */
export function addressAwaitingCode() {
  const { code } = progress.getState();
  return code && Date.now() - code.sentAt < CODE_MINUTES * MINUTE_MS ? code.email : undefined;
}
