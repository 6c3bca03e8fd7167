/** The geometry of a zoomed photo. Points are measured from the middle of the frame. */

export type Size = { width: number; height: number };
export type Spot = { x: number; y: number };
export type Zoom = Spot & { scale: number };
export type Stage = { frame: Size; photo: Size };

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

/** The largest photo of this width-to-height ratio that the frame holds. */
export function fitted(frame: Size, ratio: number): Size {
  const width = Math.min(frame.width, frame.height * ratio);
  return { width, height: width / ratio };
}

function within(value: number, least: number, most: number) {
  "worklet";
  return Math.min(Math.max(value, least), most);
}

/** The photo's edges stop at the frame's; along a side that it does not fill, it stays centred. */
export function moved({ scale, x, y }: Zoom, by: Spot, { frame, photo }: Stage): Zoom {
  "worklet";
  const spareX = Math.max(0, (photo.width * scale - frame.width) / 2);
  const spareY = Math.max(0, (photo.height * scale - frame.height) / 2);
  return { scale, x: within(x + by.x, -spareX, spareX), y: within(y + by.y, -spareY, spareY) };
}

/** What lies under `around` stays there, as far as the edges allow. */
export function scaled(zoom: Zoom, factor: number, around: Spot, stage: Stage): Zoom {
  "worklet";
  const scale = within(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const shift = { x: (zoom.x - around.x) * growth, y: (zoom.y - around.y) * growth };
  return moved({ scale, x: zoom.x, y: zoom.y }, shift, stage);
}
