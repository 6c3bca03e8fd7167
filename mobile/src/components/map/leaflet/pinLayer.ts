import {
  divIcon,
  DomEvent,
  marker as leafletMarker,
  type Map as Leaflet,
  type Marker,
} from "leaflet";
import { FLOATING } from "../floating";
import type { MapMarker } from "../markers";

type Drawn = { marker: MapMarker; layer: Marker; button: HTMLButtonElement; face: HTMLElement };

export const placeElement = (
  map: Leaflet,
  { lat, lon }: { lat: number; lon: number },
  html: HTMLElement,
) =>
  leafletMarker([lat, lon], {
    icon: divIcon({ html, className: "", iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
  }).addTo(map);

/** Pins as real buttons. One that stays keeps its element, and so the keyboard's focus. */
export function createPinLayer(map: Leaflet, onPress: (marker: MapMarker) => void) {
  const drawn = new Map<string, Drawn>();

  // Letting go of a pin that the map was dragged by is no press.
  let wasDragged = false;
  map.on("dragstart", () => (wasDragged = true));
  map.getContainer().addEventListener("pointerdown", () => (wasDragged = false));

  function add(marker: MapMarker): Drawn {
    const button = document.createElement("button");
    const face = button.appendChild(document.createElement("span"));
    const pin = { marker, button, face, layer: placeElement(map, marker, button) };
    button.className = "map-pin";
    button.dataset.testid = "map-pin";
    Object.assign(face.style, FLOATING);
    DomEvent.on(button, "dblclick", DomEvent.stopPropagation);
    DomEvent.on(button, "click", (event) => {
      DomEvent.stopPropagation(event);
      const isByKeyboard = (event as MouseEvent).detail === 0;
      if (isByKeyboard || !wasDragged) onPress(pin.marker);
    });
    button.addEventListener("focus", () => {
      if (!button.matches(":focus-visible")) return;
      map.panInside(pin.layer.getLatLng(), { padding: [32, 24], animate: false });
    });
    drawn.set(marker.id, pin);
    return pin;
  }

  return function show(markers: MapMarker[]) {
    const wanted = new Set(markers.map((marker) => marker.id));
    for (const [id, { layer, button }] of drawn) {
      if (wanted.has(id)) continue;
      if (button === document.activeElement) map.getContainer().focus({ preventScroll: true });
      layer.remove();
      drawn.delete(id);
    }

    // From the last, so that a new pin can be put before its successor in the order of Tab.
    let successor: HTMLElement | null = null;
    for (const marker of [...markers].reverse()) {
      const known = drawn.get(marker.id);
      const pin = known ?? add(marker);
      const element = pin.layer.getElement()!;
      if (!known) successor?.before(element);
      successor = element;

      pin.marker = marker;
      if (!pin.layer.getLatLng().equals([marker.lat, marker.lon])) {
        pin.layer.setLatLng([marker.lat, marker.lon]);
      }
      pin.face.textContent = marker.text;
      pin.face.className = `${marker.boxClass} ${marker.textClass}`;
      pin.button.setAttribute("aria-label", marker.label);
      pin.button.setAttribute("aria-current", String(marker.isChosen));
    }
  };
}
