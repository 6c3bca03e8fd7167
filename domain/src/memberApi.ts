/**
 * Requests and answers of the sign-in and member calls, under `/api/v1`.
 * Instants are ISO 8601 strings. Every call but the two sign-ins needs a session.
 */
import type { RatingSummary } from "./catalogue";
import type { AgendaEntry, AgendaState, Favourite, Preferences, Rating, User } from "./member";

/** The PendingChange id (a UUID). A repeat changes nothing and is answered with what now stands. */
export const CHANGE_ID_HEADER = "X-Change-Id";
/** The member a call is meant for. Under anyone else's session the answer is 401. */
export const MEMBER_ID_HEADER = "X-Member-Id";
/** The server's clock, on every answer of these calls, refusals included. */
export const SERVER_TIME_HEADER = "X-Server-Time";

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const MAX_AGENDA_ENTRIES = 5_000;

export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The refusals of these calls, each with its HTTP status. */
export const MEMBER_ERRORS = {
  /** `fields` names each field with a `FieldProblem`. */
  invalid: 400,
  code_wrong: 400,
  /** Also when it was used, never asked for, or tried too often: ask for a new one. */
  code_expired: 400,
  /** Unknown passkey, stale challenge or bad signature. */
  passkey_refused: 400,
  unauthenticated: 401,
  cross_site: 403,
  not_editor: 403,
  rating_not_allowed: 403,
  /** An agenda entry or passkey that this member never had. */
  not_found: 404,
  /** With `fields: { roomId: "unknown" }`. An inactive room is still known. */
  room_not_found: 404,
  agenda_full: 409,
  passkeys_full: 409,
  /** Both come with `Retry-After`, in seconds. */
  too_many_codes: 429,
  rate_limited: 429,
  mail_unavailable: 503,
} as const;
export type MemberErrorCode = keyof typeof MEMBER_ERRORS;

export type FieldProblem =
  "required" | "invalid" | "too_long" | "bad_character" | "in_past" | "unknown";

/** Browsers ask for `cookie`, and then get no token. The default is `token`. */
type SessionChoice = { session?: "token" | "cookie" };

/** `GET /me`, and the answer of `PATCH /me`. `DELETE /me` answers 204. */
export type Account = User & { isEditor: boolean };
export type SignedIn = { token?: string; user: Account };

/** `POST /auth/email-code` → 202 `{}`. Without `language`, `Accept-Language` decides. */
export type CodeRequest = { email: string; language?: Language };
/** `POST /auth/email-code` → `SignedIn`. The first one creates the account. */
export type CodeSignIn = SessionChoice & { email: string; code: string; ageConfirmedAt: string };

/**
 * A passkey ceremony is two posts to one address: `{}` → `PasskeyOptions`, then `PasskeyProof`.
 * `POST /auth/passkey` signs in (→ `SignedIn`); `POST /me/passkeys` adds one (→ `Passkey`).
 * `options` and `response` are WebAuthn's JSON forms, passed on untouched.
 */
export type PasskeyOptions<Options = unknown> = { options: Options };
export type PasskeyProof<Response = unknown> = SessionChoice & { response: Response };
/** `GET /me/passkeys` lists them; `DELETE /me/passkeys/:id` answers 204. */
export type Passkey = { id: string; createdAt: string };

/** `POST /auth/sign-out` → 204. `everywhere` ends the member's other sessions too. */
export type SignOut = { everywhere?: boolean };

/** `PATCH /me`. `null` or a blank clears the phone. */
export type AccountPatch = { phone: string | null };

/** When the change was made. A future or absent stamp means now. Deletes put it in the query. */
export type Stamped = { updatedAt?: string };

export type Deleted = { deleted: true; updatedAt: string };

/** Every write below is answered 200 with what stands afterwards, whether it won or lost. */
export type Winner<Live> = Live | Deleted;

export const isDeleted = (winner: object): winner is Deleted => "deleted" in winner;

/** `PUT /me/preferences` → `Preferences`. */
export type PreferencesWrite = Omit<Preferences, "updatedAt"> & Stamped;
/** `GET /me/preferences`. `updatedAt` is `null`, beside the defaults, until some are saved. */
export type PreferencesAnswer = Omit<Preferences, "updatedAt"> & { updatedAt: string | null };

/** `POST /me/favourites`. If the room is a favourite already, its first `id` stays. */
export type FavouriteWrite = Pick<Favourite, "id" | "roomId"> & Stamped;
/** Also of `DELETE /me/favourites/:roomId`. `GET /me/favourites` is newest first. */
export type FavouriteAnswer = Winner<Favourite>;

/** `POST /me/agenda`. `note` defaults to none and `state` to planned. */
export type AgendaCreate = Pick<AgendaEntry, "id" | "roomId" | "plannedAt"> &
  Stamped & { note?: string; state?: AgendaState };
/** `PATCH /me/agenda/:id`. A whole entry stamped after its deletion brings it back. */
export type AgendaPatch = Partial<Omit<AgendaCreate, "id">> & {
  /**
   * This edit left `plannedAt` as its device knew it. Another device may have moved the entry
   * meanwhile, and the old time must not then be refused as a move into the past.
   */
  keepsTime?: boolean;
};
/**
 * Also of `DELETE /me/agenda/:id`. `GET /me/agenda` is ordered by `plannedAt`.
 * In answers, `state` is as of the server's clock.
 */
export type AgendaAnswer = Winner<AgendaEntry>;

/** `PUT /rooms/:id/rating`. If the member has rated the room already, the first `id` stays. */
export type RatingWrite = Pick<Rating, "id" | "stars"> & Stamped & { comment?: string | null };
/** Also of `DELETE /rooms/:id/rating`. `GET /me/ratings` is latest `updatedAt` first. */
export type RatingAnswer = Winner<Rating> & RatingSummary;
