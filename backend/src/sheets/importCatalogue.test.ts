import { existsSync, readdirSync } from "node:fs";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { users } from "../db/schema/accounts";
import { seedDemo } from "../demo/seed";
import { addEditor } from "../repositories/accounts";
import { photoPath, photosDir } from "../services/photos";
import { openMemberSession } from "../testing/members";
import { lines, picture, places, setUpImports, SHEETS, zipOf } from "../testing/sheets";

const imports = setUpImports();
const { applied, refused, stored, writingNothing } = imports;

const PRICES = "room_id,date,stay_hours,amount";
const counts = (some) => ({ added: 0, changed: 0, removed: 0, unchanged: 0, ...some });
const inApp = async (path) => (await imports.backend.app.inject(`/api/v1${path}`)).json();

test("imported rooms are found at once, and a second run writes nothing", async () => {
  await applied(SHEETS);
  expect(await inApp("/rooms?desires=pool,south&date=2027-03-21")).toMatchObject({
    venues: [{ name: "Hotel Peñón", lat: 19.35, lon: -99.15, phoneForVenue: "5555550101" }],
    rooms: [{ name: "Suite Ámbar", prices: [{ amountCents: 850_00 }, { amountCents: 1250_50 }] }],
  });
  expect((await writingNothing(SHEETS)).counts).toMatchObject({
    venues: counts({ unchanged: 1 }),
    rooms: counts({ unchanged: 1 }),
    prices: counts({ unchanged: 2 }),
  });
});

test("a dry run tells what applying then does", async () => {
  await applied(SHEETS);
  const files = {
    "rooms.csv": lines("id,venue_id,name,stay_hours", "villa,pena,Villa,4"),
    "prices.csv": lines(PRICES, "suite,2027-03-21,4,900", "villa,2027-03-21,4,500"),
  };
  const report = await writingNothing(files, { dryRun: true });
  expect(report.outcome).toBe("checked");
  expect(report.counts.prices).toEqual(counts({ added: 1, changed: 1 }));
  expect(report.changes.first).toMatchObject([
    { code: "added", params: { key: "villa" } },
    { code: "changed", row: 2, column: "amount", params: { from: "$850", to: "$900" } },
  ]);
  expect(await applied(files)).toEqual({ ...report, outcome: "applied" });
});

test("a range fills the weekdays that it names", async () => {
  const range = "suite,2027-03-19,4,990,2027-03-27,vie-sáb";
  await applied({ ...SHEETS, "prices.csv": lines(`${PRICES},until,weekdays`, range) });
  expect((await stored()).prices).toEqual(
    Object.fromEntries([19, 20, 26, 27].map((day) => [`suite 2027-03-${day} 4`, 990_00])),
  );
});

test("a failure while writing leaves nothing behind", async () => {
  const { db } = imports.backend;
  await db.execute(sql`alter table prices add constraint cheap check (amount_cents < 100000)`);
  onTestFinished(
    async () => void (await db.execute(sql`alter table prices drop constraint cheap`)),
  );
  await expect(imports.run(SHEETS)).rejects.toThrow();
  expect(await stored()).toMatchObject({ venues: [], rooms: [] });
});

test("two imports at once both hold, though they change one record", async () => {
  await applied(SHEETS);
  await Promise.all([
    applied({ "venues.csv": lines("id,phone", "pena,1234") }),
    applied({ "venues.csv": lines("id,address", "pena,Reforma 1") }),
  ]);
  expect((await stored()).venues).toMatchObject([
    { phoneForVenue: "1234", addressText: "Reforma 1" },
  ]);
});

describe("a partial sheet", () => {
  test("changes only what it mentions", async () => {
    await applied(SHEETS);
    const before = await stored();
    await applied({
      "a.csv": lines("id,tue", "Pena,24h"),
      "b.csv": lines("id,active", "suite,no"),
      "c.csv": lines(PRICES, "suite,2027-03-22,4,700"),
    });
    const [monday] = before.venues[0].openHours;
    expect(await stored()).toEqual({
      ...before,
      venues: [{ ...before.venues[0], openHours: [monday, { ...monday, day: 2 }] }],
      rooms: [{ ...before.rooms[0], active: false }],
      prices: { ...before.prices, "suite 2027-03-22 4": 700_00 },
    });
  });

  test.each([
    ["id,phone", "pena,", "cleared", ({ venues }) => venues[0].phoneForVenue],
    ["id,address", "pena,", "cleared", ({ venues }) => venues[0].addressText],
    ["id,tue", "pena,", "cleared", ({ venues }) => venues[0].openHours[1]],
    ["id,moods", "suite,", "cleared", ({ rooms }) => rooms[0].moods[0]],
    [PRICES, "suite,2027-03-21,4,", "cleared", ({ prices }) => prices["suite 2027-03-21 4"]],
    [
      "id,stay_hours",
      "suite,4",
      "stay_prices_cleared",
      ({ prices }) => prices["suite 2027-03-21 12"],
    ],
  ])("that empties the last of %s must be allowed to", async (header, row, code, valueIn) => {
    await applied(SHEETS);
    const name = header === "id,stay_hours" ? "rooms.csv" : "sheet.csv";
    const files = { [name]: lines(header, row) };
    const check = await writingNothing(files, { dryRun: true });
    expect(check).toMatchObject({ outcome: "checked", needs: { allowClear: true } });
    expect(places(check.clears)).toEqual([`${code} ${name}:2:${header.split(",").at(-1)}`]);
    expect(await refused(files)).toEqual(["needs_allow_clear"]);
    expect(valueIn(await stored())).toBeTruthy();
    await applied(files, { allowClear: true });
    expect(valueIn(await stored())).toBeFalsy();
  });
});

