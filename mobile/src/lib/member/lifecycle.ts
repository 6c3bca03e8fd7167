import { onlineManager } from "@tanstack/react-query";
import { t } from "i18next";
import { onForeground } from "@/lib/foreground";
import { showToast } from "@/lib/toast";
import { saveToken } from "@/storage/sessionToken";
import { memberState, memberSync } from "@/store/memberStore";
import { openSignIn } from "./signInProgress";
import { syncPreferences } from "./preferenceSync";
import { tabs } from "./tabs";

let memberScreensInView = 0;

/** Marks a screen of the member's own data as being in view. Returns the way to unmark it. */
export function enterMemberScreen() {
  memberScreensInView++;
  void memberSync.refresh();
  return () => void memberScreensInView--;
}

/** The keychain outlives both the session and, on iOS, the app's own storage. */
export async function dropOrphanToken() {
  if (!memberState().account) await saveToken(undefined).catch(() => undefined);
}

export async function restoreMember() {
  await memberSync.load();
  void dropOrphanToken();
}

function onSessionEnded() {
  void dropOrphanToken();
  showToast(t("sync.sessionEnded"));
  // Someone who is only searching is not interrupted.
  if (memberState().paused > 0 || memberScreensInView > 0) openSignIn();
}

/** Keeps the member's data in step with the server and other tabs. Returns the way to stop. */
export function runMemberSync() {
  const refresh = () => void memberSync.refresh();
  const stops = [
    syncPreferences(),
    memberSync.onExpiry(onSessionEnded),
    onForeground(refresh),
    onlineManager.subscribe((isOnline) => isOnline && refresh()),
    tabs.watch((keys) => void memberSync.load(keys)),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
