import { MAX_ROOMS } from "@lhf/domain/catalogue";
import { isCatalogueId } from "@lhf/domain/catalogueRules";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { setDemo, upsertRooms } from "../../repositories/catalogueWrites";
import { MAX_PHOTO_BYTES } from "../../services/photos";
import { photoForm, plainPicture, setUpEditor } from "../../testing/editor";

const editor = setUpEditor();

const VENUE = {
  name: "Motel Niña",
  zone: "south",
  lat: 19.35,
  lon: -99.15,
  addressText: "Tlalpan 1",
  phoneForVenue: "",
  openHours: [{ day: 1, open: "20:00", close: "04:00", is24h: false }],
};
const stay = (hours, label = "") => ({ hours, label });
const ROOM = {
  venueId: "luna",
  name: "Suite Nueva",
  moods: ["party"],
  attractions: ["swing"],
  stayOptions: [stay(4)],
  photoIds: [],
  active: true,
};
const DESIRE = {
  kind: "attraction",
  label: "Mirror ceiling",
  labelEs: "Techo de espejo",
  order: 9,
};

describe("adding", () => {
  test("a venue, a desire and a room reach the app's next request", async () => {
    const venue = await editor.send("POST", "/venues", { ...VENUE, name: "  Motel   Niña " });
    expect(venue).toEqual({ status: 201, body: { ...VENUE, id: "motel-nina", version: 1 } });
    await editor.send("POST", "/desires", DESIRE);
    await editor.send("POST", "/rooms", {
      ...ROOM,
      venueId: "motel-nina",
      attractions: ["mirror-ceiling"],
      stayOptions: [stay(12, "Noche"), stay(4)],
    });

    const found = await editor.asApp("/rooms?desires=mirror-ceiling,south");
    expect(found.venues).toMatchObject([{ name: "Motel Niña", openHours: VENUE.openHours }]);
    expect(found.rooms).toMatchObject([
      { id: "motel-nina-suite-nueva", stayOptions: [stay(4, "4 h"), stay(12, "Noche")] },
    ]);
  });

  test("any name gets a valid id of its own, and overwrites nothing", async () => {
    const ids = new Set(["luna"]);
    const names = fc.oneof(
      fc.constantFrom("Luna", "★", "ﬃ".repeat(120), "a ".repeat(60)),
      fc.string({ unit: "grapheme", maxLength: 20 }).map((text) => `-${text}`),
    );
    await fc.assert(
      fc.asyncProperty(names, async (name) => {
        const { id } = (
          await editor.send("POST", "/venues", { ...VENUE, name, lat: 19.3 + ids.size / 1000 })
        ).body;
        expect(isCatalogueId(id ?? "") && !ids.has(id)).toBe(true);
        ids.add(id);
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  test.each([
    ["/venues", VENUE, { addressText: "Tlalpan 2" }, "name"],
    ["/rooms", ROOM, { active: false }, "name"],
    ["/desires", DESIRE, { order: 10 }, "label"],
  ])("a retry at %s adds no second record", async (path, record, change, field) => {
    const typed = { ...record, [field]: ` ${record[field]} ` };
    const first = await editor.send("POST", path, typed);
    expect(first.status).toBe(201);
    expect(await editor.send("POST", path, typed)).toEqual(first);
    expect((await editor.refused("POST", path, { ...typed, ...change })).fields).toEqual({
      [field]: "repeated",
    });
  });

  test("no venue joins the demo, though its own can be edited", async () => {
    await setDemo(editor.backend.db, true);
    expect(await editor.get("/overview")).toEqual({ demo: true, today: "2027-03-15" });
    expect(await editor.refused("POST", "/venues", VENUE)).toMatchObject({
      status: 409,
      code: "demo_loaded",
    });
    expect((await editor.edit("/venues/luna", { name: "Luna II" })).status).toBe(200);
  });

  test("no room is added past the catalogue's limit", async () => {
    const missing = MAX_ROOMS - (await editor.get("/rooms")).total;
    await upsertRooms(
      editor.backend.db,
      Array.from({ length: missing }, (_, at) => ({ ...ROOM, id: `filler-${at}`, name: "Filler" })),
    );
    expect(await editor.refused("POST", "/rooms", ROOM)).toMatchObject({ code: "catalogue_full" });
  });
});

describe("bad input is named, and nothing is written", () => {
  const BODIES = { "/venues": VENUE, "/rooms": ROOM, "/desires": DESIRE };
  const monday = VENUE.openHours[0];
  test.each([
    ["/venues", { lat: 20.67, lon: -103.35 }, { lat: "outside_metro_area" }],
    ["/venues", { lat: -99.15, lon: 19.35 }, { lat: "coordinates_swapped" }],
    ["/venues", { lon: 99.15 }, { lon: "longitude_sign" }],
    [
      "/venues",
      { name: " \n", addressText: "x".repeat(301) },
      { name: "required", addressText: "too_long" },
    ],
    ["/venues", { name: "a\ud800" }, { name: "bad_character" }],
    ["/venues", { zone: "sur" }, { zone: "invalid" }],
    ["/venues", { openHours: [{ ...monday, close: "20:00" }] }, { "openHours.1": "not_hours" }],
    [
      "/venues",
      { openHours: [monday, { ...monday, open: "08:00" }] },
      { "openHours.1": "repeated" },
    ],
    ["/rooms", { venueId: "nowhere" }, { venueId: "unknown_venue" }],
    ["/rooms", { moods: ["sleepy"] }, { moods: "unknown_desire" }],
    ["/rooms", { attractions: ["romantic"] }, { attractions: "unknown_desire" }],
    ["/rooms", { stayOptions: [] }, { stayOptions: "required" }],
    ["/rooms", { stayOptions: [stay(4.5)] }, { "stayOptions.0.hours": "not_a_stay" }],
    [
      "/rooms",
      { stayOptions: [stay(4, "a"), stay(4, "b")] },
      { "stayOptions.1.hours": "repeated" },
    ],
    ["/rooms", { photoIds: ["0123456789abcdef"] }, { photoIds: "unknown_photo" }],
    ["/desires", { kind: "zone" }, { kind: "fixed_desire" }],
    ["/desires", { labelEs: "ALBERCA" }, { labelEs: "repeated" }],
    ["/desires", { order: -1 }, { order: "not_a_number" }],
  ])("%s with %j", async (path, change, fields) => {
    expect(await editor.refused("POST", path, { ...BODIES[path], ...change })).toEqual({
      status: 400,
      code: "invalid",
      fields,
    });
  });

  test("a desire keeps its kind", async () => {
    const { body } = await editor.edit("/desires/pool", { kind: "mood" });
    expect(body.fields).toEqual({ kind: "fixed_desire" });
  });

  test("saving an unknown record does not create it", async () => {
    expect(await editor.refused("PUT", "/venues/nowhere", { ...VENUE, version: 1 })).toMatchObject({
      status: 404,
      code: "not_found",
    });
  });
});

describe("editing", () => {
  test.each([
    ["/venues/luna", "name"],
    ["/rooms/luna-neon", "name"],
    ["/desires/south", "label"],
  ])("of two saves over one version of %s, the second is refused", async (path, field) => {
    const loaded = await editor.get(path);
    const saves = await Promise.all(
      ["One", "Two"].map((text) => editor.send("PUT", path, { ...loaded, [field]: text })),
    );
    const [won, lost] = saves.sort((a, b) => a.status - b.status);
    expect([won.status, lost.status, lost.body.code]).toEqual([200, 409, "stale"]);
    expect(await editor.get(path)).toEqual(won.body);
    const retry = await editor.send("PUT", path, { ...loaded, [field]: won.body[field] });
    expect(retry).toEqual(won);
  });

  test("a room is deactivated, never deleted", async () => {
    await editor.edit("/rooms/luna-neon", { active: false });
    expect((await editor.asApp("/rooms?desires=pole-dance")).rooms).toEqual([]);
    expect((await editor.asApp("/rooms/luna-neon")).room.active).toBe(false);
    expect((await editor.refused("DELETE", "/rooms/luna-neon")).status).toBe(404);
  });

  test("dropping a priced stay needs consent, and takes only that stay's prices", async () => {
    const shorter = { ...(await editor.get("/rooms/luna-neon")), stayOptions: [stay(4)] };
    expect((await editor.refused("PUT", "/rooms/luna-neon", shorter)).code).toBe("clears_prices");
    await editor.send("PUT", "/rooms/luna-neon", { ...shorter, allowClear: true });
    expect(await editor.get("/rooms/luna-neon/prices?from=2027-03-15&until=2027-03-15")).toEqual([
      { date: "2027-03-15", stayHours: 4, amountCents: 700_00 },
    ]);
  });
});

describe("photos", () => {
  const upload = async (colour) =>
    (await editor.send("POST", "/photos", photoForm(await plainPicture(colour)))).body.id;

  test("are shown in the saved order, resized and without their location", async () => {
    const [red, blue] = [await upload("red"), await upload("blue")];
    await editor.edit("/rooms/luna-neon", { photoIds: [blue, red] });
    const { photos } = (await editor.asApp("/rooms/luna-neon")).room;
    expect(photos).toEqual([`/photos/${blue}-full.webp`, `/photos/${red}-full.webp`]);
    const { width, exif } = await sharp(
      (await editor.backend.app.inject(photos[0])).rawPayload,
    ).metadata();
    expect({ width, exif }).toEqual({ width: 1600, exif: undefined });
  });

  test.each([
    ["a non-image", () => photoForm("not a picture"), 415, "photo_not_an_image"],
    [
      "a file past the limit",
      () => photoForm(Buffer.alloc(MAX_PHOTO_BYTES + 1)),
      413,
      "photo_too_large",
    ],
    ["a body without a file", () => ({}), 400, "invalid"],
  ])("%s is refused", async (_name, body, status, code) => {
    expect(await editor.refused("POST", "/photos", body())).toMatchObject({ status, code });
  });
});
