import type { Point } from "@lhf/domain/distance";
import type { Camera, Size } from "./camera";
import type { MapMarker } from "./markers";

/** Where the map should look. It goes there whenever this object is replaced. */
export type Aim = { camera: Camera; animated: boolean };

/** A map that only draws and reports. Clustering and selection are in `useMapView`. */
export type MapCanvasProps = {
  size: Size;
  aim: Aim;
  markers: MapMarker[];
  origin: Point | null;
  limitKm: number | null;
  /** The user moved the map, and it has come to rest. */
  onMove: (camera: Camera) => void;
  onMarkerPress: (marker: MapMarker) => void;
  onBackgroundPress: () => void;
};

/** Why no map can be drawn. */
export type MapProblem = "noKey" | "notLoaded";
