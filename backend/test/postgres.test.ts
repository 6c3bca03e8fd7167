import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays, cityDate } from "@lhf/domain/cityTime";
import { eq } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { rooms } from "../src/db/schema/catalogue";
import { favourites } from "../src/db/schema/memberData";
import { createAuthenticator } from "../src/testing/authenticator";
import { codeIn, mailedCode } from "../src/testing/members";
import { startPostgresCluster } from "../src/testing/postgresCluster";
import { seedFixtures } from "../src/testing/seedFixtures";
import { createTestApp } from "../src/testing/testApp";
import { furnish, inside, newSettings, ON_POSTGRES, serving } from "./installation";
import { startMailServer } from "./mailServer";
import { Device, roomOf } from "./sync/device";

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

  test("a code's tries, an address's requests and a challenge are counted across processes", async () => {
    const origin = "https://rooms.example.com";
    const mail = await startMailServer();
    const settings = { ...(await newSettings()), PUBLIC_URL: origin, SMTP_URL: mail.url };
    const [member] = await furnish(settings);
    const servers = await Promise.all([1, 2].map(() => serving(settings)));
    /** The same request so many times at once, shared between the processes. */
    async function outcomes(times: number, path: string, body: object) {
      const calls = Array.from({ length: times }, (_, at) =>
        servers[at % 2].call("POST", path, { origin }, body),
      );
      return (await Promise.all(calls)).map(({ status, body }) => body.code ?? status).sort();
    }

    const email = "ana@example.mx";
    expect(await outcomes(7, "/auth/email-code", { email })).toEqual([
      ...Array(5).fill(202),
      ...Array(2).fill("too_many_codes"),
    ]);
    const code = mail.received.map(codeIn).includes("000000") ? "111111" : "000000";
    const guess = { email, code, ageConfirmedAt: new Date().toISOString() };
    expect(await outcomes(7, "/auth/email-code", guess)).toEqual([
      ...Array(2).fill("code_expired"),
      ...Array(5).fill("code_wrong"),
    ]);

    const [one, two] = servers;
    const passkey = createAuthenticator(origin);
    const creation = (await one.call("POST", "/me/passkeys", member, {})).body.options;
    await two.call("POST", "/me/passkeys", member, { response: passkey.create(creation) });
    const challenge = (await two.call("POST", "/auth/passkey", {}, {})).body.options;
    expect(await outcomes(2, "/auth/passkey", { response: passkey.get(challenge) })).toEqual([
      200,
      "passkey_refused",
    ]);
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

  test("the app's queue keeps a write while it is stopped, and sends it afterwards", async () => {
    const cluster = await startPostgresCluster();
    onTestFinished(cluster.remove);
    const backend = await createTestApp({ env: { DATABASE_URL: cluster.url } });
    onTestFinished(backend.close);
    await seedFixtures(backend.context);
    const device = await new Device(backend).launch();
    await device.signIn("ana@example.mx");

    await cluster.stop();
    const payload = { id: randomUUID(), room: roomOf(backend, "luna-neon") };
    await device.engine.enqueue({ entity: "favourite", op: "create", payload });
    await device.engine.send();
    expect(device.state).toMatchObject({ stalled: true, pending: [{}], refused: [] });
    expect(device.waits).not.toEqual([]);

    await cluster.start();
    await device.engine.send();
    expect(device.state).toMatchObject({ stalled: false, pending: [], refused: [] });
    expect(await backend.db.$count(favourites)).toBe(1);
  });
});
