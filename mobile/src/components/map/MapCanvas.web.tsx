import { useQuery } from "@tanstack/react-query";
import { basemapQuery } from "@/api/basemap";
import { laterCodeQuery } from "@/api/laterCode";
import { Skeleton } from "@/components/ui/Skeleton";
import "./leaflet/map.css";
import type { MapCanvasProps, MapProblem } from "./MapCanvas.types";

const leafletQuery = laterCodeQuery("leaflet", () => import("./leaflet/LeafletMap"));

export function useMapProblem(): { problem?: MapProblem; retry?: () => void } {
  const { isError, refetch } = useQuery(leafletQuery);
  return isError ? { problem: "notLoaded", retry: () => void refetch() } : {};
}

/** Fetches the map once the rooms are in, so that it opens at once and without a signal. */
export function useMapAhead(isIdle: boolean) {
  useQuery({ ...leafletQuery, enabled: isIdle });
  useQuery({ ...basemapQuery, enabled: isIdle });
}

export function MapCanvas(props: MapCanvasProps) {
  const { data: leaflet } = useQuery(leafletQuery);
  const { data: basemap } = useQuery({ ...basemapQuery, retryOnMount: false });
  if (!leaflet) return <Skeleton className="flex-1" />;
  return <leaflet.LeafletMap {...props} basemap={basemap} />;
}
