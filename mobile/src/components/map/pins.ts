import type { Venue } from "@lhf/domain/catalogue";
import type { Point } from "@lhf/domain/distance";
import type { Listing } from "@lhf/domain/matching";
import { headlinePrice } from "@lhf/domain/price";
import Supercluster from "supercluster";
import { boundsOf, offsetOf, panned, worldPixels, ZOOM, type Bounds } from "./camera";

/** A venue and its matching rooms. */
export type Site = { venue: Venue; listings: Listing[] };

/** One venue, or a cluster of those too close to tell apart. `id` is its first venue's. */
export type Pin = Point & { id: string; sites: Site[] };

/** No two pins are closer, in pixels: a price's width. */
export const PIN_SPACING = 64;
const DOT_CLEARANCE = { x: 32, y: 27 };

/** In order of id, so that the order of the results does not reshuffle the clusters. */
export function sitesOf(listings: Listing[]): Site[] {
  const sites = new Map<string, Site>();
  for (const listing of listings) {
    const site = sites.get(listing.venue.id);
    if (site) site.listings.push(listing);
    else sites.set(listing.venue.id, { venue: listing.venue, listings: [listing] });
  }
  return [...sites.keys()].sort().map((id) => sites.get(id)!);
}

/** Pins regroup every half zoom. */
export const clusterZoomOf = (zoom: number) => Math.floor(zoom * 2 + 0.1) / 2;

/**
 * Clusters for one zoom alone, which is several times quicker than a tree of them all. A cluster
 * stands on the venue that started it, not on its mean, so pins never overlap.
 */
export function pinsAt(sites: Site[], zoom: number): Pin[] {
  type Members = { sites: Site[] };
  const clusters = new Supercluster<Members, Members>({
    maxZoom: 0,
    extent: worldPixels(zoom),
    radius: PIN_SPACING,
    map: (point) => ({ sites: [...point.sites] }),
    reduce: (cluster, point) => void cluster.sites.push(...point.sites),
  }).load(
    sites.map((site) => ({
      type: "Feature",
      properties: { sites: [site] },
      geometry: { type: "Point", coordinates: [site.venue.lon, site.venue.lat] },
    })),
  );
  return clusters.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => {
    const { id, lat, lon } = properties.sites[0]!.venue;
    return { id, lat, lon, sites: properties.sites };
  });
}

/** From north to south, which is the order that Tab and screen readers follow. */
export const pinsWithin = (pins: Pin[], { south, west, north, east }: Bounds) =>
  pins
    .filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east)
    .sort((one, other) => other.lat - one.lat);

export const boundsOfSites = (sites: Site[]) => boundsOf(sites.map((site) => site.venue));

/** The zoom at which the pin's farthest venue gets a pin of its own; infinite for one spot. */
export function partingZoom({ sites }: Pin) {
  const first = { ...sites[0]!.venue, zoom: 0 };
  const reach = sites.reduce((farthest, { venue }) => {
    const { x, y } = offsetOf(venue, first);
    return Math.max(farthest, Math.hypot(x, y));
  }, 0);
  return Math.log2((PIN_SPACING + 1) / reach);
}

/** Whether any zoom would part the pin's venues. If not, its preview holds them all. */
export const canSplit = (pin: Pin) => pin.sites.length > 1 && partingZoom(pin) <= ZOOM.max;

/** Steps a pin just above or below the user's dot, which it would hide. */
export function clearOf(origin: Point, pin: Pin, zoom: number): Pin {
  const { x, y } = offsetOf(pin, { ...origin, zoom });
  if (Math.abs(x) >= DOT_CLEARANCE.x || Math.abs(y) >= DOT_CLEARANCE.y) return pin;
  const { lat } = panned({ ...origin, zoom }, { x, y: y > 0 ? DOT_CLEARANCE.y : -DOT_CLEARANCE.y });
  return { ...pin, lat };
}

/** The lowest price first, as the pin promised; rooms without one last. */
export function cheapestFirst(sites: Site[]): Listing[] {
  const cents = ({ room }: Listing) => headlinePrice(room)?.amountCents ?? Number.MAX_SAFE_INTEGER;
  return sites.flatMap((site) => site.listings).sort((one, other) => cents(one) - cents(other));
}
