import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

const NONE: string[] = [];

/** The addresses that did not load. Each gets another try when the signal returns. */
export function useFailedPhotos() {
  const [failed, setFailed] = useState(NONE);
  useEffect(() => {
    if (failed !== NONE) return onlineManager.subscribe((isOnline) => isOnline && setFailed(NONE));
  }, [failed]);
  return [failed, (url: string) => setFailed((earlier) => [...earlier, url])] as const;
}
