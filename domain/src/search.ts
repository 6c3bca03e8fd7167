import { isZone } from "./desires";
import { DISTANCE_LIMIT_KM, type Point } from "./distance";
import { inChosenZones, withAllFeatures, type Listing, type RoomSet } from "./matching";
import { inRankOrder } from "./ranking";
import type { SearchIndex } from "./searchIndex";

/** `nearestOpen` is distance with the open venues first. */
export type Order = "distance" | "nearestOpen" | "price" | "rating";

export type SearchQuery = {
  desires: readonly string[];
  origin: Point | null;
  /** Applies only with an origin. */
  limitKm: number | null;
  order: Order;
  openNow: boolean;
  /** Hides unpriced rooms too. */
  maxPriceCents: number | null;
  now: number;
};

export type SearchResult = {
  listings: Listing[];
  /**
   * By desire id, how many rooms would be found with it added; for a further zone, how many more.
   * A desire that no room has is absent.
   */
  counts: Map<string, number>;
  /** The rooms that only the distance limit hides, and how far the nearest of them is. */
  beyondLimit: { count: number; nearestKm: number };
};

/** Without a position, an order by distance becomes an order by rating. */
export const effectiveOrder = ({ order, origin }: Pick<SearchQuery, "order" | "origin">): Order =>
  origin || order === "price" ? order : "rating";

/** How far the nearest of some rooms is, once the index's `skipped` nearest are passed over. */
function nearestKm(
  index: SearchIndex,
  origin: Point,
  among: RoomSet,
  skipped = 0,
): number | undefined {
  const { byDistance, km } = index.around(origin);
  let next = skipped;
  while (next < byDistance.length && !among.has(byDistance[next]!)) next++;
  return km[next];
}

function inOrder(index: SearchIndex, query: SearchQuery, found: RoomSet): Listing[] {
  const order = effectiveOrder(query);
  if (order === "price") return inRankOrder(index.byPrice(), found);
  if (order === "rating" || !query.origin) return inRankOrder(index.byRating(), found);
  const { ranking } = index.around(query.origin);
  if (order === "distance") return inRankOrder(ranking, found);
  const open = index.openAt(query.now);
  return inRankOrder(ranking, found.new_intersection(open)).concat(
    inRankOrder(ranking, found.new_difference(open)),
  );
}

export function search(index: SearchIndex, query: SearchQuery): SearchResult {
  const { desires, origin, limitKm, maxPriceCents } = query;
  const inAnyZone = withAllFeatures(index, desires);
  if (query.openNow) inAnyZone.intersection(index.openAt(query.now));
  if (maxPriceCents !== null) inAnyZone.intersection(index.pricedUpTo(maxPriceCents));
  const found = desires.some(isZone)
    ? inAnyZone.new_intersection(inChosenZones(index, desires))
    : inAnyZone;

  const beyondLimit = { count: 0, nearestKm: Infinity };
  if (origin && limitKm !== null) {
    const near = index.around(origin).within(limitKm);
    beyondLimit.count = found.difference_size(near);
    beyondLimit.nearestKm = nearestKm(index, origin, found, near.size()) ?? Infinity;
    inAnyZone.intersection(near);
    found.intersection(near);
  }

  const counts = new Map<string, number>();
  index.holders.forEach((holders, desire) =>
    counts.set(desire, holders.intersection_size(isZone(desire) ? inAnyZone : found)),
  );
  return { listings: inOrder(index, query, found), counts, beyondLimit };
}

export const isOutsideCity = (index: SearchIndex, origin: Point): boolean =>
  (nearestKm(index, origin, index.all) ?? 0) > DISTANCE_LIMIT_KM.max;

export const closestOpenKm = (index: SearchIndex, origin: Point, now: number) =>
  nearestKm(index, origin, index.openAt(now));
