import type { Basemap, Place } from "../basemap";
import { AVENUES } from "./avenues";
import geoNames from "./geoNames.json";
import { AREAS, NEIGHBOURHOOD_PLACES } from "./landmarks";

/** The base that every installation has. The web app carries a copy, to draw offline. */
export const SCHEMATIC_BASEMAP: Basemap = {
  places: [...NEIGHBOURHOOD_PLACES, ...(geoNames.places as Place[])].sort(
    (one, other) => one.fromZoom - other.fromZoom,
  ),
  avenues: Object.values(AVENUES),
  areas: AREAS,
  outlines: [],
  credit: "GeoNames (CC BY 4.0)",
};
