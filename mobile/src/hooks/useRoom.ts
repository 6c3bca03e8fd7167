import type { CityDate } from "@lhf/domain/catalogue";
import type { Listing } from "@lhf/domain/matching";
import { useQuery } from "@tanstack/react-query";
import { roomQuery } from "@/api/catalogue";
import { ApiError } from "@/api/client";
import { isFresh } from "@/storage/answerCache";
import { useNow } from "@/store/clockStore";
import { useDay, type PriceStatus } from "./useDay";

/** A room on a day: from the held day at once, else from the server, which also knows inactive rooms. */
export function useRoom(id: string, date: CityDate) {
  const now = useNow();
  const day = useDay(date);
  const listed = day.index?.listings.find(({ room }) => room.id === id);
  const isPriced = listed !== undefined && day.prices === "known";
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    ...roomQuery(id, date),
    enabled: !isPriced,
  });
  const fetched = !isPriced && isFresh(dataUpdatedAt, now) ? data : undefined;
  const listing: Listing | undefined = fetched ?? listed;
  const prices: PriceStatus = fetched ? "known" : day.prices;
  const isUnknown = error instanceof ApiError && [400, 404].includes(error.status);
  return { listing, prices, isUnknown, hasFailed: error !== null, retry: () => void refetch() };
}
