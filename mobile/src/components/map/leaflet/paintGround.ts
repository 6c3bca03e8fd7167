import type { Point } from "@lhf/domain/distance";
import type { ColourRole } from "@/hooks/useColours";
import { project } from "../camera";
import type { Frame, Scene, Trace } from "./scene";

export type Palette = Record<ColourRole, string>;
type Brush = CanvasRenderingContext2D;

const AREA_COLOURS = { park: "map-park", water: "map-water", airfield: "map-grid" } as const;

function stroke(brush: Brush, colour: string, width: number) {
  brush.strokeStyle = colour;
  brush.lineWidth = width;
  brush.stroke();
}

/** Skips points less than two pixels apart, of which a surveyed border has thousands. */
function followClosely(brush: Brush, frame: Frame, { points }: Trace) {
  let last = frame.toScreen(points[0]!);
  brush.moveTo(last.x, last.y);
  points.forEach((point, at) => {
    const next = frame.toScreen(point);
    const isNear = Math.abs(next.x - last.x) + Math.abs(next.y - last.y) < 2;
    if (isNear && at < points.length - 1) return;
    brush.lineTo(next.x, next.y);
    last = next;
  });
}

/** Rounds each corner from a quarter of the way along its sides. */
function followSmoothly(brush: Brush, frame: Frame, trace: Trace, isClosed = false) {
  const points = trace.points.map(frame.toScreen);
  const quarter = (from: number, to: number) => {
    const [a, b] = [points[from]!, points.at(to % points.length)!];
    return [a.x + (b.x - a.x) / 4, a.y + (b.y - a.y) / 4] as const;
  };
  points.forEach(({ x, y }, at) => {
    const isEnd = !isClosed && (at === 0 || at === points.length - 1);
    brush[at === 0 ? "moveTo" : "lineTo"](...(isEnd ? ([x, y] as const) : quarter(at, at - 1)));
    if (!isEnd) brush.quadraticCurveTo(x, y, ...quarter(at, at + 1));
  });
}

/** A faint grid, so that a close view between avenues still shows the map moving. */
function paintGrid(brush: Brush, frame: Frame, palette: Palette) {
  const step = 32 * 2 ** (frame.zoom % 1);
  const corner = frame.toScreen({ x: 0, y: 0 });
  brush.fillStyle = palette["map-grid"];
  for (let x = corner.x % step; x < frame.width; x += step) brush.fillRect(x, 0, 0.5, frame.height);
  for (let y = corner.y % step; y < frame.height; y += step) brush.fillRect(0, y, frame.width, 0.5);
}

export function paintGround(brush: Brush, frame: Frame, scene: Scene, palette: Palette) {
  brush.lineCap = brush.lineJoin = "round";
  brush.fillStyle = palette["map-land"];
  brush.fillRect(0, 0, frame.width, frame.height);
  paintGrid(brush, frame, palette);

  for (const area of frame.inView(scene.areas)) {
    brush.beginPath();
    followSmoothly(brush, frame, area, true);
    brush.fillStyle = palette[AREA_COLOURS[area.kind]];
    brush.fill();
  }

  brush.beginPath();
  for (const outline of frame.inView(scene.outlines)) followClosely(brush, frame, outline);
  stroke(brush, palette["map-border"], 1);

  const avenues = frame.inView(scene.avenues);
  const majorWidth = 3.6 * 1.42 ** (frame.zoom - 11.5);
  for (const major of [false, true]) {
    const width = major ? majorWidth : majorWidth * 0.55;
    brush.beginPath();
    for (const avenue of avenues) if (avenue.major === major) followSmoothly(brush, frame, avenue);
    if (major) stroke(brush, palette["map-kerb"], width + 1.5);
    stroke(brush, palette["map-road"], width);
  }
}

/** A dashed circle at the distance limit, with what lies beyond it faded. */
export function paintLimit(
  brush: Brush,
  frame: Frame,
  origin: Point,
  km: number,
  palette: Palette,
) {
  const { x, y } = frame.toScreen(project(origin));
  const radius = km * frame.pixelsPerKm;
  // Only the arc that can be on screen: close up, the whole circle has thousands of dashes.
  const [dx, dy] = [frame.width / 2 - x, frame.height / 2 - y];
  const reach = Math.hypot(frame.width, frame.height) / 2 / Math.hypot(dx, dy);
  const spread = reach < 1 ? Math.asin(reach) : Math.PI;
  const facing = Math.atan2(dy, dx);

  brush.save();
  brush.beginPath();
  brush.rect(0, 0, frame.width, frame.height);
  brush.moveTo(x + radius, y);
  brush.arc(x, y, radius, 0, 2 * Math.PI);
  brush.fillStyle = `${palette.page}8c`;
  brush.fill("evenodd");
  brush.beginPath();
  brush.arc(x, y, radius, facing - spread, facing + spread);
  brush.setLineDash([4, 5]);
  brush.lineDashOffset = (facing - spread) * radius;
  stroke(brush, palette.primary, 1.25);
  brush.restore();
}
