import { addDays } from "@lhf/domain/cityTime";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { dayQuery, desiresQuery, refreshCatalogue } from "@/api/catalogue";
import { useGestures } from "@/components/gestures/useGestures";
import { useMapAhead } from "@/components/map/MapCanvas";
import { isInForeground } from "@/lib/foreground";
import { installServiceWorker } from "@/lib/serviceWorker";
import { useToday } from "@/store/clockStore";

const REFRESH_EVERY_MS = 15 * 60_000;

/** Keeps today loaded and fresh, then tomorrow: midnight is the busy hour. */
export function CatalogueKeeper() {
  const today = useToday();
  useQuery({ ...desiresQuery, refetchOnMount: "always" });
  const { isFetchedAfterMount, isSuccess } = useQuery({
    ...dayQuery(today),
    refetchOnMount: "always",
  });
  useQuery({ ...dayQuery(addDays(today, 1)), enabled: isFetchedAfterMount && isSuccess });
  useGestures(isFetchedAfterMount);
  useMapAhead(isFetchedAfterMount);
  useEffect(() => {
    if (isFetchedAfterMount) installServiceWorker();
  }, [isFetchedAfterMount]);
  useEffect(() => {
    const timer = setInterval(() => isInForeground() && void refreshCatalogue(), REFRESH_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return null;
}
