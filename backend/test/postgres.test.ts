import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays, cityDate } from "@lhf/domain/cityTime";
import { eq } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { rooms } from "../src/db/schema/catalogue";
import { mailedCode } from "../src/testing/members";
import { startPostgresCluster } from "../src/testing/postgresCluster";
import { furnish, inside, newSettings, ON_POSTGRES, serving } from "./installation";

const rename = (settings, name: string) =>
  inside(settings, async ({ db }) =>
    db.update(rooms).set({ name }).where(eq(rooms.id, "luna-neon")),
  );
const roomOn = async (server) => (await server.get("/rooms/luna-neon")).room;

describe.runIf(ON_POSTGRES)("on PostgreSQL", () => {
  test("processes start together on a new database, and share changes, codes and ratings", async () => {
    const settings = await newSettings();
    const [one, two, three] = await Promise.all([1, 2, 3].map(() => serving(settings)));
    await furnish(settings);
    await rename(settings, "Otra");
    for (const server of [one, two, three])
      await expect.poll(() => roomOn(server)).toMatchObject({ name: "Otra" });

    const email = "ana@example.mx";
    await one.call("POST", "/auth/email-code", {}, { email });
    const code = await mailedCode(settings.DATA_DIR, email);
    const now = new Date().toISOString();
    const { body } = await two.call(
      "POST",
      "/auth/email-code",
      {},
      { email, code, ageConfirmedAt: now },
    );
    const member = { authorization: `Bearer ${body.token}` };
    await three.call("POST", "/me/agenda", member, {
      id: randomUUID(),
      roomId: "luna-neon",
      plannedAt: now,
      state: "visited",
    });
    await one.call("PUT", "/rooms/luna-neon/rating", member, { id: randomUUID(), stars: 4 });
    await expect.poll(() => roomOn(two)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test("a rating that commits after a later one is not missed", async () => {
    const settings = await newSettings();
    await furnish(settings);
    await inside(settings, async ({ db, catalogue }) => {
      const rate = (handle, id: string) =>
        handle.update(rooms).set({ ratingCount: 7 }).where(eq(rooms.id, id));
      await db.transaction(async (slow) => {
        await rate(slow, "luna-neon");
        await rate(db, "luna-jacuzzi");
        await catalogue.refresh();
      });
      await catalogue.refresh();
      expect(catalogue.current.rooms.get("luna-neon")!.ratingCount).toBe(7);
    });
  });

  test("while it is stopped searches are answered and writes get 503, and all recovers", async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(cluster.remove);
    const settings = await newSettings(cluster.url);
    const [member] = await furnish(settings);
    const server = await serving(settings);
    const write = () =>
      server.call("POST", "/me/favourites", member, { id: randomUUID(), roomId: "luna-neon" });

    for (const day of [1, 2]) {
      const statuses = new Set<number>();
      let writing = true;
      const writers = Array.from({ length: 20 }, async () => {
        for (let round = 0; writing && round < 5_000; round++) statuses.add((await write()).status);
      });
      await sleep(2_000);
      await cluster.stop();
      await expect.poll(() => server.get("/health")).toEqual({ status: "ok", database: "down" });
      writing = false;
      await Promise.all(writers);
      expect(statuses).toEqual(new Set([200, 503]));
      expect((await write()).body.code).toBe("unavailable");
      const found = await server.get(
        `/rooms?desires=pole-dance&date=${addDays(cityDate(Date.now()), day)}`,
      );
      expect(found.rooms).toMatchObject([{ id: "luna-neon", prices: { length: 2 } }]);

      await cluster.start();
      expect((await write()).status).toBe(200);
      await rename(settings, `After outage ${day}`);
      await expect.poll(() => roomOn(server)).toMatchObject({ name: `After outage ${day}` });
    }
    expect((await server.stop()).status).toBe(0);
  });
});
