import { formatPesos, headlinePrice } from "@lhf/domain/price";
import type { TFunction } from "i18next";
import { canSplit, cheapestFirst, type Pin } from "./pins";

/** A pin, ready to draw. The classes serve NativeWind on phones and plain elements on the web. */
export type MapMarker = Pin & {
  text: string;
  label: string;
  isChosen: boolean;
  boxClass: string;
  textClass: string;
};

const PRICE = "h-[30px] min-w-11 border px-2.5";
const CLUSTER = "border-2 border-surface";

function lookOf(isCluster: boolean, rooms: number, isChosen: boolean) {
  const disc = `${CLUSTER} ${rooms < 10 ? "h-9 w-9" : rooms < 100 ? "h-10 w-10" : "h-11 w-11"}`;
  if (isChosen) return [`bg-ink ${isCluster ? disc : `${PRICE} border-ink`}`, "text-page"];
  if (isCluster) return [`bg-primary ${disc}`, "text-on-primary"];
  return [`${PRICE} border-map-pin-line bg-map-pin`, "text-ink"];
}

function wordsOf(t: TFunction, pin: Pin, count: number) {
  const rooms = t("catalogue.rooms", { count });
  if (pin.sites.length > 1) {
    const kind = canSplit(pin) ? "map.cluster" : "map.sharedSpot";
    return { text: String(count), label: t(kind, { rooms, venues: pin.sites.length }) };
  }
  const { room, venue } = cheapestFirst(pin.sites)[0]!;
  const lowest = headlinePrice(room);
  if (!lowest) return { text: "$ –", label: t("map.unpricedPin", { venue: venue.name, rooms }) };
  const amount = formatPesos(lowest.amountCents);
  return { text: amount, label: t("map.pin", { venue: venue.name, rooms, amount }) };
}

export function markerOf(t: TFunction, pin: Pin, chosenVenueId: string | undefined): MapMarker {
  const rooms = pin.sites.reduce((sum, site) => sum + site.listings.length, 0);
  const isChosen = pin.sites.some((site) => site.venue.id === chosenVenueId);
  const [box, text] = lookOf(pin.sites.length > 1, rooms, isChosen);
  return {
    ...pin,
    ...wordsOf(t, pin, rooms),
    isChosen,
    boxClass: `items-center justify-center rounded-full ${box}`,
    textClass: `font-strong text-[13px] ${text}`,
  };
}
