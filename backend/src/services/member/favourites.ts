import type { Favourite } from "@lhf/domain/member";
import type { FavouriteAnswer } from "@lhf/domain/memberApi";
import type { Context } from "../../context";
import { favouritesOf, recordSlot, type FavouriteRow } from "../../repositories/memberRecords";
import { asMember } from "./account";
import { listAnswer, requireRoom, winnerAnswer } from "./answers";
import { settle, type Change, type Write } from "./changes";

const details = (row: FavouriteRow) => ({ createdAt: row.createdAt.toISOString() });

export const listFavourites = async (context: Context, userId: string): Promise<Favourite[]> =>
  listAnswer(context, await favouritesOf(context.db, userId), details);

async function apply(
  context: Context,
  change: Change,
  roomId: string,
  write: Write<FavouriteRow>,
): Promise<FavouriteAnswer> {
  await requireRoom(context, roomId);
  const { after } = await asMember(context, change.userId, (tx) =>
    settle(tx, recordSlot(tx, "favourite", change.userId, roomId), change, write),
  );
  return winnerAnswer(context, after, details);
}

export const addFavourite = (
  context: Context,
  change: Change,
  { id, roomId }: Pick<Favourite, "id" | "roomId">,
) =>
  apply(context, change, roomId, ({ updatedAt, live }) => ({
    userId: change.userId,
    roomId,
    id: live?.id ?? id,
    createdAt: live?.createdAt ?? updatedAt,
    updatedAt,
  }));

export const removeFavourite = (context: Context, change: Change, roomId: string) =>
  apply(context, change, roomId, "delete");
