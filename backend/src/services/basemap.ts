import { readFile, stat } from "node:fs/promises";
import type { Basemap, LatLon, Place } from "@lhf/domain/basemap";
import { SCHEMATIC_BASEMAP } from "@lhf/domain/basemap/schematic";
import { positionProblem } from "@lhf/domain/metroArea";
import { z } from "zod";
import { OperatorError } from "../errors";

const MAX_FILE_MB = 5;
const POINTS_FROM_ZOOM = 12;

/** About ten metres, which is finer than the map can show. */
const rounded = (degrees: number) => Math.round(degrees * 1e4) / 1e4;

const position = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]): LatLon => [rounded(lat), rounded(lon)]);
const line = z.array(position);

type Shapes = { lines: LatLon[][]; points: { at: LatLon; name?: unknown }[] };
const lines = (found: LatLon[][]): Shapes => ({ lines: found, points: [] });
const points = (found: LatLon[]): Shapes => ({ lines: [], points: found.map((at) => ({ at })) });
const joined = (parts: Shapes[]): Shapes => ({
  lines: parts.flatMap((part) => part.lines),
  points: parts.flatMap((part) => part.points),
});

const geometry = <Type extends string, Coordinates>(
  type: Type,
  coordinates: z.ZodType<Coordinates>,
  toShapes: (coordinates: Coordinates) => Shapes,
) => z.object({ type: z.literal(type), coordinates }).transform((it) => toShapes(it.coordinates));

const geoJson: z.ZodType<Shapes> = z.lazy(() =>
  z.discriminatedUnion("type", [
    geometry("Point", position, (one) => points([one])),
    geometry("MultiPoint", line, points),
    geometry("LineString", line, (one) => lines([one])),
    geometry("MultiLineString", z.array(line), lines),
    geometry("Polygon", z.array(line), lines),
    geometry("MultiPolygon", z.array(z.array(line)), (polygons) => lines(polygons.flat())),
    z
      .object({ type: z.literal("GeometryCollection"), geometries: z.array(geoJson) })
      .transform(({ geometries }) => joined(geometries)),
    z
      .object({ type: z.literal("FeatureCollection"), features: z.array(geoJson) })
      .transform(({ features }) => joined(features)),
    z
      .object({
        type: z.literal("Feature"),
        geometry: geoJson.nullable(),
        properties: z.record(z.string(), z.unknown()).nullish(),
      })
      .transform(({ geometry, properties }) => ({
        lines: geometry?.lines ?? [],
        points: (geometry?.points ?? []).map(({ at }) => ({ at, name: properties?.name })),
      })),
  ]),
);

const withoutRepeats = (path: LatLon[]) =>
  path.filter(([lat, lon], at) => lat !== path[at - 1]?.[0] || lon !== path[at - 1]?.[1]);

async function readShapes(file: string): Promise<Shapes> {
  const refuse = (problem: string): never => {
    throw new OperatorError(`BASEMAP_FILE ${file} ${problem}.`);
  };
  const unreadable = ({ code }: NodeJS.ErrnoException) =>
    refuse(code === "ENOENT" ? "does not exist" : `cannot be read (${code})`);
  const { size } = await stat(file).catch(unreadable);
  if (size > MAX_FILE_MB * 1024 * 1024) refuse(`is larger than ${MAX_FILE_MB} MB; simplify it`);

  const json: unknown = await new Response(await readFile(file).catch(unreadable))
    .json()
    .catch(() => refuse("is not JSON"));
  const { data: shapes, error } = geoJson.safeParse(json);
  if (error)
    return refuse(`is not GeoJSON at ${z.core.toDotPath(error.issues[0]!.path) || "its top"}`);

  const positions = [...shapes.lines.flat(), ...shapes.points.map(({ at }) => at)];
  if (positions.every(([lat, lon]) => positionProblem({ lat, lon }))) {
    refuse("has nothing in Mexico City; coordinates must be longitude, latitude in degrees");
  }
  return shapes;
}

/** The schematic base, with the lines, borders and named points of the operator's file. */
export async function loadBasemap(file: string | undefined): Promise<Basemap> {
  if (!file) return SCHEMATIC_BASEMAP;
  const shapes = await readShapes(file);
  const places = shapes.points.flatMap(({ at, name }): Place[] =>
    typeof name === "string" ? [{ name, at, fromZoom: POINTS_FROM_ZOOM }] : [],
  );
  return {
    ...SCHEMATIC_BASEMAP,
    places: [...SCHEMATIC_BASEMAP.places, ...places],
    outlines: shapes.lines.map(withoutRepeats).filter((path) => path.length > 1),
  };
}
