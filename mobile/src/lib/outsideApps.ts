import type { Venue } from "@lhf/domain/catalogue";
import { isPickupFix } from "@lhf/domain/position";
import { openURL } from "expo-linking";
import { t } from "i18next";
import { Platform } from "react-native";
import { usePositionStore } from "@/store/positionStore";
import { showToast } from "./toast";

type Place = Pick<Venue, "lat" | "lon" | "addressText">;

/** Tries each link in turn: `canOpenURL` cannot tell which would work. A browser takes the HTTPS one. */
async function openFirst(links: string[], { addressText }: Place) {
  if (Platform.OS === "web")
    return void window.open(
      links.find((link) => link.startsWith("https:")) ?? links[0],
      "_blank",
      "noreferrer",
    );
  for (const link of links) {
    if (
      await openURL(link).then(
        () => true,
        () => false,
      )
    )
      return;
  }
  showToast(t("room.nothingOpened", { address: addressText }));
}

export function openRoute(place: Place) {
  const at = `${place.lat},${place.lon}`;
  const deviceMaps =
    Platform.OS === "ios" ? `https://maps.apple.com/?daddr=${at}&dirflg=d` : `geo:0,0?q=${at}`;
  return openFirst(
    [
      `waze://?ll=${at}&navigate=yes`,
      `https://waze.com/ul?ll=${encodeURIComponent(at)}&navigate=yes`,
      deviceMaps,
    ],
    place,
  );
}

/** The drop-off is named by its street address, never by the venue. */
export function openRide(place: Place) {
  const { fix } = usePositionStore.getState();
  const pickup =
    fix && isPickupFix(fix, Date.now()) ? { latitude: fix.lat, longitude: fix.lon } : null;
  const json = (value: object) => encodeURIComponent(JSON.stringify(value));
  const appPickup = pickup
    ? `pickup[latitude]=${pickup.latitude}&pickup[longitude]=${pickup.longitude}`
    : "pickup=my_location";
  const dropOff = json({
    latitude: place.lat,
    longitude: place.lon,
    addressLine1: place.addressText,
  });
  return openFirst(
    [
      `uber://riderequest?${appPickup}&dropoff[latitude]=${place.lat}&dropoff[longitude]=${place.lon}&dropoff[formatted_address]=${encodeURIComponent(place.addressText)}`,
      `https://m.uber.com/looking?pickup=${pickup ? json(pickup) : "my_location"}&drop[0]=${dropOff}`,
    ],
    place,
  );
}

export const callVenue = (venue: Venue) =>
  openFirst([`tel:${venue.phoneForVenue?.replace(/[^\d+]/g, "")}`], venue);
