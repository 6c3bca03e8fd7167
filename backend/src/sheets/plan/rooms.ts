import type { StayOption } from "@lhf/domain/catalogue";
import { defaultStayLabel } from "@lhf/domain/catalogueRules";
import type { RoomRecord } from "../../repositories/catalogueWrites";
import type { StoredPhoto } from "../../services/photos";
import { nameKey, readEach } from "../cells/text";
import { Flaw, type Findings } from "../findings";
import { photoFileName, roomCells } from "../layout";
import type { Draft, RoomDraft } from "../read/records";
import { placeOf } from "../read/row";
import { desireListReader, type PlannedDesires } from "./desires";
import { derivedId, indexBy, PlannedTable, type Entry } from "./table";
import { venueReader, type PlannedVenues } from "./venues";

/** A draft's values, with desires, photos and the venue as ids. */
type Values = Omit<RoomDraft["values"], "moods" | "attractions"> &
  Record<"moods" | "attractions", string[] | null | undefined>;

export type PlannedRooms = PlannedTable<RoomRecord, Values>;

type References = {
  desires: PlannedDesires;
  venues: PlannedVenues;
  photos: Map<string, StoredPhoto | Flaw>;
};

function referenceResolver({ desires, venues, photos }: References, findings: Findings) {
  const readDesires = desireListReader(desires);
  const readVenue = venueReader(venues);
  const readPhotos = (names: string[]) => {
    const found = readEach(names, (name) => photos.get(name)!);
    return found instanceof Flaw ? found : [...new Set(found.map((photo) => photo.id))];
  };

  return (draft: RoomDraft): Draft<Values> => {
    let { flawed } = draft;
    function checked<Value>(field: string, value: Value | Flaw) {
      if (!(value instanceof Flaw)) return value;
      findings.problems.add(placeOf(draft.origin, field), value.code, value.params);
      flawed = true;
    }
    const desiresIn = (field: "moods" | "attractions", kind: "mood" | "attraction") => {
      const cell = draft.values[field];
      if (typeof cell !== "string") return cell;
      const ids = checked(field, readDesires(kind, cell));
      return ids?.length === 0 ? null : ids;
    };
    const { venue_id: venue, photos: names } = draft.values;
    const values = {
      ...draft.values,
      venue_id: venue && checked("venue_id", readVenue(venue)),
      moods: desiresIn("moods", "mood"),
      attractions: desiresIn("attractions", "attraction"),
      photos: names?.length ? checked("photos", readPhotos(names)) : undefined,
    };
    return { ...draft, values, flawed };
  };
}

function staysOf(entry: Entry<Values>, before: StayOption[]) {
  const { stay_hours: hours = before.map((stay) => stay.hours), stay_labels: labels } =
    entry.values;
  if (labels && labels.length !== hours.length) {
    return entry.refuse("stay_labels", new Flaw("stay_labels_mismatch"));
  }
  const kept = labels === undefined ? before : [];
  return hours
    .map((length, at) => ({
      hours: length,
      label:
        labels?.[at] ??
        kept.find((stay) => stay.hours === length)?.label ??
        defaultStayLabel(length),
    }))
    .filter((stay, at) => hours.indexOf(stay.hours) === at)
    .sort((a, b) => a.hours - b.hours);
}

/** The same desires in another order are no change. */
function desiresOf(given: string[] | null | undefined, before: string[] = []) {
  const same = given?.length === before.length && given.every((id) => before.includes(id));
  return given === undefined || same ? before : (given ?? []);
}

function build(entry: Entry<Values>, before: RoomRecord | undefined, findings: Findings) {
  if (!before) entry.needs("venue_id", "name", "stay_hours");
  const { values } = entry;
  const { venue_id: venueId = before?.venueId, name = before?.name } = values;
  const stayOptions = !entry.flawed && staysOf(entry, before?.stayOptions ?? []);
  if (!venueId || !name || !stayOptions) return undefined;

  const photoIds = values.photos ?? before?.photoIds ?? [];
  const dropped = before?.photoIds.filter((id) => !photoIds.includes(id)) ?? [];
  if (dropped.length > 0) {
    const from = dropped.map(photoFileName).join(", ");
    findings.clears.add(entry.place("photos"), "cleared", { key: entry.id, from });
  }
  return {
    id: entry.id,
    venueId,
    name,
    photoIds,
    moods: desiresOf(values.moods, before?.moods),
    attractions: desiresOf(values.attractions, before?.attractions),
    stayOptions,
    active: values.active ?? before?.active ?? true,
  };
}

export function planRooms(
  drafts: RoomDraft[],
  stored: RoomRecord[],
  references: References,
  findings: Findings,
) {
  const table: PlannedRooms = new PlannedTable(stored, roomCells, findings);
  const identity = (venueId: string, name: string) => `${venueId} ${nameKey(name)}`;
  const namesakes = indexBy(stored, (room) => [identity(room.venueId, room.name)]);

  for (const draft of drafts.map(referenceResolver(references, findings))) {
    const { venue_id: venueId, name } = draft.values;
    if (draft.id) table.take(draft.id, draft);
    else if (!venueId || !name) {
      if (!draft.flawed) findings.problems.add(placeOf(draft.origin, "id"), "required");
    } else {
      const [match, another] = namesakes.get(identity(venueId, name)) ?? [];
      const id = match?.id ?? derivedId(name, identity(venueId, name));
      const place = placeOf(draft.origin, "name");
      if (another) findings.problems.add(place, "ambiguous_name", { value: name });
      else table.take(id, draft);
      if (!match) findings.notices.add(place, "id_derived", { name, id });
    }
  }
  table.settle((entry, before) => build(entry, before, findings));
  return table;
}
