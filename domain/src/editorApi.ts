/** The back office's calls, under `/api/v1/editor`. None of them carries member data. */
import type { CityDate, Desire, OpenHours, StayOption, StayPrice, Zone } from "./catalogue";

export const PAGE_SIZE = 25;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_PRICE_EDITS = 500;

/** The refusals of these calls, each with its HTTP status. */
export const EDITOR_ERRORS = {
  /** `fields` names each field with an `EditorProblem`. */
  invalid: 400,
  not_found: 404,
  /** Someone else saved since this editor loaded the record. */
  stale: 409,
  /** The save drops a stay that has prices. Send it again with `allowClear`. */
  clears_prices: 409,
  /** No venue is added while the demo is loaded. */
  demo_loaded: 409,
  catalogue_full: 409,
} as const;
export type EditorErrorCode = keyof typeof EDITOR_ERRORS;

/** `GET /overview`. `DELETE /demo` removes the demo and answers 204. */
export type EditorOverview = { demo: boolean; today: CityDate };

/** `page` counts from 1. Past the end, the last page is sent. */
export type Page<Item> = { items: Item[]; page: number; total: number };

/** A `PUT` names the version that it was typed over. */
export type Versioned = { version: number };
export type Stored<Input> = Input & Versioned & { id: string };

/** `POST /venues`, `PUT /venues/:id`. A day without hours is closed. */
export type VenueInput = {
  name: string;
  zone: Zone;
  lat: number;
  lon: number;
  addressText: string;
  phoneForVenue: string;
  openHours: OpenHours[];
};
export type EditorVenue = Stored<VenueInput>;

/** `GET /venues?q=&page=` */
export type VenueRow = Pick<EditorVenue, "id" | "name" | "zone" | "addressText"> & {
  hasHours: boolean;
  roomCount: number;
};

/** `POST /rooms`, `PUT /rooms/:id`. The first photo is the cover; `POST /photos` gives the ids. */
export type RoomInput = {
  venueId: string;
  name: string;
  moods: string[];
  attractions: string[];
  stayOptions: StayOption[];
  photoIds: string[];
  active: boolean;
};
export type EditorRoom = Stored<RoomInput>;

export const ROOM_FILTERS = ["all", "runningOut", "inactive"] as const;
export type RoomFilter = (typeof ROOM_FILTERS)[number];

/** `GET /rooms?q=&venueId=&show=&page=` */
export type RoomRow = Pick<EditorRoom, "id" | "name" | "active"> & {
  venueName: string;
  zone: Zone;
  stayHours: number[];
  /** The address of the first photo, small. */
  cover?: string;
  /** Set when an active room's prices run out within the warning period. */
  unpricedFrom?: CityDate;
};
/** `counts` says how many rooms each filter would show for this search. */
export type RoomPage = Page<RoomRow> & { counts: Record<RoomFilter, number> };

/** `POST /desires`, `PUT /desires/:id`. Zones are fixed, and a desire keeps its kind. */
export type DesireInput = Omit<Desire, "id">;
export type EditorDesire = Stored<DesireInput>;

/** `GET /rooms/:id/prices?from=&until=` */
export type DatedPrice = StayPrice & { date: CityDate };

/** `PATCH /rooms/:id/prices` takes `{edits}`. `null` is no price; `was` is what the editor saw. */
export type PriceEdit = {
  date: CityDate;
  stayHours: number;
  amountCents: number | null;
  was: number | null;
};

/** `GET /rooms/:id/prices/version`. It differs whenever any price of the room does. */
export type PricesVersion = { version: string };

/**
 * `POST /rooms/:id/prices/fill` → `{days}`, sent with the `PricesVersion` that the editor saw.
 * Both ends count; weekday 0 is Sunday.
 */
export type PriceFill = {
  from: CityDate;
  until: CityDate;
  weekdays: number[];
  prices: StayPrice[];
};
