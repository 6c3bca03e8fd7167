import { eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { rooms, venues } from "../../db/schema/catalogue";
import { deletePrices, setDemo, upsertVenues } from "../../repositories/catalogueWrites";
import { FIXTURE_VENUES } from "../../testing/fixtureCatalogue";
import { seedFixtures } from "../../testing/seedFixtures";
import { createTestApp, type TestApp } from "../../testing/testApp";

let t: TestApp;
beforeAll(async () => void (t = await createTestApp()));
beforeEach(() => t.reset().then(() => seedFixtures(t.context)));
afterAll(() => t.close());

test("venues come back as they were written", () => {
  expect([...t.context.catalogue.current.venues.values()]).toEqual(
    expect.arrayContaining(FIXTURE_VENUES),
  );
});

test("a rating is patched in without reloading the catalogue", async () => {
  const { catalogue } = t.context;
  const { current, revision } = catalogue;
  const rating = { ratingAvg: 4, ratingCount: 1, ratingSpread: [0, 0, 0, 1, 0] };
  await t.db.update(rooms).set(rating).where(eq(rooms.id, "luna-neon"));
  await catalogue.refresh();
  await catalogue.refresh();
  expect(catalogue.current).toBe(current);
  expect(current.rooms.get("luna-neon")).toMatchObject(rating);
  expect(catalogue.revision).toBe(revision + 1);
});

test("a deleted price and the demo flag show after a refresh", async () => {
  const { catalogue } = t.context;
  await catalogue.current.pricesOn("2027-03-15");
  await deletePrices(t.db, [{ roomId: "luna-neon", date: "2027-03-15", stayHours: 4 }]);
  await catalogue.refresh();
  const { current } = catalogue;
  const room = current.withPrices(
    current.rooms.get("luna-neon")!,
    await current.pricesOn("2027-03-15"),
  );
  expect(room.prices).toEqual([{ stayHours: 12, amountCents: 100_000 }]);

  await setDemo(t.db, true);
  await catalogue.refresh();
  expect(catalogue.current.demo).toBe(true);
});

test("only a row that changes gets a new version", async () => {
  await upsertVenues(
    t.db,
    FIXTURE_VENUES.map((one) => (one.id === "alba" ? { ...one, name: "Nuevo" } : one)),
  );
  const raised = await t.db.select({ id: venues.id }).from(venues).where(eq(venues.version, 2));
  expect(raised).toEqual([{ id: "alba" }]);
});
