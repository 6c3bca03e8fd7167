export type Point = { lat: number; lon: number };

export const DISTANCE_LIMIT_KM = { min: 1, max: 50, initial: 10 } as const;

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export function haversineKm(from: Point, to: Point): number {
  const chord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function formatDistance(km: number): string {
  const tenths = Math.round(km * 10);
  if (tenths === 0) return "<0.1\u00a0km";
  return tenths < 100 ? `${(tenths / 10).toFixed(1)}\u00a0km` : `${Math.round(km)}\u00a0km`;
}
