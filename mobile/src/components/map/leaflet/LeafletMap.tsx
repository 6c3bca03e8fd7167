import type { Basemap } from "@lhf/domain/basemap";
import { SCHEMATIC_BASEMAP } from "@lhf/domain/basemap/schematic";
import { METRO_BOUNDS } from "@lhf/domain/metroArea";
import { map as createMap, type Map as Leaflet } from "leaflet";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useColours } from "@/hooks/useColours";
import { isSameView, ZOOM, type Camera } from "../camera";
import type { MapCanvasProps } from "../MapCanvas.types";
import { paintGround, paintLimit } from "./paintGround";
import { paintNames } from "./paintNames";
import { createPinLayer, placeElement } from "./pinLayer";
import { createFrame, sceneOf } from "./scene";

type Props = MapCanvasProps & { basemap: Basemap | undefined };

const GLIDE_SECONDS = 0.35;
const MAX_PIXEL_RATIO = 2;

function cameraOf(map: Leaflet): Camera {
  const { lat, lng } = map.containerPointToLatLng(map.getSize().divideBy(2));
  return { lat, lon: lng, zoom: map.getZoom() };
}

/** Leaflet handles the gestures and carries the pins. The base is a canvas, painted each frame. */
export function LeafletMap({ basemap = SCHEMATIC_BASEMAP, ...props }: Props) {
  const { size, aim, markers, origin, limitKm } = props;
  const { t } = useTranslation();
  const palette = useColours();
  const container = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const parts = useRef<{
    map: Leaflet;
    showPins: ReturnType<typeof createPinLayer>;
    repaint: () => void;
  }>(null);
  /** While the map is being told where to go, what it reports is not the user's doing. */
  const isSteering = useRef(false);

  const paint = useEffectEvent((map: Leaflet) => {
    const brush = canvas.current?.getContext("2d", { alpha: false });
    if (!brush) return;
    const ratio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
    const [width, height] = [Math.round(size.width * ratio), Math.round(size.height * ratio)];
    if (brush.canvas.width !== width || brush.canvas.height !== height) {
      Object.assign(brush.canvas, { width, height });
    }
    brush.setTransform(ratio, 0, 0, ratio, 0, 0);
    const frame = createFrame(cameraOf(map), size);
    const scene = sceneOf(basemap);
    paintGround(brush, frame, scene, palette);
    if (origin && limitKm !== null) paintLimit(brush, frame, origin, limitKm, palette);
    paintNames(brush, frame, scene, origin ? [...markers, origin] : markers, palette);
  });
  const settle = useEffectEvent((map: Leaflet) => {
    const camera = cameraOf(map);
    if (!isSteering.current && !isSameView(camera, aim.camera)) props.onMove(camera);
  });
  const onMarkerPress = useEffectEvent(props.onMarkerPress);
  const onBackgroundPress = useEffectEvent(props.onBackgroundPress);

  useLayoutEffect(() => {
    const { south, west, north, east } = METRO_BOUNDS;
    const map = createMap(container.current!, {
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 45,
      wheelDebounceTime: 16,
      // A CSS zoom would leave the canvas behind.
      zoomAnimation: false,
      bounceAtZoomLimits: false,
      trackResize: false,
      boxZoom: false,
      zoomControl: false,
      attributionControl: false,
    }).fitBounds([[south, west], [north, east]]); // prettier-ignore

    // However many changes a frame brings, the canvas is painted once, before it is shown.
    let isDue = false;
    const repaint = () => {
      if (isDue) return;
      isDue = true;
      queueMicrotask(() => {
        isDue = false;
        if (parts.current?.map === map) paint(map);
      });
    };
    map.on("move zoom", repaint);
    map.on("moveend", () => settle(map));
    map.on("click", () => onBackgroundPress());
    document.fonts.addEventListener("loadingdone", repaint);
    parts.current = { map, repaint, showPins: createPinLayer(map, (pin) => onMarkerPress(pin)) };
    return () => {
      parts.current = null;
      document.fonts.removeEventListener("loadingdone", repaint);
      map.off("moveend").remove();
    };
  }, []);

  useLayoutEffect(() => {
    const { map } = parts.current!;
    const { lat, lon, zoom } = aim.camera;
    // Under another screen the map has no size to steer by; it catches up on return.
    if (!container.current!.offsetParent) return;
    isSteering.current = true;
    map.invalidateSize({ pan: false });
    if (!isSameView(cameraOf(map), aim.camera)) {
      const glides = aim.animated && !matchMedia("(prefers-reduced-motion: reduce)").matches;
      if (glides) map.flyTo([lat, lon], zoom, { duration: GLIDE_SECONDS });
      else map.setView([lat, lon], zoom, { animate: false });
    }
    isSteering.current = false;
  }, [aim, size]);

  useLayoutEffect(() => parts.current!.showPins(markers), [markers]);

  useLayoutEffect(() => {
    if (!origin) return;
    const dot = Object.assign(document.createElement("div"), { className: "map-you" });
    dot.setAttribute("role", "img");
    dot.setAttribute("aria-label", t("map.you"));
    const layer = placeElement(parts.current!.map, origin, dot).setZIndexOffset(-10_000);
    return () => void layer.remove();
  }, [origin, t]);

  useLayoutEffect(() => {
    parts.current!.repaint();
  }, [size, markers, origin, limitKm, basemap, palette]);

  return (
    <>
      <canvas ref={canvas} aria-hidden data-testid="basemap" className="absolute h-full w-full" />
      <div ref={container} role="group" aria-label={t("map.name")} />
      <small className="pointer-events-none absolute bottom-0 left-0 rounded-tr-md bg-map-land px-1.5 font-regular text-[10px] leading-4 text-muted">
        {t("map.credit", { credit: basemap.credit })}
      </small>
    </>
  );
}
