import { endSessions, eraseAccount, PASSKEYS_KEY } from "@/api/account";
import { refreshCatalogue } from "@/api/catalogue";
import { queryClient } from "@/api/queryClient";
import { CATALOGUE, saveLater } from "@/api/savedQuery";
import { forgetPhotos } from "@/components/ui/Photo";
import { clearAnswers } from "@/storage/answerCache";
import { clearPicks } from "@/store/compareStore";
import { memberSync } from "@/store/memberStore";
import { usePositionStore } from "@/store/positionStore";
import { usePreferencesStore } from "@/store/preferencesStore";
import { useSearchStore } from "@/store/searchStore";
import { dropOrphanToken } from "./lifecycle";

/** The catalogue shows within this time that a deleted account's ratings are gone. */
const AVERAGES_LAG_MS = 2_000;

/** Keeps the days' catalogues, which say nothing of who looked at them. */
async function forgetViewedRooms() {
  queryClient.removeQueries({ queryKey: [CATALOGUE, "room"] });
  await clearAnswers();
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: [CATALOGUE] })) {
    if (state.data) saveLater(String(queryKey[2]), state.data, state.dataUpdatedAt);
  }
}

/** What a member leaves on the device besides their records. */
function eraseTraces() {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSearchStore.setState(useSearchStore.getInitialState());
  clearPicks();
  usePositionStore.persist.clearStorage();
  queryClient.removeQueries({ queryKey: PASSKEYS_KEY });
  return Promise.allSettled([forgetViewedRooms(), forgetPhotos()]);
}

/** Works offline. Unsent changes are discarded, so ask first. */
export async function signOut() {
  await memberSync.signOut();
  await eraseTraces();
  void memberSync.send().then(dropOrphanToken);
}

async function forgetMember() {
  await memberSync.forgetMember();
  await Promise.all([eraseTraces(), dropOrphanToken()]);
}

export async function signOutEverywhere() {
  await endSessions({ everywhere: true });
  await forgetMember();
}

export async function deleteAccount() {
  await eraseAccount();
  await forgetMember();
  setTimeout(refreshCatalogue, AVERAGES_LAG_MS);
}
