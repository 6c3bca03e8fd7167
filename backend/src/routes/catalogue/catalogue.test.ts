import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { STANDARD_DESIRES } from "@lhf/domain/desires";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { rooms } from "../../db/schema/catalogue";
import { upsertPrices } from "../../repositories/catalogueWrites";
import { FIXTURE_ROOMS, FIXTURE_VENUES } from "../../testing/fixtureCatalogue";
import { seedFixtures } from "../../testing/seedFixtures";
import { createTestApp, type TestApp } from "../../testing/testApp";
import { dayCatalogue, roomOnDay } from "./schemas";

let t: TestApp;
beforeAll(async () => void (t = await createTestApp()));
beforeEach(() => t.reset().then(() => seedFixtures(t.context)));
afterAll(() => t.close());

const get = (path: string, headers = {}) => t.app.inject({ url: `/api/v1${path}`, headers });
const idsOf = (list: { id: string }[]) => list.map(({ id }) => id).sort();

test("a new installation has the standard desires", async () => {
  expect((await get("/desires")).json()).toEqual(STANDARD_DESIRES);
});

test("answers are exactly what the OpenAPI document says", async () => {
  const day = (await get("/rooms")).json();
  const one = (await get("/rooms/luna-jacuzzi")).json();
  expect(dayCatalogue.parse(day)).toEqual(day);
  expect(roomOnDay.parse(one)).toEqual(one);
});

test("any choice of desires gives the active rooms that match, and each venue once", async () => {
  const zoneOf = (venueId: string) => FIXTURE_VENUES.find(({ id }) => id === venueId)!.zone;
  const property = fc.asyncProperty(
    fc.shuffledSubarray(STANDARD_DESIRES, { maxLength: 3 }),
    async (chosen) => {
      const zones = chosen.filter(({ kind }) => kind === "zone");
      const expected = FIXTURE_ROOMS.filter(
        (room) =>
          !room.inactive &&
          (zones.length === 0 || zones.some(({ id }) => id === zoneOf(room.venueId))) &&
          chosen.every(
            ({ id, kind }) => kind === "zone" || [...room.moods, ...room.attractions].includes(id),
          ),
      );
      const day = (await get(`/rooms?desires=${chosen.map(({ id }) => id)}`)).json();
      expect(idsOf(day.rooms)).toEqual(idsOf(expected));
      expect(idsOf(day.venues)).toEqual([...new Set(expected.map((room) => room.venueId))].sort());
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test("prices are those of the day asked for, and today turns at the city's midnight", async () => {
  const shortStay = async (query = "") =>
    (await get(`/rooms/luna-jacuzzi${query}`)).json().room.prices[0];
  expect(await shortStay("?date=2027-03-17")).toEqual({ stayHours: 4, amountCents: 92_000 });
  expect(await shortStay("?date=2030-01-01")).toBeUndefined();
  t.clock.set("2027-03-16T05:59:59Z");
  expect((await shortStay()).amountCents).toBe(90_000);
  t.clock.advance(1_000);
  expect((await shortStay()).amountCents).toBe(91_000);
});

test("an inactive room is still answered by its id", async () => {
  expect((await get("/rooms/luna-cerrada")).json().room.active).toBe(false);
});

test.each([
  ["/rooms?desires=sauna", 400, { desires: "unknown" }],
  ["/rooms?desires=jacuzzi,south,north,pool", 400, { desires: "too_many" }],
  ["/rooms?desires=pool&desires=south", 400, { desires: "invalid" }],
  ["/rooms?date=2027-02-30", 400, { date: "invalid" }],
  ["/rooms/luna-neon?date=tomorrow", 400, { date: "invalid" }],
  ["/rooms/nowhere", 404, undefined],
  ["/rooms/%E0%A4%A", 400, undefined],
  ["/nothing", 404, undefined],
])("%s is refused with %i in the envelope", async (path, status, fields) => {
  const answer = await get(path);
  expect(answer.statusCode).toBe(status);
  expect(answer.json()).toEqual({ code: expect.any(String), message: expect.any(String), fields });
});

test("each encoding holds the same answer under the same tag", async () => {
  const plain = await get("/rooms");
  const brotli = await get("/rooms", { "accept-encoding": "gzip, deflate, br" });
  const gzip = await get("/rooms", { "accept-encoding": "gzip, br;q=0" });
  expect(brotliDecompressSync(brotli.rawPayload).toString()).toBe(plain.body);
  expect(gunzipSync(gzip.rawPayload).toString()).toBe(plain.body);
  expect(brotli.headers).toMatchObject({ etag: plain.headers.etag, vary: "accept-encoding" });
});

test("a tag holds until that answer changes", async () => {
  const revalidation = async (path: string) => {
    const { etag } = (await get(path)).headers;
    return async () => (await get(path, { "if-none-match": etag })).statusCode;
  };
  const checks = await Promise.all(
    ["/rooms?desires=centre", "/rooms?desires=south"].map(revalidation),
  );
  const statuses = () =>
    t.context.catalogue.refresh().then(() => Promise.all(checks.map((check) => check())));

  expect(await statuses()).toEqual([304, 304]);
  await t.db.update(rooms).set({ ratingAvg: 5, ratingCount: 1 }).where(eq(rooms.id, "luna-neon"));
  expect(await statuses()).toEqual([200, 304]);
  await upsertPrices(t.db, [
    { roomId: "jardin-jacuzzi", date: "2027-03-15", stayHours: 4, amountCents: 100 },
  ]);
  expect(await statuses()).toEqual([200, 200]);
});

test("health answers HEAD with 204, as phones expect", async () => {
  expect((await t.app.inject({ method: "HEAD", url: "/api/v1/health" })).statusCode).toBe(204);
  expect((await get("/health")).json()).toEqual({ status: "ok", database: "up" });
});
