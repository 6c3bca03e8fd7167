/** Runs `work` once so many frames have reached the screen. Returns the way to call it off. */
export function afterPaint(work: () => void, frames = 1): () => void {
  const frame = requestAnimationFrame(() => {
    const timer = setTimeout(() => (frames > 1 ? (cancel = afterPaint(work, frames - 1)) : work()));
    cancel = () => clearTimeout(timer);
  });
  let cancel = () => cancelAnimationFrame(frame);
  return () => cancel();
}
