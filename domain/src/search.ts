import { ZONES } from "./catalogue";
import { DISTANCE_LIMIT_KM, type Point } from "./distance";
import { isOpenAt } from "./hours";
import { hasAllFeatures, isInChosenZone, type Listing } from "./matching";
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

function inOrder(index: SearchIndex, query: SearchQuery, isFound: Uint8Array): Listing[] {
  const found: Listing[] = [];
  const collect = (positions: number[]) => {
    for (let at = 0; at < positions.length; at++) {
      if (isFound[positions[at]!] === 1) found.push(index.listings[positions[at]!]!);
    }
  };
  const order = effectiveOrder(query);
  if (order === "price") collect(index.byPrice);
  else if (order === "rating" || !query.origin) collect(index.byRating);
  else {
    const closed: number[] = [];
    for (const venue of index.around(query.origin).nearestFirst) {
      if (order === "nearestOpen" && !isOpenAt(index.venues[venue]!.openHours, query.now))
        closed.push(venue);
      else collect(index.byVenue[venue]!);
    }
    for (const venue of closed) collect(index.byVenue[venue]!);
  }
  return found;
}

export function search(index: SearchIndex, query: SearchQuery): SearchResult {
  const hasFeatures = hasAllFeatures(index, query.desires);
  const inZone = isInChosenZone(index, query.desires);
  const km = query.origin && index.around(query.origin).km;
  const limitKm = query.limitKm ?? Infinity;
  const maxCents = query.maxPriceCents ?? Infinity;

  const { venueOf, zoneOf, cents, featuresOf } = index;
  const isOpen = query.openNow && index.venues.map((venue) => isOpenAt(venue.openHours, query.now));

  const isFound = new Uint8Array(hasFeatures.length);
  const zoneCounts = new Uint32Array(ZONES.length);
  const featureCounts = new Uint32Array(index.features.length);
  const beyondLimit = { count: 0, nearestKm: Infinity };

  for (let position = 0; position < hasFeatures.length; position++) {
    if (hasFeatures[position] === 0 || cents[position]! > maxCents) continue;
    const venue = venueOf[position]!;
    if (isOpen && !isOpen[venue]) continue;
    if (km && km[venue]! > limitKm) {
      if (!inZone[venue]) continue;
      beyondLimit.count++;
      beyondLimit.nearestKm = Math.min(beyondLimit.nearestKm, km[venue]!);
      continue;
    }
    zoneCounts[zoneOf[venue]!]!++;
    if (!inZone[venue]) continue;
    isFound[position] = 1;
    const features = featuresOf[position]!;
    for (let at = 0; at < features.length; at++) featureCounts[features[at]!]!++;
  }

  const counts = new Map<string, number>();
  index.features.forEach((feature, at) => counts.set(feature, featureCounts[at]!));
  ZONES.forEach((zone, at) => counts.set(zone, zoneCounts[at]!));
  return { listings: inOrder(index, query, isFound), counts, beyondLimit };
}

export function isOutsideCity(index: SearchIndex, origin: Point): boolean {
  const { km, nearestFirst } = index.around(origin);
  return nearestFirst.length > 0 && km[nearestFirst[0]!]! > DISTANCE_LIMIT_KM.max;
}

export function closestOpenKm(index: SearchIndex, origin: Point, now: number): number | undefined {
  const { km, nearestFirst } = index.around(origin);
  const venue = nearestFirst.find((at) => isOpenAt(index.venues[at]!.openHours, now));
  return venue === undefined ? undefined : km[venue];
}
