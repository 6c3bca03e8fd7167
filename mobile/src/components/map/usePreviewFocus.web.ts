import { useLayoutEffect, useRef, type KeyboardEvent } from "react";
import type { PreviewActions } from "./usePreviewFocus";

/** Takes the focus from the pin, answers the arrows and Escape, and gives the focus back. */
export function usePreviewFocus({ venueName, onTurn, onClose }: PreviewActions): object {
  const frame = useRef<HTMLElement>(null);
  const opener = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (frame.current?.contains(document.activeElement)) return;
    const focused = document.activeElement as HTMLElement | null;
    if (!focused?.closest(".leaflet-container")) return;
    opener.current = focused;
    frame.current?.focus({ preventScroll: true });
  }, [venueName]);

  useLayoutEffect(() => {
    const element = frame.current;
    return () => {
      const pin = element?.contains(document.activeElement) && opener.current;
      // After the commit, in which React would move the focus itself.
      if (pin) queueMicrotask(() => pin.focus({ preventScroll: true }));
    };
  }, []);

  const onKeyDownCapture = ({ key }: KeyboardEvent) => {
    if (key === "Escape") onClose();
    if (key === "ArrowLeft") onTurn(-1);
    if (key === "ArrowRight") onTurn(1);
  };
  return { ref: frame, tabIndex: -1, onKeyDownCapture };
}
