import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";
import { makingRoomFor } from "./answerCache";

type Checks<State> = { [Field in keyof State]?: (value: unknown) => boolean };

/**
 * Options for zustand's `persist` that save the fields named in `checks`. A saved value that fails
 * its check is dropped. `restoreDevice` does the first read.
 */
export function savedState<State extends object>(
  name: string,
  checks: Checks<State>,
): PersistOptions<State, Partial<State>> {
  const soundFields = (state: unknown) =>
    Object.fromEntries(
      Object.entries(state ?? {}).filter(([field, value]) => checks[field as keyof State]?.(value)),
    ) as Partial<State>;
  return {
    name,
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => makingRoomFor(() => AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    })),
    partialize: soundFields,
    merge: (saved, initial) => ({ ...initial, ...soundFields(saved) }),
  };
}
