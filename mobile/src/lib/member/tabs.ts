import type { SyncPorts } from "@/sync/ports";

export type Tabs = Pick<SyncPorts, "exclusive"> & {
  /** Reports rows that another tab changed, or none when any may have. Returns the way to stop. */
  watch(onChange: (keys?: string[]) => void): () => void;
};

/** A phone runs one copy of the app. */
export const tabs: Tabs = { exclusive: (work) => work(), watch: () => () => undefined };
