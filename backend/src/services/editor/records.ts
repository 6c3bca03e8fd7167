import { isDeepStrictEqual } from "node:util";
import { MAX_ROOMS } from "@lhf/domain/catalogue";
import { CATALOGUE_LIMITS, slugOf } from "@lhf/domain/catalogueRules";
import type { DesireInput, RoomInput, Stored, VenueInput, Versioned } from "@lhf/domain/editorApi";
import {
  desireProblems,
  roomProblems,
  tidyDesire,
  tidyRoom,
  tidyVenue,
  venueProblems,
  type Problems,
} from "@lhf/domain/editorRules";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { readInstallation } from "../../repositories/catalogueReads";
import {
  deletePrices,
  upsertDesires,
  upsertRooms,
  upsertVenues,
} from "../../repositories/catalogueWrites";
import * as stored from "../../repositories/editorRecords";
import { editCatalogue } from "./editCatalogue";
import { existing, refusal, refuseProblems } from "./refusals";

export type RecordKind<Input> = {
  table: stored.RecordTable;
  find: (db: Database, id: string) => Promise<Stored<Input> | undefined>;
  /** What a new record's id is made from. */
  nameOf: (input: Input) => string;
  problems: (input: Input) => Problems;
  tidy: (input: Input) => Input;
  /** The values by which people tell one record from another. The first is the one they type. */
  identity: (input: Input) => Partial<Input>;
  /** Checks tidy input against what is stored, and writes it. `previous` is absent for a new record. */
  write: (tx: Database, id: string, input: Input, previous?: Stored<Input>) => Promise<void>;
};

export const VENUES: RecordKind<VenueInput> = {
  table: "venues",
  find: stored.findVenue,
  nameOf: (venue) => venue.name,
  problems: venueProblems,
  tidy: tidyVenue,
  identity: ({ name, lat, lon }) => ({ name, lat, lon }),
  async write(tx, id, venue, previous) {
    if (!previous && (await readInstallation(tx)).demo) throw refusal("demo_loaded");
    await upsertVenues(tx, [{ ...venue, id, phoneForVenue: venue.phoneForVenue || undefined }]);
  },
};

export const ROOMS: RecordKind<RoomInput & { allowClear?: boolean }> = {
  table: "rooms",
  find: stored.findRoom,
  nameOf: (room) => `${room.venueId} ${room.name}`,
  problems: roomProblems,
  tidy: tidyRoom,
  identity: ({ name, venueId }) => ({ name, venueId }),
  async write(tx, id, { allowClear, ...room }, previous) {
    const desires = await stored.listDesires(tx);
    const desireProblem = (ids: string[], kind: string) =>
      ids.every((one) => desires.some((desire) => desire.id === one && desire.kind === kind))
        ? undefined
        : "unknown_desire";
    refuseProblems({
      venueId: (await stored.findVenue(tx, room.venueId)) ? undefined : "unknown_venue",
      moods: desireProblem(room.moods, "mood"),
      attractions: desireProblem(room.attractions, "attraction"),
      photoIds:
        (await stored.countPhotos(tx, room.photoIds)) < room.photoIds.length
          ? "unknown_photo"
          : undefined,
    });
    if (!previous && (await stored.countRooms(tx)) >= MAX_ROOMS) throw refusal("catalogue_full");

    const orphans = await stored.readPricesOfOtherStays(
      tx,
      id,
      room.stayOptions.map((stay) => stay.hours),
    );
    if (orphans.length > 0 && !allowClear) throw refusal("clears_prices");
    await deletePrices(tx, orphans);
    await upsertRooms(tx, [{ ...room, id }]);
  },
};

export const DESIRES: RecordKind<DesireInput> = {
  table: "desires",
  find: stored.findDesire,
  nameOf: (desire) => desire.label,
  problems: desireProblems,
  tidy: tidyDesire,
  identity: ({ label }) => ({ label }),
  async write(tx, id, desire, previous) {
    const isKindAllowed = previous ? desire.kind === previous.kind : desire.kind !== "zone";
    refuseProblems({ kind: isKindAllowed ? undefined : "fixed_desire" });
    // Sheets name a desire by its id or either label, so none of them may point at two.
    const others = (await stored.listDesires(tx)).filter((other) => other.id !== id);
    const taken = new Set(
      others.flatMap((other) => [other.id, other.label, other.labelEs].map(slugOf)),
    );
    const repeat = (field: "label" | "labelEs") =>
      desire[field] !== previous?.[field] && taken.has(slugOf(desire[field]))
        ? "repeated"
        : undefined;
    refuseProblems({ label: repeat("label"), labelEs: repeat("labelEs") });
    await upsertDesires(tx, [{ ...desire, id }]);
  },
};

const ROOM_FOR_SUFFIX = 6;

async function freeId(tx: Database, table: stored.RecordTable, name: string) {
  const stem = slugOf(slugOf(name).slice(0, CATALOGUE_LIMITS.idLength - ROOM_FOR_SUFFIX)) || table;
  const taken = await stored.idsStartingWith(tx, table, stem);
  let id = stem;
  for (let copy = 2; taken.has(id); copy++) id = `${stem}-${copy}`;
  return id;
}

/** A request that asks for what is stored already is a retry whose first answer was lost. */
function isSavedAlready<Input>(input: Input, { id, version, ...saved }: Stored<Input>) {
  return Object.entries(saved).every(([field, value]) =>
    isDeepStrictEqual(input[field as keyof Input], value),
  );
}

/** `save` gives the record's id. */
function saveRecord<Input>(
  context: Context,
  kind: RecordKind<Input>,
  typed: Input,
  save: (tx: Database, input: Input) => Promise<string>,
) {
  refuseProblems(kind.problems(typed));
  return editCatalogue(
    context,
    async (tx) => existing(await kind.find(tx, await save(tx, kind.tidy(typed)))),
    ({ id }) => ({ table: kind.table, id }),
  );
}

export const createRecord = <Input>(context: Context, kind: RecordKind<Input>, typed: Input) =>
  saveRecord(context, kind, typed, async (tx, input) => {
    const identity = kind.identity(input);
    const twinId = await stored.findIdWith(tx, kind.table, identity);
    if (twinId) {
      if (isSavedAlready(input, existing(await kind.find(tx, twinId)))) return twinId;
      refuseProblems({ [Object.keys(identity)[0]!]: "repeated" });
    }
    const id = await freeId(tx, kind.table, kind.nameOf(input));
    await kind.write(tx, id, input);
    return id;
  });

export const updateRecord = <Input>(
  context: Context,
  kind: RecordKind<Input>,
  id: string,
  typed: Input & Versioned,
) =>
  saveRecord<Input>(context, kind, typed, async (tx, input) => {
    const previous = existing(await kind.find(tx, id));
    if (isSavedAlready(input, previous)) return id;
    if (previous.version !== typed.version) throw refusal("stale");
    await kind.write(tx, id, input, previous);
    return id;
  });