const VENUES = "id,name,lat,lon";
const ROOMS = "id,venue_id,name,stay_hours,moods";

test.each([
  ["outside_metro_area", "2:lat", VENUES, "gdl,Tapatío,20.67,-103.35"],
  ["coordinates_swapped", "2:lat", VENUES, "luna,Luna,-99.15,19.35"],
  ["longitude_sign", "2:lon", VENUES, "luna,Luna,19.35,99.15"],
  ["conflict", "3:name", VENUES, "luna,Luna,19.3,-99.1", "luna,Sol,19.3,-99.1"],
  ["required_for_new", "2", "id,name,lat", "luna,Luna,19.3"],
  ["unknown_zone", "2:Zona", "id,Zona", "pena,Sureste"],
  ["shortened_number", "2:phone", "id,phone", "pena,5.25556E+11"],
  ["unknown_desire", "2:moods", ROOMS, "villa,pena,Villa,4,triste"],
  ["wrong_desire_kind", "2:moods", ROOMS, "villa,pena,Villa,4,alberca"],
  ["unknown_venue", "2:venue_id", ROOMS, "villa,luna,Villa,4,"],
  ["invalid_id", "2:id", ROOMS, "villa 1,pena,Villa,4,"],
  ["photo_missing", "2:photos", "id,photos", "suite,cama.jpg"],
  ["photo_is_url", "2:photos", "id,photos", "suite,https://example.com/cama.jpg"],
  ["negative_price", "2:amount", PRICES, "suite,2027-03-22,4,-850"],
  ["shortened_number", "2:amount", PRICES, "suite,2027-03-22,4,1.25E+03"],
  ["formula_error", "2:amount", PRICES, "suite,2027-03-22,4,#¡REF!"],
  ["stay_not_offered", "2:stay_hours", PRICES, "suite,2027-03-22,6,850"],
  ["unknown_room", "2:room_id", PRICES, "villa,2027-03-22,4,850"],
  ["conflict", "2:amount", PRICES, "suite,21/03/2027,4,851"],
  ["not_a_date", "4:date", PRICES, "", "", "suite,mañana,4,850"],
  ["ambiguous_dates", "1:date", PRICES, "suite,4/1/2027,4,850", "suite,4/2/2027,4,850"],
  ["row_too_long", "2", PRICES, "suite,2027-03-22,4,1,250.50"],
  ["broken_quotes", "2", PRICES, 'suite,2027-03-22,4,"850', "suite,2027-03-23,4,850"],
  ["not_pesos", "2:moneda", `${PRICES},moneda`, "suite,2027-03-22,4,50,USD"],
  ["range_backwards", "2:until", `${PRICES},until`, "suite,2027-03-25,4,850,2027-03-24"],
  ["duplicate_column", "1:precio", `${PRICES},precio`, "suite,2027-03-22,4,850,900"],
  ["missing_column", "1", "room_id,date,amount", "suite,2027-03-22,850"],
  ["fixed_desire", "2:kind", "id,kind,label", "airport,zone,Airport"],
])("%s is named at %s, and keeps the good sheets out too", async (code, place, ...rows) => {
  expect(await refused({ ...SHEETS, "bad.csv": lines(...rows) })).toEqual([
    `${code} bad.csv:${place}`,
  ]);
});

