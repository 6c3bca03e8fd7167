import { create } from "zustand";
import { persist } from "zustand/middleware";
import { savedState } from "@/storage/savedState";

export const LANGUAGES = ["es", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

type DeviceState = {
  ageConfirmedAt: string | null;
  locationExplained: boolean;
  /** `null` follows the device. */
  language: Language | null;
};

/** What this device has been told. It is never synced. */
export const useDeviceStore = create<DeviceState>()(
  persist(
    (): DeviceState => ({ ageConfirmedAt: null, locationExplained: false, language: null }),
    savedState<DeviceState>("device", {
      ageConfirmedAt: (value) => typeof value === "string" && !Number.isNaN(Date.parse(value)),
      locationExplained: (value) => value === true,
      language: (value) => LANGUAGES.includes(value as Language),
    }),
  ),
);
