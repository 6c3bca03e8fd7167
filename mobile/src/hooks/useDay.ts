import type { CityDate, DayCatalogue } from "@lhf/domain/catalogue";
import { buildSearchIndex, type SearchIndex } from "@lhf/domain/searchIndex";
import { useQuery } from "@tanstack/react-query";
import { dayQuery, matchesQuery } from "@/api/catalogue";
import { queryClient } from "@/api/queryClient";
import { CATALOGUE } from "@/api/savedQuery";
import { isFresh } from "@/storage/answerCache";
import { useNow } from "@/store/clockStore";

/** Whether the rooms on screen carry the chosen day's prices, and if not, why. */
export type PriceStatus = "known" | "loading" | "unsaved";

export type Day = {
  index: SearchIndex | undefined;
  /** False while the index holds only one search's rooms, which is too few to count from. */
  isComplete: boolean;
  prices: PriceStatus;
  hasFailed: boolean;
};

function oncePerDay<Value>(build: (day: DayCatalogue) => Value) {
  const built = new WeakMap<DayCatalogue, Value>();
  return (day: DayCatalogue) => {
    if (!built.has(day)) built.set(day, build(day));
    return built.get(day);
  };
}

const pricedIndex = oncePerDay(buildSearchIndex);
const unpricedIndex = oncePerDay((day) =>
  buildSearchIndex({ ...day, rooms: day.rooms.map((room) => ({ ...room, prices: [] })) }),
);

function newestHeldDay(now: number) {
  const held = queryClient
    .getQueryCache()
    .findAll({ queryKey: [CATALOGUE, "day"] })
    .filter(({ state }) => state.data && isFresh(state.dataUpdatedAt, now))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return held[0]?.state.data as DayCatalogue | undefined;
}

/**
 * The best rooms at hand for a day: the whole day; else the server's answer for `desires`; else
 * another day's rooms, without its prices.
 */
export function useDay(date: CityDate, desires: readonly string[] = []): Day {
  const now = useNow();
  const { data, dataUpdatedAt, isError, isFetched } = useQuery({
    ...dayQuery(date),
    // A new search must never cost a request.
    refetchOnMount: false,
  });
  const whole = data && isFresh(dataUpdatedAt, now) ? data : undefined;
  const { data: matches } = useQuery({
    ...matchesQuery(desires, date),
    enabled: !whole && !isFetched && desires.length > 0,
  });

  if (whole)
    return { index: pricedIndex(whole), isComplete: true, prices: "known", hasFailed: false };
  if (matches)
    return { index: pricedIndex(matches), isComplete: false, prices: "known", hasFailed: isError };
  const other = newestHeldDay(now);
  return {
    index: other && unpricedIndex(other),
    isComplete: other !== undefined,
    prices: isError ? "unsaved" : "loading",
    hasFailed: isError,
  };
}