describe("photos", () => {
  const showing = (names) => ({ "photos.csv": lines("id,photos", `suite,"${names}"`) });
  const photoIds = async () => (await stored()).rooms[0].photoIds;

  test("come from files, folders and zips, in the order named", async () => {
    const [red, green, blue] = await Promise.all(["red", "green", "blue"].map(picture));
    await applied({ ...SHEETS, ...showing("a.jpg,b.jpg"), "a.jpg": red, "b.jpg": green });
    const [redId, greenId] = await photoIds();
    const files = {
      ...showing("BAÑO.jpg, azul.jpg, cama.jpg"),
      "cama.jpg": red,
      "fotos/ban\u0303o.JPG": green,
      "fotos/credits.csv": lines("file,photographer", "cama.jpg,Ana"),
      "más.zip": await zipOf({
        "x/azul.jpg": blue,
        "x/otra.jpg": red,
        "__MACOSX/x/._azul.jpg": "",
      }),
    };
    expect(places((await applied(files)).notices)).toEqual([
      "sheet_ignored fotos/credits.csv",
      "photo_unused más.zip/x/otra.jpg",
    ]);
    const ids = await photoIds();
    expect(ids).toEqual([greenId, expect.any(String), redId]);
    expect(
      ids.filter((id) => existsSync(photoPath(imports.backend.context.config.dataDir, id))),
    ).toEqual(ids);
    expect((await writingNothing(files)).outcome).toBe("applied");
  });

  test("of one name are told apart by their folders", async () => {
    const files = { "101/a.jpg": await picture("red"), "102/a.jpg": await picture("blue") };
    await applied({ ...SHEETS, ...files, ...showing("102/a.jpg, C:\\fotos\\101\\a.jpg") });
    expect(await photoIds()).toHaveLength(2);
    expect(await refused({ "101/a.jpg": files["101/a.jpg"], ...showing("103/a.jpg") })).toEqual([
      "photo_missing photos.csv:2:photos",
    ]);
  });

  test("stay under an empty cell, and are dropped only if that is allowed", async () => {
    const files = { "a.jpg": await picture("red"), "b.jpg": await picture("blue") };
    await applied({ ...SHEETS, ...showing("a.jpg,b.jpg"), ...files });
    const [, second] = await photoIds();
    expect((await writingNothing(showing(""))).outcome).toBe("applied");
    expect(await refused(showing(`${second}.webp`))).toEqual(["needs_allow_clear"]);
    await applied(showing(`${second}.webp`), { allowClear: true });
    expect(await photoIds()).toEqual([second]);
  });

  test("that are unusable are named, and no file is kept of a refusal or a dry run", async () => {
    const good = { ...SHEETS, "a.jpg": await picture("red") };
    for (const [code, bad] of Object.entries({
      photo_not_an_image: { "b.jpg": "text" },
      photo_too_large: { "b.zip": await zipOf({ "b.jpg": Buffer.alloc(21 * 2 ** 20) }) },
      photo_ambiguous: { "x/b.jpg": good["a.jpg"], "y/b.jpg": await picture("blue") },
    })) {
      const problems = await refused({ ...good, ...showing("a.jpg,b.jpg"), ...bad });
      expect(problems).toEqual([`${code} photos.csv:2:photos`]);
    }
    await writingNothing({ ...good, ...showing("a.jpg") }, { dryRun: true });
    const folder = photosDir(imports.backend.context.config.dataDir);
    expect(existsSync(folder) ? readdirSync(folder) : []).toEqual([]);
  });
});

test("the demo gives way wholly, with its members, or not at all", async () => {
  const { context, db } = imports.backend;
  await seedDemo(context, { rooms: 12, drawPictures: false, pricedDays: 2 });
  await addEditor(db, "editor@example.com");
  for (const who of ["editor", "member"]) await openMemberSession(context, `${who}@example.com`);
  const [demoRoom] = (await stored()).rooms;
  const onDemoVenue = { "rooms.csv": lines(ROOMS, `villa,${demoRoom.venueId},Villa,4,`) };

  expect(await refused(SHEETS)).toEqual(["needs_replace_demo"]);
  expect((await writingNothing(SHEETS, { dryRun: true })).needs.replaceDemo).toBe(true);
  expect(await refused(onDemoVenue, { dryRun: true })).toContain("needs_replace_demo");
  expect(await refused(onDemoVenue, { replaceDemo: true })).toEqual([
    "unknown_venue rooms.csv:2:venue_id",
  ]);

  await applied(SHEETS, { replaceDemo: true });
  expect(await stored()).toMatchObject({ venues: [{ id: "pena" }], rooms: [{ id: "suite" }] });
  expect(context.catalogue.current.demo).toBe(false);
  expect(await db.select().from(users)).toMatchObject([{ email: "editor@example.com" }]);

  await applied({ "v.csv": lines(VENUES, "luna,Luna,19.4,-99.1") }, { replaceDemo: true });
  expect((await stored()).venues).toHaveLength(2);
});
