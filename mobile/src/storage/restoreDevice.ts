import { restoreSavedQueries } from "@/api/savedQuery";
import { restoreMember } from "@/lib/member/lifecycle";
import { useDeviceStore } from "@/store/deviceStore";
import { usePositionStore } from "@/store/positionStore";
import { usePreferencesStore } from "@/store/preferencesStore";

/** Reads what the first screen needs from storage. Nothing here waits for the network. */
export const restoreDevice = () =>
  Promise.allSettled([
    useDeviceStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
    usePositionStore.persist.rehydrate(),
    restoreSavedQueries(),
    restoreMember(),
  ]);
