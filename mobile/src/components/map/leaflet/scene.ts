import type { Basemap, LatLon } from "@lhf/domain/basemap";
import { project, worldPixels, type Camera, type Pixel, type Size } from "../camera";

/** A line on the unit world, with the box around it. */
export type Trace = { points: Pixel[]; least: Pixel; most: Pixel };

const projected = ([lat, lon]: LatLon) => project({ lat, lon });

function traceOf(path: LatLon[]): Trace {
  const points = path.map(projected);
  const corner = (pick: (a: number, b: number) => number) =>
    points.reduce((a, b) => ({ x: pick(a.x, b.x), y: pick(a.y, b.y) }));
  return { points, least: corner(Math.min), most: corner(Math.max) };
}

function projectBasemap({ places, avenues, areas, outlines }: Basemap) {
  return {
    places: places.map((place) => ({ ...place, at: projected(place.at) })),
    avenues: avenues.map(({ path, ...avenue }) => ({ ...avenue, ...traceOf(path) })),
    areas: areas.map(({ path, kind }) => ({ kind, ...traceOf(path) })),
    outlines: outlines.map(traceOf),
  };
}

export type Scene = ReturnType<typeof projectBasemap>;

const scenes = new WeakMap<Basemap, Scene>();

/** The basemap, projected once so that a frame needs only multiplication. */
export function sceneOf(basemap: Basemap): Scene {
  if (!scenes.has(basemap)) scenes.set(basemap, projectBasemap(basemap));
  return scenes.get(basemap)!;
}

export function createFrame(camera: Camera, { width, height }: Size) {
  const scale = worldPixels(camera.zoom);
  const centre = project(camera);
  const toScreen = ({ x, y }: Pixel): Pixel => ({
    x: (x - centre.x) * scale + width / 2,
    y: (y - centre.y) * scale + height / 2,
  });
  const touches = (least: Pixel, most = least, margin = 80) => {
    const [from, to] = [toScreen(least), toScreen(most)];
    return to.x > -margin && to.y > -margin && from.x < width + margin && from.y < height + margin;
  };
  return {
    width,
    height,
    zoom: camera.zoom,
    pixelsPerKm: scale / (40_075 * Math.cos((camera.lat * Math.PI) / 180)),
    scale,
    toScreen,
    touches,
    inView: <Item extends Trace>(traces: Item[]) =>
      traces.filter((trace) => touches(trace.least, trace.most)),
  };
}

export type Frame = ReturnType<typeof createFrame>;
