import { useEffect, useState, type ReactNode } from "react";
import { afterPaint } from "@/lib/afterPaint";

type Props = { children: ReactNode; atFirst: ReactNode };

/**
 * Shows new children once the rest of the screen has painted. `useDeferredValue` would draw them in
 * slices, and FlashList throws when a scroll or a layout comes between two of those.
 */
export function AfterPaint({ children, atFirst }: Props) {
  const [shown, setShown] = useState(atFirst);
  useEffect(() => afterPaint(() => setShown(children)), [children]);
  return shown;
}
