import { isUsableFix, type Fix } from "@lhf/domain/position";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { number, shape } from "@/api/answerShapes";
import { savedState } from "@/storage/savedState";
import { useNow } from "./clockStore";

export type PositionProblem = "denied" | "switchedOff" | "timedOut";

type PositionState = { fix: Fix | null; status: "locating" | "located" | PositionProblem };

const isFix = shape({ lat: number, lon: number, at: number });

/** The last position. It stays on the device; only Ride passes it on. */
export const usePositionStore = create<PositionState>()(
  persist(
    (): PositionState => ({ fix: null, status: "locating" }),
    savedState<PositionState>("position", {
      fix: (value) => isFix(value) && isUsableFix(value as Fix, Date.now()),
    }),
  ),
);

/** Where the user is, or `null` when that is not known well enough to show a distance. */
export function useOrigin(): Fix | null {
  const now = useNow();
  return usePositionStore(({ fix }) => (fix && isUsableFix(fix, now) ? fix : null));
}

/** Why there is no position; `undefined` while one is still being looked for. */
export const usePositionProblem = () =>
  usePositionStore(({ status }) =>
    status === "locating" || status === "located" ? undefined : status,
  );
