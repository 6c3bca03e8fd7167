import { router } from "expo-router";
import { memberState } from "@/store/memberStore";

let interrupted: (() => unknown) | undefined;

/** Runs `action` now for a member. A guest goes to Account, and it runs once they are back. */
export function asMember(action?: () => unknown) {
  if (memberState().account) return void action?.();
  interrupted = action;
  router.navigate("/sign-in");
}

/** Hands over the interrupted action, once. Leaving Account without signing in abandons it. */
export function takeInterruptedAction() {
  const action = interrupted;
  interrupted = undefined;
  return action;
}
