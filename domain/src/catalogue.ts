/** The catalogue as the API sends it. */

export const ZONES = ["centre", "south", "north", "east", "west"] as const;
export type Zone = (typeof ZONES)[number];

export const DESIRE_KINDS = ["mood", "zone", "attraction"] as const;
export type DesireKind = (typeof DESIRE_KINDS)[number];

export const MAX_ROOMS = 10_000;

/** A calendar day in the city, `YYYY-MM-DD`. */
export type CityDate = string;

/** `label` is English; `labelEs` is Mexican Spanish. */
export type Desire = {
  id: string;
  kind: DesireKind;
  label: string;
  labelEs: string;
  order: number;
};

/** Day 0 is Sunday. `open` and `close` are `HH:MM`, and mean nothing when `is24h`. */
export type OpenHours = { day: number; open: string; close: string; is24h: boolean };

export type Venue = {
  id: string;
  name: string;
  zone: Zone;
  lat: number;
  lon: number;
  addressText: string;
  openHours: OpenHours[];
  phoneForVenue?: string;
};

export type StayOption = { hours: number; label: string };

/** In MXN. */
export type StayPrice = { stayHours: number; amountCents: number };

export type RatingSummary = {
  /** 0 while unrated. */
  ratingAvg: number;
  ratingCount: number;
  /** How many ratings gave 1, 2, 3, 4 and 5 stars. */
  ratingSpread: number[];
};

export type Room = RatingSummary & {
  id: string;
  venueId: string;
  name: string;
  /** URLs relative to the server; see `photos.ts` for the other sizes. */
  photos: string[];
  /** Base64 ThumbHash of the first photo, shown while it loads. */
  coverHash?: string;
  attractions: string[];
  moods: string[];
  stayOptions: StayOption[];
  active: boolean;
  /** The prices of the day that was asked for. */
  prices: StayPrice[];
};

/** `GET /rooms`. `demo` says that the venues are invented. */
export type DayCatalogue = { date: CityDate; demo: boolean; venues: Venue[]; rooms: Room[] };

/** `GET /rooms/:id`. */
export type RoomOnDay = { date: CityDate; demo: boolean; venue: Venue; room: Room };
