import type { Point } from "@lhf/domain/distance";
import type { Listing } from "@lhf/domain/matching";
import { useMemo, useState } from "react";
import { boundsOf, boundsSeen, fitCamera, offsetOf, panned, ZOOM, zoomed } from "./camera";
import type { Camera, Size } from "./camera";
import type { Aim } from "./MapCanvas.types";
import { boundsOfSites, canSplit, cheapestFirst, clearOf, clusterZoomOf } from "./pins";
import { partingZoom, PIN_SPACING, pinsAt, pinsWithin, sitesOf, type Pin } from "./pins";

type Inputs = {
  listings: Listing[];
  origin: Point | null;
  limitKm: number | null;
  searchKey: string;
  size: Size;
  /** How much of the map's foot a preview covers. */
  previewHeight: number;
};

/** Close enough for one result, far enough to show its surroundings. */
const OPENING_MAX_ZOOM = 14;
const PIN_CLEARANCE = 40;

/** The map's camera, pins and selection, for phones and the web alike. */
export function useMapView({ listings, origin, limitKm, searchKey, size, previewHeight }: Inputs) {
  // Without a limit the user may be in another city.
  const alsoFit = limitKm === null ? null : origin;
  const sites = useMemo(() => sitesOf(listings), [listings]);
  const { south, west, north, east } = useMemo(
    () => boundsOf([...sites.map((site) => site.venue), ...(alsoFit ? [alsoFit] : [])]),
    [sites, alsoFit],
  );
  const fitted = useMemo(
    (): Aim => ({
      camera: fitCamera({ south, west, north, east }, size, OPENING_MAX_ZOOM),
      animated: false,
    }),
    [south, west, north, east, size],
  );

  // The map follows the results until it is touched. From then on only a search that the user
  // changed, and that covers other ground, fits it again.
  const ground = [south, west, north, east].join();
  const [held, setHeld] = useState<{ aim: Aim; searchKey: string; ground: string }>();
  const [choice, setChoice] = useState<{ venueIds: string[]; roomId?: string }>();
  if (held && held.searchKey !== searchKey && held.ground !== ground) {
    setHeld(undefined);
    setChoice(undefined);
  } else if (held && (held.searchKey !== searchKey || held.ground !== ground)) {
    setHeld({ aim: held.aim, searchKey, ground });
  }
  const aim = held?.aim ?? fitted;
  const { camera } = aim;
  const lookAt = (next: Camera, animated = true) =>
    setHeld({ aim: { camera: next, animated }, searchKey, ground });

  const clusterZoom = clusterZoomOf(camera.zoom);
  const allPins = useMemo(() => pinsAt(sites, clusterZoom), [sites, clusterZoom]);
  const pins = useMemo(() => {
    const margin = 3 * PIN_SPACING;
    const reach = { width: size.width + margin, height: size.height + margin };
    const inReach = pinsWithin(allPins, boundsSeen(camera, reach));
    return origin ? inReach.map((pin) => clearOf(origin, pin, clusterZoom)) : inReach;
  }, [allPins, camera, size, origin, clusterZoom]);

  const rooms = choice
    ? cheapestFirst(sites.filter((site) => choice.venueIds.includes(site.venue.id)))
    : [];
  if (choice && rooms.length === 0) setChoice(undefined);
  const page = Math.max(
    0,
    rooms.findIndex(({ room }) => room.id === choice?.roomId),
  );

  function zoomInto(pin: Pin) {
    // No closer than it takes to part them, so that the neighbourhood stays in view.
    const closest = Math.min(ZOOM.max, Math.max(OPENING_MAX_ZOOM, partingZoom(pin) + 1.5));
    const fit = fitCamera(boundsOfSites(pin.sites), size, closest);
    setChoice(undefined);
    lookAt(zoomed(fit, Math.max(0, camera.zoom + 0.5 - fit.zoom)));
  }

  function choose(pin: Pin) {
    const at = offsetOf(pin, camera);
    const side = size.width / 2 - PIN_CLEARANCE;
    const highest = PIN_CLEARANCE / 2 - size.height / 2;
    const lowest = size.height / 2 - previewHeight - PIN_CLEARANCE;
    const x = at.x - Math.max(-side, Math.min(side, at.x));
    const y = at.y - Math.max(highest, Math.min(lowest, at.y));
    setChoice({ venueIds: pin.sites.map((site) => site.venue.id) });
    lookAt(panned(camera, { x, y }));
  }

  return {
    aim,
    pins,
    /** The chosen pin's rooms, and which of them is showing. */
    rooms,
    page,
    press: (pin: Pin) => (canSplit(pin) && clusterZoom < ZOOM.max ? zoomInto(pin) : choose(pin)),
    turn(by: number) {
      const next = rooms[(page + by + rooms.length) % rooms.length];
      if (choice) setChoice({ ...choice, roomId: next?.room.id });
    },
    close: () => setChoice(undefined),
    moved: (next: Camera) => lookAt(next, false),
    zoomBy: (steps: number) => lookAt(zoomed(camera, steps)),
    recentre() {
      setChoice(undefined);
      lookAt(fitted.camera);
    },
  };
}
