import type { Zone } from "./catalogue";
import { haversineKm, type Point } from "./distance";

/** A box around the Valley of Mexico's metropolitan area. */
export const METRO_BOUNDS = { south: 18.9, north: 20.1, west: -99.7, east: -98.55 } as const;

const CENTRE: Point = { lat: 19.425, lon: -99.15 };
const CENTRE_RADIUS_KM = 3.5;

export type PositionProblem = "coordinates_swapped" | "longitude_sign" | "outside_metro_area";

const isInside = (lat: number, lon: number) =>
  lat >= METRO_BOUNDS.south &&
  lat <= METRO_BOUNDS.north &&
  lon >= METRO_BOUNDS.west &&
  lon <= METRO_BOUNDS.east;

export function positionProblem({ lat, lon }: Point): PositionProblem | undefined {
  if (isInside(lat, lon)) return undefined;
  if (isInside(lon, -Math.abs(lat))) return "coordinates_swapped";
  return isInside(lat, -lon) ? "longitude_sign" : "outside_metro_area";
}

/** The centre is a circle; beyond it, the nearest compass direction names the zone. */
export function zoneOfPosition(position: Point): Zone {
  if (haversineKm(CENTRE, position) <= CENTRE_RADIUS_KM) return "centre";
  const northSouthKm = haversineKm(CENTRE, { lat: position.lat, lon: CENTRE.lon });
  const eastWestKm = haversineKm(CENTRE, { lat: CENTRE.lat, lon: position.lon });
  if (northSouthKm >= eastWestKm) return position.lat > CENTRE.lat ? "north" : "south";
  return position.lon > CENTRE.lon ? "east" : "west";
}
