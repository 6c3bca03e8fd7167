/** Web Mercator, which Leaflet and both phones' maps share. At zoom 0 the world is 256 px wide. */
import type { Point } from "@lhf/domain/distance";

export type Camera = Point & { zoom: number };
export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };
export type Bounds = { south: number; west: number; north: number; east: number };

export const ZOOM = { min: 8, max: 17 } as const;

/** Room for a pin at the edge, and for the buttons on the right. */
const PADDING = { left: 44, right: 86, vertical: 48 };
const RADIANS = Math.PI / 180;

export const worldPixels = (zoom: number) => 256 * 2 ** zoom;

/** A position on a world one unit wide. */
export const project = ({ lat, lon }: Point): Pixel => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

const unproject = ({ x, y }: Pixel): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lon: (x - 0.5) * 360,
});

/** How many pixels to the right of the camera's centre and below it a point is drawn. */
export function offsetOf(point: Point, camera: Camera): Pixel {
  const [at, centre, scale] = [project(point), project(camera), worldPixels(camera.zoom)];
  return { x: (at.x - centre.x) * scale, y: (at.y - centre.y) * scale };
}

export function panned(camera: Camera, by: Pixel): Camera {
  const [{ x, y }, scale] = [project(camera), worldPixels(camera.zoom)];
  return { ...unproject({ x: x + by.x / scale, y: y + by.y / scale }), zoom: camera.zoom };
}

export const zoomed = (camera: Camera, steps: number): Camera => ({
  ...camera,
  zoom: Math.min(ZOOM.max, Math.max(ZOOM.min, camera.zoom + steps)),
});

export function boundsOf(points: Point[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function boundsSeen(camera: Camera, { width, height }: Size): Bounds {
  return boundsOf([-0.5, 0.5].map((way) => panned(camera, { x: way * width, y: way * height })));
}

export function fitCamera(bounds: Bounds, { width, height }: Size, maxZoom: number): Camera {
  const topLeft = project({ lat: bounds.north, lon: bounds.west });
  const bottomRight = project({ lat: bounds.south, lon: bounds.east });
  const scale = Math.min(
    Math.max(1, width - PADDING.left - PADDING.right) / (bottomRight.x - topLeft.x),
    Math.max(1, height - 2 * PADDING.vertical) / (bottomRight.y - topLeft.y),
  );
  const zoom = Math.max(ZOOM.min, Math.min(maxZoom, Math.log2(scale / worldPixels(0))));
  const middle = unproject({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  return panned({ ...middle, zoom }, { x: (PADDING.right - PADDING.left) / 2, y: 0 });
}

/** Maps round what they are told, so their echo of a move must not count as another. */
export function isSameView(one: Camera, other: Camera) {
  const { x, y } = offsetOf(one, other);
  return Math.hypot(x, y) < 4 && Math.abs(one.zoom - other.zoom) < 0.05;
}
