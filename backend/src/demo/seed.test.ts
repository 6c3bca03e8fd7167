import { access } from "node:fs/promises";
import { addDays, cityDate, DAY_MS } from "@lhf/domain/cityTime";
import { and, eq } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { prices, rooms } from "../db/schema/catalogue";
import { deletePrices, upsertPrices } from "../repositories/catalogueWrites";
import { photoPath } from "../services/photos";
import { seedFixtures } from "../testing/seedFixtures";
import { createTestApp } from "../testing/testApp";
import { demoPrices, demoRating, generateDemo } from "./generate";
import { seedDemo, topUpDemoPrices } from "./seed";

describe("seeding the demo", { timeout: 180_000 }, () => {
  let server;
  beforeAll(async () => {
    server = await createTestApp();
  });
  beforeEach(() => server.reset());
  afterAll(() => server.close());

  const inDays = (days) => addDays(cityDate(server.clock.now()), days);
  const storedPrices = (roomId, date) =>
    server.db
      .select({ stayHours: prices.stayHours, amountCents: prices.amountCents })
      .from(prices)
      .where(and(eq(prices.roomId, roomId), eq(prices.date, date)))
      .orderBy(prices.stayHours);

  it("stores photo files, 60 days of prices, and ratings that give the generator's averages", async () => {
    await seedDemo(server.context, { rooms: 4 });

    expect(server.context.catalogue.current.demo).toBe(true);
    const stored = await server.db.select().from(rooms);
    for (const room of generateDemo({ rooms: 4 }).rooms) {
      const row = stored.find(({ id }) => id === room.id);
      expect(row).toMatchObject(demoRating(room));
      expect(row.photoIds).toHaveLength(room.pictures.length);
      for (const id of row.photoIds) await access(photoPath(server.context.config.dataDir, id));
      expect(await storedPrices(room.id, inDays(60))).toEqual(demoPrices(room, inDays(60)));
    }
  });

  it("tops prices up as days pass, keeping what an editor set or cleared", async () => {
    await seedDemo(server.context, { drawPictures: false, pricedDays: 3 });
    const [edited, cleared, plain] = generateDemo().rooms;
    const price = { stayHours: edited.stayOptions[0].hours, amountCents: 123_00 };
    await upsertPrices(server.db, [{ roomId: edited.id, date: inDays(30), ...price }]);
    const key = { roomId: cleared.id, date: inDays(2) };
    await deletePrices(
      server.db,
      cleared.stayOptions.map(({ hours }) => ({ ...key, stayHours: hours })),
    );

    server.clock.advance(DAY_MS);
    await topUpDemoPrices(server.context);

    expect(await storedPrices(edited.id, inDays(29))).toEqual([price]);
    expect(await storedPrices(cleared.id, inDays(1))).toEqual([]);
    for (const date of [inDays(29), inDays(60)]) {
      expect(await storedPrices(plain.id, date)).toEqual(demoPrices(plain, date));
    }
  });

  it("adds no prices to a real catalogue", async () => {
    await seedFixtures(server.context);
    const before = await server.db.$count(prices);
    server.clock.advance(90 * DAY_MS);
    await topUpDemoPrices(server.context);
    expect(await server.db.$count(prices)).toBe(before);
  });
});
