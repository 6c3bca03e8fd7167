/** What the web map is drawn on. Phones use their platform's own map. */

export type LatLon = [lat: number, lon: number];

/** Named once the map is zoomed in to `fromZoom`. Earlier places win where names would collide. */
export type Place = { name: string; at: LatLon; fromZoom: number };

export type Avenue = { name: string; major: boolean; path: LatLon[] };

export type Area = { kind: "park" | "water" | "airfield"; path: LatLon[] };

/** `GET /basemap`. `outlines` are the lines and borders of the operator's `BASEMAP_FILE`. */
export type Basemap = {
  places: Place[];
  avenues: Avenue[];
  areas: Area[];
  outlines: LatLon[][];
  credit: string;
};
