import type { RatingSummary } from "@lhf/domain/catalogue";
import type { Preferences } from "@lhf/domain/member";
import type { Account, AgendaAnswer, FavouriteAnswer, RatingAnswer } from "@lhf/domain/memberApi";
import type { Call, CallFailure } from "./call";
import type { PendingChange } from "./changes";
import type { MemberRows, ServerData } from "./memberRows";
import type { SyncPorts } from "./ports";
import { requestFor } from "./requests";

/** One member's dealings with the server. */
export type Exchange = Pick<SyncPorts, "onRatingSummary"> & {
  member: MemberRows;
  /** Names the member, and reports no answer once they have left this device. */
  call: Call;
};

type WriteAnswer = FavouriteAnswer | AgendaAnswer | RatingAnswer | Preferences;

const ALREADY_GONE = ["not_found", "room_not_found"];

const summaryOf = ({ ratingAvg, ratingCount, ratingSpread }: RatingSummary) => ({
  ratingAvg,
  ratingCount,
  ratingSpread,
});

/** Sends one change and files the outcome. Unless it was accepted, says why not. */
export async function sendChange(
  { member, call, onRatingSummary }: Exchange,
  change: PendingChange,
): Promise<CallFailure | undefined> {
  const result = await call<WriteAnswer>(requestFor(change));
  if (result.kind === "again" || result.kind === "unauthenticated") return result;

  let winner: WriteAnswer = { deleted: true, updatedAt: change.createdAt };
  if (result.kind === "ok") {
    winner = result.data;
  } else if (change.op !== "delete" || !ALREADY_GONE.includes(result.code)) {
    await member.refuse(change, { code: result.code, fields: result.fields });
    return result;
  }
  // In this order, a restart in between repeats the change instead of losing the record.
  await Promise.all([member.keepWinner(change, winner), member.drop([change.id])]);
  if (change.entity === "rating" && "ratingAvg" in winner) {
    onRatingSummary?.(change.payload.room.id, summaryOf(winner as RatingAnswer));
  }
}

/** Fetches the account and all its data, or says why not. */
export async function fetchEverything({ call }: Exchange) {
  const get = <Data>(url: string) => call<Data>({ method: "GET", url });
  const [account, favourite, agenda, rating, preferences] = await Promise.all([
    get<Account>("/me"),
    get<ServerData["favourite"]>("/me/favourites"),
    get<ServerData["agenda"]>("/me/agenda"),
    get<ServerData["rating"]>("/me/ratings"),
    get<ServerData["preferences"]>("/me/preferences"),
  ]);
  if (account.kind !== "ok") return account;
  if (favourite.kind !== "ok") return favourite;
  if (agenda.kind !== "ok") return agenda;
  if (rating.kind !== "ok") return rating;
  if (preferences.kind !== "ok") return preferences;
  const data: ServerData = {
    favourite: favourite.data,
    agenda: agenda.data,
    rating: rating.data,
    preferences: preferences.data,
  };
  return { kind: "ok" as const, account: account.data, data };
}
