/**
 * The rows of desires, venues and rooms, as far as they can be read without the stored catalogue.
 * In a draft, `undefined` is a value that the sheet does not mention and `null` one that it empties.
 */
import type { DesireKind, Zone } from "@lhf/domain/catalogue";
import { CATALOGUE_LIMITS } from "@lhf/domain/catalogueRules";
import { readDayHours } from "../cells/hours";
import { readDegrees, readOrder, readStays } from "../cells/numbers";
import {
  readEach,
  readId,
  readLabel,
  readName,
  readText,
  readYesNo,
  splitList,
  vocabulary,
  type CellReader,
} from "../cells/text";
import { Flaw } from "../findings";
import { DAY_FIELDS, type DayField } from "./columns";
import { directoryAddress, inTitleCase, isDirectoryRow } from "./denue";
import type { Origin, Row } from "./row";

export type Draft<Values> = { origin: Origin; flawed: boolean; id?: string; values: Values };

const draftOf = <Values>(
  row: Origin & { flawed: boolean },
  id: string | null | undefined,
  values: Values,
): Draft<Values> => ({
  origin: { layout: row.layout, row: row.row },
  flawed: row.flawed,
  id: id ?? undefined,
  values,
});

const kindNamed = vocabulary<DesireKind>([
  ["mood", "mood, occasion, ocasión, ambiente, ánimo"],
  ["zone", "zone, zona"],
  ["attraction", "attraction, atracción, atractivo, amenidad"],
]);

const zoneNamed = vocabulary<Zone>([
  ["centre", "centre, center, centro"],
  ["south", "south, sur"],
  ["north", "north, norte"],
  ["east", "east, este, oriente"],
  ["west", "west, oeste, poniente"],
]);

const readKind: CellReader<DesireKind> = (value) =>
  kindNamed(value) ?? new Flaw("unknown_kind", { value });

const readZone: CellReader<Zone> = (value) =>
  zoneNamed(value.replace(/^zona\s/i, "")) ?? new Flaw("unknown_zone", { value });

const readAddress = readText(CATALOGUE_LIMITS.addressLength);
const readPhone = readText(CATALOGUE_LIMITS.phoneLength);

const readPhotoNames: CellReader<string[]> = (value) => {
  const names = splitList(value.replace(/(\.\w{3,4})\s*[;|]/g, "$1,"));
  const address = names.find((name) => /^(\w+:)?\/\//.test(name));
  if (address) return new Flaw("photo_is_url", { value: address });
  return names.length > CATALOGUE_LIMITS.photosPerRoom
    ? new Flaw("too_many_items", { limit: CATALOGUE_LIMITS.photosPerRoom })
    : names;
};

export function readDesire(row: Row<"desires">) {
  const id = row.optional("id", readId);
  const values = {
    kind: row.required("kind", readKind),
    label: row.required("label", readLabel),
    label_es: row.required("label_es", readLabel),
    order: row.optional("order", readOrder) ?? undefined,
  };
  return draftOf(row, id, values);
}

function addressOf(row: Row<"venues">) {
  if (row.has("address") || !row.has("street")) return row.optional("address", readAddress);
  const parts = directoryAddress(row);
  const address = parts ? readAddress(parts) : undefined;
  return address instanceof Flaw ? row.refuse("street", address) : address;
}

export function readVenue(row: Row<"venues">) {
  const fromDirectory = isDirectoryRow(row);
  const id = row.optional("id", readId);
  const phone = row.optional("phone", readPhone);
  const values = {
    name: row.required("name", (name) => readName(fromDirectory ? inTitleCase(name) : name)),
    zone: row.optional("zone", readZone) ?? undefined,
    lat: row.required("lat", readDegrees),
    lon: row.required("lon", readDegrees),
    address: addressOf(row),
    // The directory lacks most numbers, which is no reason to drop one that an editor found.
    phone: fromDirectory ? (phone ?? undefined) : phone,
    ...(Object.fromEntries(
      DAY_FIELDS.map((day) => [day, row.optional(day, readDayHours)]),
    ) as Record<DayField, string | null | undefined>),
  };
  return draftOf(row, id, values);
}

export function readRoom(row: Row<"rooms">) {
  const id = row.optional("id", readId);
  const values = {
    venue_id: row.required("venue_id", readName),
    name: row.required("name", readName),
    moods: row.optional("moods", String),
    attractions: row.optional("attractions", String),
    stay_hours: row.required("stay_hours", readStays),
    stay_labels: row.optional("stay_labels", (labels) => readEach(splitList(labels), readLabel)),
    photos: row.optional("photos", readPhotoNames) ?? undefined,
    active: row.optional("active", readYesNo) ?? undefined,
  };
  return draftOf(row, id, values);
}

export type DesireDraft = ReturnType<typeof readDesire>;
export type VenueDraft = ReturnType<typeof readVenue>;
export type RoomDraft = ReturnType<typeof readRoom>;
