import { DISTANCE_LIMIT_KM } from "@lhf/domain/distance";
import { LAYOUTS, type Layout, type Preferences } from "@lhf/domain/member";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { savedState } from "@/storage/savedState";

export type PreferenceValues = Omit<Preferences, "updatedAt">;

const isLimit = (km: unknown) =>
  Number.isInteger(km) &&
  Number(km) >= DISTANCE_LIMIT_KM.min &&
  Number(km) <= DISTANCE_LIMIT_KM.max;

/** The limit and layout in force, for guests and members alike. */
export const usePreferencesStore = create<PreferenceValues>()(
  persist(
    (): PreferenceValues => ({ distanceKm: DISTANCE_LIMIT_KM.initial, layout: "list" }),
    savedState<PreferenceValues>("preferences", {
      distanceKm: isLimit,
      layout: (value) => LAYOUTS.includes(value as Layout),
    }),
  ),
);
