import { readFile } from "node:fs/promises";
import { ZONES } from "@lhf/domain/catalogue";
import { tidyLine } from "@lhf/domain/catalogueRules";
import { addDays } from "@lhf/domain/cityTime";
import { EXPORT_FORMATS } from "@lhf/domain/importReport";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import * as write from "../repositories/catalogueWrites";
import { storePhoto } from "../services/photos";
import { lines, picture, setUpImports, SHEETS } from "../testing/sheets";
import { exportCatalogue } from "./exportCatalogue";

const imports = setUpImports();
const { applied, stored, writingNothing } = imports;

async function exported(format) {
  const { sheets, photos } = await exportCatalogue(imports.backend.context, format);
  const files = Object.fromEntries(sheets.map(({ name, bytes }) => [name, bytes]));
  for (const { name, path } of photos) files[name] = await readFile(path);
  return files;
}

const AWKWARD = [..."=+-@'\",;| ñÁ💜<&#", "1", "007", "1/2", "_x0041_", "Total", "cœur", "name"];
const text = fc
  .string({ unit: fc.constantFrom(...AWKWARD), minLength: 1, maxLength: 5 })
  .map(tidyLine)
  .filter((line) => line && !/^#+$/.test(line));
const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const ID = ["suma", "Total", "007", "7", "a.b", "A.b", "id", "1e5"];

const hoursOf = (day) =>
  fc.constantFrom(
    [],
    [{ day, open: "00:00", close: "00:00", is24h: true }],
    [{ day, open: "20:30", close: "04:00", is24h: false }],
    [{ day, open: "08:00", close: "00:00", is24h: false }],
  );

const venue = (id) =>
  fc.record({
    id: fc.constant(id),
    name: text,
    zone: fc.constantFrom(...ZONES),
    lat: degrees(19, 20),
    lon: degrees(-99.5, -98.6),
    addressText: fc.oneof(text, fc.constant("")),
    phoneForVenue: fc.option(text, { nil: undefined }),
    openHours: fc.tuple(...[0, 1, 2, 3, 4, 5, 6].map(hoursOf)).map((days) => days.flat()),
  });

const stay = (hours) =>
  fc.record({ hours: fc.constant(hours), label: fc.oneof(text, fc.constant(`${hours} h`)) });

const room = (id) =>
  fc.record({
    id: fc.constant(id),
    venueId: fc.constantFrom(...ID),
    name: text,
    moods: fc.shuffledSubarray(["fun", "luxury", "own"]),
    attractions: fc.shuffledSubarray(["pool", "love-chair"]),
    stayOptions: fc.tuple(stay(4), stay(12)),
    active: fc.boolean(),
    photos: fc.shuffledSubarray([0, 1]),
    cents: fc.array(fc.integer({ min: 1_00, max: 100_000_00 }), { maxLength: 4 }),
  });

const catalogue = fc.record({
  desire: fc.record({ label: text, labelEs: text, order: fc.nat(99) }),
  venues: fc.tuple(...ID.map(venue)),
  rooms: fc.tuple(...ID.map(room)),
});

async function store({ desire, venues, rooms }) {
  const { db, context } = imports.backend;
  const photos = [];
  for (const colour of ["red", "blue"]) {
    photos.push(await storePhoto(context.config.dataDir, await picture(colour)));
  }
  await write.upsertPhotos(db, photos);
  await write.upsertDesires(db, [{ id: "own", kind: "mood", ...desire }]);
  await write.upsertVenues(db, venues);
  const shown = (one) => ({ ...one, photoIds: one.photos.map((at) => photos[at].id) });
  await write.upsertRooms(db, rooms.map(shown));
  const prices = rooms.flatMap(({ id: roomId, cents }) =>
    cents.map((amountCents, day) => ({
      roomId,
      date: addDays("2027-02-27", day),
      stayHours: day % 2 ? 4 : 12,
      amountCents,
    })),
  );
  await write.upsertPrices(db, prices);
}

test.each(EXPORT_FORMATS)("any catalogue comes back whole from its %s export", async (format) => {
  await fc.assert(
    fc.asyncProperty(catalogue, async (given) => {
      await imports.backend.reset();
      await store(given);
      const [before, files] = [await stored(), await exported(format)];
      expect((await writingNothing(files)).outcome).toBe("applied");
      await imports.backend.reset();
      await applied(files);
      expect(await stored()).toEqual(before);
    }),
    { seed: 7, numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true },
  );
});

test("no text in a CSV export starts like a formula", async () => {
  const names = ["=1+1", "+52", "-Luna", "@sum(A1)"];
  const rows = names.map((name, at) => `v${at},${name},19.3,-99.1`);
  await applied({ "venues.csv": lines("id,name,lat,lon", ...rows) });
  const { data } = Papa.parse(String((await exported("csv"))["venues.csv"]).trim(), {
    header: true,
  });
  expect(data).toMatchObject(names.map((name) => ({ name: `'${name}`, lon: "-99.1" })));
});

test("a stay changed in an exported sheet does not keep the old one's label", async () => {
  await applied(SHEETS);
  const sheet = String((await exported("csv"))["rooms.csv"]).replace("4, 12", "6, 12");
  await applied({ "rooms.csv": sheet }, { allowClear: true });
  expect((await stored()).rooms[0].stayOptions[0]).toEqual({ hours: 6, label: "6 h" });
});
