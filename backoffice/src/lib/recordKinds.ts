/** Each record as its form's fields hold it: numbers stay text until they are saved. */
import type { DesireInput, RoomInput, VenueInput } from "@lhf/domain/editorApi";
import { defaultStayLabel } from "@lhf/domain/catalogueRules";
import { desireProblems, roomProblems, venueProblems } from "@lhf/domain/editorRules";
import { desireCalls, roomCalls, venueCalls } from "@/api/records";
import type { RecordKind } from "@/hooks/useRecordForm";
import { typedNumber } from "./typedNumber";

export const DAY_MODES = ["allDay", "window", "closed"] as const;
type DayValues = { mode: (typeof DAY_MODES)[number]; open: string; close: string };

/** `openHours` has all seven days, Sunday first. */
export type VenueValues = Omit<VenueInput, "lat" | "lon" | "openHours"> & {
  lat: string;
  lon: string;
  openHours: DayValues[];
};

export const BLANK_VENUE: VenueInput = {
  name: "",
  zone: "centre",
  lat: NaN,
  lon: NaN,
  addressText: "",
  phoneForVenue: "",
  openHours: [],
};

const numberText = (value: number) => (Number.isNaN(value) ? "" : String(value));

export const VENUE_KIND: RecordKind<VenueInput, VenueValues> = {
  calls: venueCalls,
  problemsOf: venueProblems,
  toValues: ({ name, zone, lat, lon, addressText, phoneForVenue, openHours }) => ({
    name,
    zone,
    addressText,
    phoneForVenue,
    lat: numberText(lat),
    lon: numberText(lon),
    openHours: Array.from({ length: 7 }, (_, weekday) => {
      const window = openHours.find(({ day }) => day === weekday);
      if (window && !window.is24h)
        return { mode: "window", open: window.open, close: window.close };
      return { mode: window ? "allDay" : "closed", open: "", close: "" };
    }),
  }),
  toInput: (values) => ({
    ...values,
    lat: typedNumber(values.lat),
    lon: typedNumber(values.lon),
    openHours: values.openHours.flatMap(({ mode, open, close }, day) =>
      mode === "closed" ? [] : [{ day, open, close, is24h: mode === "allDay" }],
    ),
  }),
};

export type RoomValues = Omit<RoomInput, "stayOptions"> & {
  stayOptions: { hours: string; label: string }[];
};

export const blankRoom = (venueId = ""): RoomInput => ({
  venueId,
  name: "",
  moods: [],
  attractions: [],
  stayOptions: [{ hours: 4, label: "" }],
  photoIds: [],
  active: true,
});

export const ROOM_KIND: RecordKind<RoomInput & { allowClear?: boolean }, RoomValues> = {
  calls: roomCalls,
  problemsOf: roomProblems,
  toValues: ({ venueId, name, moods, attractions, stayOptions, photoIds, active }) => ({
    venueId,
    name,
    moods,
    attractions,
    photoIds,
    active,
    // Shown blank, or changing 4 to 6 hours would leave the label "4 h" behind.
    stayOptions: stayOptions.map(({ hours, label }) => ({
      hours: String(hours),
      label: label === defaultStayLabel(hours) ? "" : label,
    })),
  }),
  toInput: (values) => ({
    ...values,
    stayOptions: values.stayOptions.map(({ hours, label }) => ({
      hours: typedNumber(hours),
      label,
    })),
  }),
};

export const DESIRE_KIND: RecordKind<DesireInput, Omit<DesireInput, "order"> & { order: string }> =
  {
    calls: desireCalls,
    problemsOf: desireProblems,
    toValues: ({ kind, label, labelEs, order }) => ({ kind, label, labelEs, order: String(order) }),
    toInput: (values) => ({ ...values, order: typedNumber(values.order) }),
  };
