import type { Venue } from "@lhf/domain/catalogue";
import { haversineKm } from "@lhf/domain/distance";
import { positionProblem, zoneOfPosition } from "@lhf/domain/metroArea";
import { CLOSED, windowOf } from "../cells/hours";
import { nameKey } from "../cells/text";
import { Flaw, type Findings } from "../findings";
import { venueCells } from "../layout";
import { DAY_FIELDS } from "../read/columns";
import type { VenueDraft } from "../read/records";
import { placeOf } from "../read/row";
import { derivedId, indexBy, PlannedTable, type Entry } from "./table";

type Values = VenueDraft["values"];
export type PlannedVenues = PlannedTable<Venue, Values>;

/** A row without an id is the stored venue of its name that lies within this distance. */
const SAME_PLACE_KM = 0.15;

function identify(drafts: VenueDraft[], stored: Venue[], table: PlannedVenues, findings: Findings) {
  const namesakes = indexBy(stored, (venue) => [nameKey(venue.name)]);
  const idOfPlace = ({ name = "", lat, lon }: Values) =>
    derivedId(name, `${nameKey(name)} ${lat?.toFixed(4)} ${lon?.toFixed(4)}`);
  const placeIds = new Set(drafts.flatMap(({ id, values }) => (id ? [] : [idOfPlace(values)])));

  function findStored({ name = "", lat, lon }: Values) {
    const named = namesakes.get(nameKey(name)) ?? [];
    if (lat === undefined || lon === undefined) return named;
    const away = (venue: Venue) => haversineKm(venue, { lat, lon });
    return named
      .filter((venue) => away(venue) <= SAME_PLACE_KM && !placeIds.has(venue.id))
      .sort((a, b) => away(a) - away(b))
      .slice(0, 1);
  }

  for (const draft of drafts) {
    const { name } = draft.values;
    if (draft.id) table.take(draft.id, draft);
    else if (!name) {
      if (!draft.flawed) findings.problems.add(placeOf(draft.origin, "id"), "required");
    } else {
      const placeId = idOfPlace(draft.values);
      const [match, another] = table.after.has(placeId) ? [] : findStored(draft.values);
      const id = match?.id ?? placeId;
      const place = placeOf(draft.origin, "name");
      if (another) findings.problems.add(place, "ambiguous_name", { value: name });
      else table.take(id, draft);
      if (!table.after.has(id)) findings.notices.add(place, "id_derived", { name, id });
    }
  }
}

const weekOf = (values: Partial<Values>, before: Venue | undefined) =>
  DAY_FIELDS.flatMap((field, day) => {
    const hours = values[field];
    if (hours === undefined) return before?.openHours.filter((one) => one.day === day) ?? [];
    return hours === null || hours === CLOSED ? [] : [windowOf(day, hours)];
  });

function build(entry: Entry<Values>, before: Venue | undefined, findings: Findings) {
  if (!before) entry.needs("name", "lat", "lon");
  const { values } = entry;
  const { name = before?.name, lat = before?.lat, lon = before?.lon } = values;
  const { address = before?.addressText, phone = before?.phoneForVenue } = values;
  if (name === undefined || lat === undefined || lon === undefined) return undefined;

  const problem = positionProblem({ lat, lon });
  if (problem) {
    return entry.refuse(
      problem === "longitude_sign" ? "lon" : "lat",
      new Flaw(problem, { lat, lon }),
    );
  }
  const givenZone = values.zone ?? before?.zone;
  const zone = givenZone ?? zoneOfPosition({ lat, lon });
  if (!givenZone) findings.notices.add(entry.place("zone"), "zone_derived", { name, zone });

  const contact = { addressText: address ?? "", phoneForVenue: phone ?? undefined };
  return { id: entry.id, name, zone, lat, lon, ...contact, openHours: weekOf(values, before) };
}

export function planVenues(drafts: VenueDraft[], stored: Venue[], findings: Findings) {
  const table: PlannedVenues = new PlannedTable(stored, venueCells, findings);
  identify(drafts, stored, table, findings);
  table.settle((entry, before) => build(entry, before, findings));
  return table;
}

/** Reads a cell that names a venue by its id or, where only one has it, by its name. */
export function venueReader({ after, flawedIds }: PlannedVenues) {
  const namesakes = indexBy(after.values(), ({ id, name }) => [id, name].map(nameKey));
  return (value: string) => {
    if (after.has(value) || flawedIds.has(value)) return value;
    const [venue, another] = namesakes.get(nameKey(value)) ?? [];
    if (another) return new Flaw("ambiguous_name", { value });
    return venue?.id ?? new Flaw("unknown_venue", { value });
  };
}
