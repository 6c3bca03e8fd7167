import { DISTANCE_LIMIT_KM } from "./distance";
import { search, type SearchQuery } from "./search";
import type { SearchIndex } from "./searchIndex";

/** The parts of a search that a way out may change. */
export type Loosening = Partial<
  Pick<SearchQuery, "desires" | "limitKm" | "openNow" | "maxPriceCents">
>;

export type WayOut = { change: Loosening; count: number } & (
  | { kind: "widen" | "anyDistance" | "anyHours" | "anyPrice" | "everything" }
  | { kind: "dropDesire"; desire: string }
);

const countWith = (index: SearchIndex, query: SearchQuery, change: Loosening) =>
  search(index, { ...query, ...change }).listings.length;

/** The smallest wider limit that finds more rooms, or no limit when that is past the widest. */
export function widerLimit(index: SearchIndex, query: SearchQuery): WayOut | undefined {
  const { count, nearestKm } = search(index, query).beyondLimit;
  if (count === 0) return undefined;
  const limitKm = nearestKm <= DISTANCE_LIMIT_KM.max ? Math.ceil(nearestKm) : null;
  const change = { limitKm };
  return {
    kind: limitKm ? "widen" : "anyDistance",
    change,
    count: countWith(index, query, change),
  };
}

/** For a search that finds nothing: each single change that finds rooms, or else a fresh start. */
export function waysOut(index: SearchIndex, query: SearchQuery): WayOut[] {
  const counted = (change: Loosening) => ({ change, count: countWith(index, query, change) });
  const candidates: (WayOut | undefined | false)[] = [
    widerLimit(index, query),
    ...query.desires.map((desire) => ({
      kind: "dropDesire" as const,
      desire,
      ...counted({ desires: query.desires.filter((other) => other !== desire) }),
    })),
    query.openNow && { kind: "anyHours", ...counted({ openNow: false }) },
    query.maxPriceCents !== null && { kind: "anyPrice", ...counted({ maxPriceCents: null }) },
  ];
  const single = candidates.filter((way): way is WayOut => Boolean(way && way.count > 0));
  if (single.length > 0 || index.listings.length === 0) return single;
  return [
    {
      kind: "everything",
      ...counted({ desires: [], limitKm: null, openNow: false, maxPriceCents: null }),
    },
  ];
}
