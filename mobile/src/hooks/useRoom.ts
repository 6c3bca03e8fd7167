import type { CityDate } from "@lhf/domain/catalogue";
import type { Listing } from "@lhf/domain/matching";
import { useQueries } from "@tanstack/react-query";
import { refreshCatalogue, roomQuery } from "@/api/catalogue";
import { ApiError } from "@/api/client";
import { isFresh } from "@/storage/answerCache";
import { useNow } from "@/store/clockStore";
import { useDay, type PriceStatus } from "./useDay";

/** Why a room cannot be shown. */
export type Absence = "loading" | "unknown" | "inactive" | "unreachable";

export type RoomOnScreen = { id: string; prices: PriceStatus } & (
  { listing: Listing; absence?: undefined } | { listing?: undefined; absence: Absence }
);

const isNotFound = (error: unknown) =>
  error instanceof ApiError && [400, 404, 414].includes(error.status);

/** Rooms on a day: from the held day at once, else from the server, which also knows inactive rooms. */
export function useRooms(ids: readonly string[], date: CityDate): RoomOnScreen[] {
  const now = useNow();
  const day = useDay(date);
  const listed = ids.map((id) => day.index?.listings.find(({ room }) => room.id === id));
  const isPriced = (at: number) => listed[at] !== undefined && day.prices === "known";
  const answers = useQueries({
    queries: ids.map((id, at) => ({ ...roomQuery(id, date), enabled: !isPriced(at) })),
  });
  return ids.map((id, at) => {
    const { data, dataUpdatedAt, error, isFetching } = answers[at]!;
    const fetched = !isPriced(at) && isFresh(dataUpdatedAt, now) ? data : undefined;
    const listing = fetched ?? listed[at];
    const prices = fetched ? "known" : day.prices;
    if (!isPriced(at) && isNotFound(error)) return { id, prices, absence: "unknown" };
    if (!listing) return { id, prices, absence: error && !isFetching ? "unreachable" : "loading" };
    return listing.room.active ? { id, prices, listing } : { id, prices, absence: "inactive" };
  });
}

export const useRoom = (id: string, date: CityDate) => useRooms([id], date)[0]!;

export const retryRooms = () => void refreshCatalogue();
