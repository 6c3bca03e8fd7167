/** Checks of whole records, run by the back office's forms and again by the server. */
import type { OpenHours, StayOption } from "./catalogue";
import {
  CATALOGUE_LIMITS,
  defaultStayLabel,
  isStayHours,
  PRICE_CENTS,
  tidyLine,
} from "./catalogueRules";
import { isCityDate } from "./cityTime";
import { fillRange, type RangeProblem } from "./dateRange";
import type { DesireInput, PriceFill, RoomInput, VenueInput } from "./editorApi";
import { isValidWindow } from "./hours";
import { positionProblem, type PositionProblem } from "./metroArea";
import { textProblem, type TextProblem } from "./text";
import type { AmountProblem } from "./typedAmount";

export const MAX_DESIRE_ORDER = 9_999;

export type EditorProblem =
  | TextProblem
  | PositionProblem
  | RangeProblem
  | AmountProblem
  | "required"
  | "invalid"
  | "repeated"
  | "too_many_items"
  | "not_a_number"
  | "not_a_date"
  | "not_hours"
  | "not_a_stay"
  | "stay_not_offered"
  | "unknown_venue"
  | "unknown_desire"
  | "unknown_photo"
  | "fixed_desire";

/** Keyed by the field's path, such as `stayOptions.1.hours`. */
export type Problems = Record<string, EditorProblem | undefined>;

export const foundProblems = (problems: Problems) =>
  Object.entries(problems).filter((entry): entry is [string, EditorProblem] => !!entry[1]);

export const problemsOfEach = <Item>(
  items: readonly Item[],
  check: (item: Item, position: number) => Problems,
): Problems => Object.assign({}, ...items.map(check));

const optionalLine = (text: string, limit: number) => textProblem(tidyLine(text), limit);
const requiredLine = (text: string, limit: number) =>
  tidyLine(text) === "" ? "required" : optionalLine(text, limit);

export function centsProblem(cents: number): AmountProblem | undefined {
  if (cents < 0) return "negative_price";
  return cents < PRICE_CENTS.min || cents > PRICE_CENTS.max ? "price_out_of_range" : undefined;
}

function positionProblems({ lat, lon }: VenueInput): Problems {
  const numberProblem = (value: number) => (Number.isFinite(value) ? undefined : "not_a_number");
  const unread: Problems = { lat: numberProblem(lat), lon: numberProblem(lon) };
  if (unread.lat || unread.lon) return unread;
  const problem = positionProblem({ lat, lon });
  return { [problem === "longitude_sign" ? "lon" : "lat"]: problem };
}

function windowProblem(window: OpenHours, week: OpenHours[]): EditorProblem | undefined {
  if (week.filter(({ day }) => day === window.day).length > 1) return "repeated";
  return isValidWindow(window) ? undefined : "not_hours";
}

/** Hours are reported by weekday: `openHours.1` is Monday. */
export const venueProblems = (venue: VenueInput): Problems => ({
  name: requiredLine(venue.name, CATALOGUE_LIMITS.nameLength),
  addressText: optionalLine(venue.addressText, CATALOGUE_LIMITS.addressLength),
  phoneForVenue: optionalLine(venue.phoneForVenue, CATALOGUE_LIMITS.phoneLength),
  ...positionProblems(venue),
  ...problemsOfEach(venue.openHours, (window) => ({
    [`openHours.${window.day}`]: windowProblem(window, venue.openHours),
  })),
});

function stayProblems(stays: StayOption[]): Problems {
  if (stays.length === 0) return { stayOptions: "required" };
  if (stays.length > CATALOGUE_LIMITS.staysPerRoom) return { stayOptions: "too_many_items" };
  return problemsOfEach(stays, ({ hours, label }, position) => {
    const isRepeat = stays.slice(0, position).some((other) => other.hours === hours);
    return {
      [`stayOptions.${position}.hours`]: !isStayHours(hours)
        ? "not_a_stay"
        : isRepeat
          ? "repeated"
          : undefined,
      [`stayOptions.${position}.label`]: optionalLine(label, CATALOGUE_LIMITS.labelLength),
    };
  });
}

export const roomProblems = (room: RoomInput): Problems => ({
  venueId: room.venueId ? undefined : "required",
  name: requiredLine(room.name, CATALOGUE_LIMITS.nameLength),
  photoIds: room.photoIds.length > CATALOGUE_LIMITS.photosPerRoom ? "too_many_items" : undefined,
  ...stayProblems(room.stayOptions),
});

export const desireProblems = ({ label, labelEs, order }: DesireInput): Problems => ({
  label: requiredLine(label, CATALOGUE_LIMITS.labelLength),
  labelEs: requiredLine(labelEs, CATALOGUE_LIMITS.labelLength),
  order:
    Number.isInteger(order) && order >= 0 && order <= MAX_DESIRE_ORDER ? undefined : "not_a_number",
});

function rangeProblems(fill: PriceFill): Problems {
  if (!isCityDate(fill.from)) return { from: "not_a_date" };
  if (!isCityDate(fill.until)) return { until: "not_a_date" };
  const range = fillRange(fill);
  if (!("problem" in range)) return {};
  return { [range.problem === "range_empty" ? "weekdays" : "until"]: range.problem };
}

export const fillProblems = (fill: PriceFill): Problems => ({
  ...rangeProblems(fill),
  prices: fill.prices.length === 0 ? "required" : undefined,
  ...problemsOfEach(fill.prices, ({ amountCents }, position) => ({
    [`prices.${position}.amountCents`]: centsProblem(amountCents),
  })),
});

/** The form in which a record is stored, which an export and import brings back unchanged. */
export const tidyVenue = (venue: VenueInput): VenueInput => ({
  ...venue,
  name: tidyLine(venue.name),
  addressText: tidyLine(venue.addressText),
  phoneForVenue: tidyLine(venue.phoneForVenue),
  openHours: venue.openHours
    .map((window) => (window.is24h ? { ...window, open: "00:00", close: "00:00" } : window))
    .sort((a, b) => a.day - b.day),
});

export const tidyRoom = (room: RoomInput): RoomInput => ({
  ...room,
  name: tidyLine(room.name),
  moods: [...new Set(room.moods)],
  attractions: [...new Set(room.attractions)],
  photoIds: [...new Set(room.photoIds)],
  stayOptions: room.stayOptions
    .map(({ hours, label }) => ({ hours, label: tidyLine(label) || defaultStayLabel(hours) }))
    .sort((a, b) => a.hours - b.hours),
});

export const tidyDesire = (desire: DesireInput): DesireInput => ({
  ...desire,
  label: tidyLine(desire.label),
  labelEs: tidyLine(desire.labelEs),
});
