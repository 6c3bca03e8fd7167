import { onForeground } from "@/lib/foreground";
import { ROW_PREFIX } from "@/sync/rows";
import type { Tabs } from "./tabs";

const GATHER_MS = 30;

export const tabs: Tabs = {
  // Plain HTTP has no locks. Two tabs may then send one change, which the server recognises.
  exclusive: async (work) =>
    navigator.locks ? await navigator.locks.request("member-queue", work) : work(),

  watch(onChange) {
    // A refresh in another tab raises an event for each of its rows.
    const changed = new Set<string>();
    const report = () => {
      onChange([...changed]);
      changed.clear();
    };
    const onStorage = ({ key }: StorageEvent) => {
      if (key === null) return onChange();
      if (!key.startsWith(ROW_PREFIX)) return;
      if (changed.size === 0) setTimeout(report, GATHER_MS);
      changed.add(key);
    };
    window.addEventListener("storage", onStorage);
    // A page in the back-forward cache hears no events.
    const stopListening = onForeground(() => onChange());
    return () => {
      window.removeEventListener("storage", onStorage);
      stopListening();
    };
  },
};
