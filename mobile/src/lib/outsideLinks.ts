/** The links that lead to other apps, each list in the order to try. */
import type { Venue } from "@lhf/domain/catalogue";
import type { Point } from "@lhf/domain/distance";

export type Place = Pick<Venue, "lat" | "lon" | "addressText">;

// Brackets are escaped too: given a raw one, iOS escapes the whole link again, accents included.
const query = (fields: Record<string, string | number | undefined>) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== "")
    .map((field) => field.map((part) => encodeURIComponent(String(part))).join("="))
    .join("&");

export function routeLinks({ lat, lon }: Point, platform: string) {
  const at = `${lat},${lon}`;
  return [
    `waze://?ll=${at}&navigate=yes`,
    `https://waze.com/ul?${query({ ll: at, navigate: "yes" })}`,
    platform === "ios" ? `https://maps.apple.com/?daddr=${at}&dirflg=d` : `geo:0,0?q=${at}`,
  ];
}

/** The drop-off is named by its street address, never by the venue. */
export function rideLinks({ lat, lon, addressText }: Place, pickup: Point | null, clientId = "") {
  const inApp = query({
    client_id: clientId,
    pickup: pickup ? undefined : "my_location",
    "pickup[latitude]": pickup?.lat,
    "pickup[longitude]": pickup?.lon,
    "dropoff[latitude]": lat,
    "dropoff[longitude]": lon,
    "dropoff[formatted_address]": addressText,
  });
  const onWeb = query({
    client_id: clientId,
    pickup: pickup
      ? JSON.stringify({ latitude: pickup.lat, longitude: pickup.lon })
      : "my_location",
    "drop[0]": JSON.stringify({ latitude: lat, longitude: lon, addressLine1: addressText }),
  });
  return [`uber://riderequest?${inApp}`, `https://m.uber.com/looking?${onWeb}`];
}

export const callLinks = (phone: string) => [`tel:${phone.replace(/[^\d+]/g, "")}`];
