import { useStore } from "zustand";
import { applyRatingSummary } from "@/api/catalogue";
import { memberTransport } from "@/api/memberTransport";
import { newId } from "@/lib/ids";
import { tabs } from "@/lib/member/tabs";
import { memberStorage } from "@/storage/memberStorage";
import { createSyncEngine, type SyncState } from "@/sync/engine";
import { useNow } from "./clockStore";

export const memberSync = createSyncEngine({
  storage: memberStorage,
  transport: memberTransport,
  deviceNow: () => Date.now(),
  newId,
  exclusive: tabs.exclusive,
  schedule(work, delayMs) {
    const timer = setTimeout(work, delayMs);
    return () => clearTimeout(timer);
  },
  onRatingSummary: applyRatingSummary,
});

/** The session, and the member's data with their waiting changes laid over it. */
export const useMember = <Slice>(select: (state: SyncState) => Slice) =>
  useStore(memberSync.store, select);

export const memberState = () => memberSync.store.getState();

export const useIsMember = () => useMember(({ account }) => account !== null);

/** The time by the server's clock, which is the one that judges visits and ratings. */
export const useMemberNow = () => useNow() + useMember(({ clockOffsetMs }) => clockOffsetMs);
