import fc from "fast-check";
import { fitted, MAX_SCALE, moved, scaled, WHOLE } from "./zoom";

const frame = { width: 400, height: 800 };
const stage = { frame, photo: fitted(frame, 4 / 3) };

test("what is under the fingers stays there", () => {
  expect(scaled(WHOLE, 2, { x: 150, y: 0 }, stage)).toMatchObject({ scale: 2, x: -150 });
});

test("no run of pinches and drags takes the photo's edge inside a frame that it fills", () => {
  const reach = fc.integer({ min: -2000, max: 2000 });
  const spot = fc.record({ x: reach, y: reach });
  const steps = fc.array(fc.tuple(fc.double({ min: 0.1, max: 4, noNaN: true }), spot, spot));
  const check = fc.property(steps, (moves) => {
    const { scale, x, y } = moves.reduce(
      (zoom, [factor, around, by]) => moved(scaled(zoom, factor, around, stage), by, stage),
      WHOLE,
    );
    expect(scale).toBeGreaterThanOrEqual(1);
    expect(scale).toBeLessThanOrEqual(MAX_SCALE);
    expect(Math.abs(x)).toBeLessThanOrEqual((400 * scale - 400) / 2);
    expect(Math.abs(y)).toBeLessThanOrEqual(Math.max(0, (300 * scale - 800) / 2));
  });
  fc.assert(check, { seed: 6 });
});
