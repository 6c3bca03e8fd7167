import type { Rating } from "@lhf/domain/member";
import type { RatingAnswer } from "@lhf/domain/memberApi";
import { ratingGate } from "@lhf/domain/rating";
import type { Context } from "../../context";
import {
  earliestVisits,
  ratingsOf,
  recordSlot,
  type RatingRow,
} from "../../repositories/memberRecords";
import { shiftRatingSummary } from "../../repositories/ratingSummaries";
import { Refusal } from "../refusals";
import { asMember } from "./account";
import { listAnswer, requireRoom, winnerAnswer } from "./answers";
import { liveRow, settle, type Change, type Write } from "./changes";

const GATE_MESSAGES = {
  no_visit: "You can rate a room after a visit. Add it to your agenda and mark it visited.",
  not_yet: "Your visit to this room is still ahead. Mark it visited, or rate it afterwards.",
  cancelled: "A cancelled visit does not allow a rating.",
};

const details = ({ stars, comment, createdAt }: RatingRow) => ({
  stars,
  comment,
  createdAt: createdAt.toISOString(),
});

export const listRatings = async (context: Context, userId: string): Promise<Rating[]> =>
  listAnswer(context, await ratingsOf(context.db, userId), details);

async function apply(
  context: Context,
  change: Change,
  roomId: string,
  write: Write<RatingRow>,
): Promise<RatingAnswer> {
  await requireRoom(context, roomId);
  const { winner, summary } = await asMember(context, change.userId, async (tx) => {
    const slot = recordSlot(tx, "rating", change.userId, roomId);
    const { before, after } = await settle(tx, slot, change, write);
    return {
      winner: after,
      summary: await shiftRatingSummary(tx, roomId, liveRow(before)?.stars, liveRow(after)?.stars),
    };
  });
  return { ...(await winnerAnswer(context, winner, details)), ...summary };
}

export const rateRoom = (
  context: Context,
  change: Change,
  { id, roomId, stars, comment }: Pick<Rating, "id" | "roomId" | "stars" | "comment">,
) =>
  apply(context, change, roomId, async ({ tx, updatedAt, live }) => {
    const { userId, now } = change;
    const visits = await earliestVisits(tx, userId, roomId);
    const gate = ratingGate(
      visits.map(({ state, plannedAt }) => ({ state, plannedAt: plannedAt!.toISOString() })),
      now,
    );
    if (!gate.allowed) {
      throw new Refusal("rating_not_allowed", { message: GATE_MESSAGES[gate.reason] });
    }
    const createdAt = live?.createdAt ?? updatedAt;
    return { userId, roomId, id: live?.id ?? id, stars, comment, createdAt, updatedAt };
  });

export const deleteRating = (context: Context, change: Change, roomId: string) =>
  apply(context, change, roomId, "delete");
