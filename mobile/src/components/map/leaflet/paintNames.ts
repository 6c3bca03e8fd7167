import type { Point } from "@lhf/domain/distance";
import { project, type Pixel } from "../camera";
import type { Palette } from "./paintGround";
import type { Frame, Scene } from "./scene";

/** Half-extents around a centre. */
type Box = Pixel & { across: number; down: number };

const FONTS = {
  borough: "11px Inter-SemiBold, system-ui, sans-serif",
  place: "11px Inter-Regular, system-ui, sans-serif",
  avenue: "10px Inter-Regular, system-ui, sans-serif",
};
const BOROUGHS_UP_TO_ZOOM = 10.5;
const AVENUES_FROM_ZOOM = { major: 11, minor: 12.5 };
const AVENUE_NAME_GAP = 340;
/** Where a place's name is tried: on the spot, then just under and just over a pin there. */
const NUDGES = [0, 18, -18, 32, -32];

/** Writes as many names as fit clear of each other and of the pins. */
export function paintNames(
  brush: CanvasRenderingContext2D,
  frame: Frame,
  scene: Scene,
  pins: Point[],
  palette: Palette,
) {
  const taken: Box[] = pins.map((pin) => ({
    ...frame.toScreen(project(pin)),
    across: 27,
    down: 17,
  }));
  Object.assign(brush, { textAlign: "center", textBaseline: "middle", lineWidth: 3 });
  brush.fillStyle = palette.muted;
  brush.strokeStyle = palette["map-land"];

  function write(name: string, width: number, { x, y }: Pixel, angle = 0) {
    const across = (Math.abs(Math.cos(angle)) * width) / 2 + 6;
    const down = (Math.abs(Math.sin(angle)) * width) / 2 + 9;
    const collides = (box: Box) =>
      Math.abs(box.x - x) < box.across + across && Math.abs(box.y - y) < box.down + down;
    if (taken.some(collides)) return false;
    taken.push({ x, y, across, down });
    brush.save();
    brush.translate(x, y);
    brush.rotate(angle);
    brush.strokeText(name, 0, 0);
    brush.fillText(name, 0, 0);
    brush.restore();
    return true;
  }

  for (const { name, at, fromZoom } of scene.places) {
    if (fromZoom > frame.zoom || !frame.touches(at)) continue;
    brush.font = fromZoom <= BOROUGHS_UP_TO_ZOOM ? FONTS.borough : FONTS.place;
    const { width } = brush.measureText(name);
    const { x, y } = frame.toScreen(at);
    NUDGES.some((nudge) => write(name, width, { x, y: y + nudge }));
  }

  brush.font = FONTS.avenue;
  for (const { name, major, points } of frame.inView(scene.avenues)) {
    if (frame.zoom < AVENUES_FROM_ZOOM[major ? "major" : "minor"]) continue;
    const { width } = brush.measureText(name);
    const written: Pixel[] = [];
    points.slice(1).forEach((end, at) => {
      const start = points[at]!;
      const [dx, dy] = [end.x - start.x, end.y - start.y];
      const length = Math.hypot(dx, dy) * frame.scale;
      const stops = length < width * 0.7 ? 0 : Math.ceil(length / (AVENUE_NAME_GAP / 2));
      for (let stop = 0.5; stop < stops; stop++) {
        const spot = { x: start.x + (dx * stop) / stops, y: start.y + (dy * stop) / stops };
        const onScreen = frame.toScreen(spot);
        const isRepeat = ({ x, y }: Pixel) =>
          Math.hypot(x - onScreen.x, y - onScreen.y) < AVENUE_NAME_GAP;
        if (!frame.touches(spot, spot, 20) || written.some(isRepeat)) continue;
        if (write(name, width, onScreen, Math.atan(dy / dx))) written.push(onScreen);
      }
    });
  }
}
