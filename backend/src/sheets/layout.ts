/** Stored records as the cells of a sheet: what export writes, and what import compares. */
import type { Desire, Venue } from "@lhf/domain/catalogue";
import { defaultStayLabel } from "@lhf/domain/catalogueRules";
import type { RoomRecord } from "../repositories/catalogueWrites";
import { dayHoursText } from "./cells/hours";
import { joinList } from "./cells/text";
import { DAY_FIELDS } from "./read/columns";

export type Cells = Record<string, string | number>;

export const HEADER_ROWS = {
  desires: ["id", "kind", "label", "label_es", "order"],
  venues: ["id", "name", "zone", "lat", "lon", "address", "phone", ...DAY_FIELDS.slice(1), "sun"],
  rooms: [
    "id",
    "venue_id",
    "name",
    "moods",
    "attractions",
    "stay_hours",
    "stay_labels",
    "photos",
    "active",
  ],
  prices: ["room_id", "date", "stay_hours", "amount"],
};

export const photoFileName = (photoId: string) => `${photoId}.webp`;

export const desireCells = ({ labelEs, ...desire }: Desire): Cells => ({
  ...desire,
  label_es: labelEs,
});

export function venueCells(venue: Venue): Cells {
  const { id, name, zone, lat, lon } = venue;
  const days = DAY_FIELDS.map((field, day) => {
    const window = venue.openHours.find((hours) => hours.day === day);
    return [field, window ? dayHoursText(window) : ""];
  });
  const contact = { address: venue.addressText, phone: venue.phoneForVenue ?? "" };
  return { id, name, zone, lat, lon, ...contact, ...Object.fromEntries(days) };
}

export const roomCells = (room: RoomRecord): Cells => ({
  id: room.id,
  venue_id: room.venueId,
  name: room.name,
  moods: room.moods.join(", "),
  attractions: room.attractions.join(", "),
  // With the space, no spreadsheet takes `4,12` for a decimal number.
  stay_hours: room.stayOptions.map((stay) => stay.hours).join(", "),
  // Written out, `4 h` would stay behind as the label when an editor makes the stay 6 hours.
  stay_labels: room.stayOptions.every(({ hours, label }) => label === defaultStayLabel(hours))
    ? ""
    : joinList(room.stayOptions.map((stay) => stay.label)),
  photos: room.photoIds.map(photoFileName).join(", "),
  active: room.active ? "yes" : "no",
});
