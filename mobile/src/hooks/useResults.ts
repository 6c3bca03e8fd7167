import { search, type SearchQuery } from "@lhf/domain/search";
import { useMemo } from "react";
import type { RouteSearch } from "@/lib/resultsRoute";
import { useNow, useToday } from "@/store/clockStore";
import { useSearchStore } from "@/store/searchStore";
import { useDay } from "./useDay";
import { useReach } from "./useReach";
import { useSteadyResults } from "./useSteadyResults";
import { usePreferencesStore } from "@/store/preferencesStore";

/** Runs the route's search on the day held by the phone. */
export function useResults({ desires, date, order, openNow, maxPriceCents }: RouteSearch) {
  const now = useNow();
  const today = useToday();
  const day = useDay(date ?? today, desires);
  const { origin, limitKm } = useReach();
  const distanceKm = usePreferencesStore((preferences) => preferences.distanceKm);
  const ignoresLimit = useSearchStore((state) => state.ignoresLimit);

  const isNearestNow = desires.length === 0 && order === "distance";
  const query = useMemo(
    (): SearchQuery => ({
      desires,
      origin,
      limitKm,
      order: isNearestNow ? "nearestOpen" : order,
      openNow,
      maxPriceCents,
      now,
    }),
    [desires, origin, limitKm, isNearestNow, order, openNow, maxPriceCents, now],
  );

  const awaitsPrices = day.prices === "loading" && (order === "price" || maxPriceCents !== null);
  const index = awaitsPrices ? undefined : day.index;
  const { prices } = day;
  const latest = useMemo(
    () => index && { ...search(index, query), origin: query.origin, index, query, prices },
    [index, query, prices],
  );

  // Only what the user chose: a position fix or a refresh leaves the key as it is.
  const searchKey = [
    desires,
    date ?? today,
    order,
    openNow,
    maxPriceCents,
    distanceKm,
    ignoresLimit,
  ].join("|");
  return {
    ...useSteadyResults(latest, searchKey),
    day,
    query,
    searchKey,
    needsPosition: isNearestNow && !origin,
  };
}

export type Results = ReturnType<typeof useResults>;
export type Found = NonNullable<Results["shown"]>;
