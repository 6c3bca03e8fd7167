import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { count, gte } from "drizzle-orm";
import fc from "fast-check";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { prices, rooms } from "../src/db/schema/catalogue";
import { FIXTURE_ROOMS } from "../src/testing/fixtureCatalogue";
import { startCli } from "../src/testing/processes";
import { temporaryFolder } from "../src/testing/temporaryFolder";
import { furnish, inside, newSettings, ON_POSTGRES, serving } from "./installation";

const KILLS = Number(process.env.KILLS ?? 3);
const PATIENCE = { timeout: 120_000 + KILLS * 30_000 };
const ROOM = "luna-neon";

type Server = Awaited<ReturnType<typeof serving>>;

const pauses = (max: number) =>
  fc.sample(fc.noBias(fc.integer({ min: 0, max })), { seed: 1, numRuns: KILLS });

/** A member who notes a visit and rates it again and again, and remembers what was acknowledged. */
function busyMember(headers: object) {
  const visits: string[] = [];
  let lastComment = 0;

  async function visitAndRate(server: Server) {
    const id = randomUUID();
    const plannedAt = new Date(Date.now() + 60_000).toISOString();
    const visit = await server.call("POST", "/me/agenda", headers, {
      id,
      roomId: ROOM,
      plannedAt,
      state: "visited",
    });
    expect(visit.status).toBe(200);
    const made = visits.push(id);
    const rating = { id, stars: (made % 5) + 1, comment: String(made) };
    expect((await server.call("PUT", `/rooms/${ROOM}/rating`, headers, rating)).status).toBe(200);
    lastComment = made;
  }

  return {
    visitAndRate,
    async writeUntilCutOff(server: Server) {
      try {
        for (let round = 0; round < 1_000; round++) await visitAndRate(server);
      } catch (error) {
        if (!(error instanceof TypeError)) throw error;
      }
    },
    /** Gives the stars that stand. */
    async checkNothingIsLost(server: Server) {
      const stored = new Set((await server.get("/me/agenda", headers)).map(({ id }) => id));
      expect(visits.filter((id) => !stored.has(id))).toEqual([]);
      const [rating] = await server.get("/me/ratings", headers);
      expect(Number(rating.comment)).toBeGreaterThanOrEqual(lastComment);
      return rating.stars as number;
    },
  };
}

test(`${KILLS} kills during writes lose nothing that was acknowledged`, PATIENCE, async () => {
  const settings = await newSettings();
  const members = (await furnish(settings, 6)).map(busyMember);
  let server = await serving(settings);
  for (const pause of pauses(600)) {
    await Promise.all(members.map((member) => member.visitAndRate(server)));
    await Promise.all([
      ...members.map((member) => member.writeUntilCutOff(server)),
      sleep(pause).then(() => server.stop("SIGKILL")),
    ]);

    server = await serving(settings);
    const stars = await Promise.all(members.map((member) => member.checkNothingIsLost(server)));
    expect((await server.get(`/rooms/${ROOM}`)).room.ratingSpread).toEqual(
      [1, 2, 3, 4, 5].map((star) => stars.filter((given) => given === star).length),
    );
  }
});

test.skipIf(ON_POSTGRES)(
  "kills during the first start leave all of the demo or none",
  PATIENCE,
  async () => {
    const settings = await newSettings();
    const filesIn = (name: string) => {
      const folder = join(settings.DATA_DIR, name);
      return existsSync(folder) ? readdirSync(folder).length : 0;
    };
    async function killStartOnce(hasReached: () => boolean | Promise<boolean>) {
      const starting = startCli(["serve", "--demo"], settings);
      await expect.poll(hasReached, { interval: 5, timeout: PATIENCE.timeout }).toBe(true);
      expect((await starting.stop("SIGKILL")).status).toBeNull();
    }

    await killStartOnce(() => filesIn("database.new") + filesIn("database") > 0);
    await killStartOnce(() => filesIn("database") > 0);
    // The rows are written once the last picture is.
    await killStartOnce(async () => {
      const drawn = filesIn("photos");
      await sleep(1_000);
      return drawn > 0 && drawn === filesIn("photos");
    });

    const left = await inside(settings, async ({ db, catalogue }) => ({
      isBrandNew: catalogue.current.version === 0,
      rooms: await db.$count(rooms),
      hasPrices: (await db.$count(prices)) > 0,
    }));
    expect([
      { isBrandNew: true, rooms: 0, hasPrices: false },
      { isBrandNew: false, rooms: 600, hasPrices: true },
    ]).toContainEqual(left);
  },
);

test("kills during an import leave all of it or none", PATIENCE, async () => {
  const settings = await newSettings();
  await furnish(settings);
  const years = [2031, 2033, 2035];
  /** Years of prices for every room, all at one amount. */
  function startImport(pesos: number) {
    const rows = FIXTURE_ROOMS.flatMap(({ id }) =>
      years.flatMap((year) =>
        [4, 12].map((hours) => `${id},${year}-01-01,${year}-12-31,${hours},${pesos}`),
      ),
    );
    const sheet = ["room_id,date,until,stay_hours,amount", ...rows].join("\n");
    return startCli(["import", temporaryFolder({ "prices.csv": sheet })], settings);
  }
  const stored = () =>
    inside(settings, ({ db }) =>
      db
        .select({ cents: prices.amountCents, days: count() })
        .from(prices)
        .where(gte(prices.date, "2031-01-01"))
        .groupBy(prices.amountCents),
    );
  const whole = (pesos: number) => [
    { cents: pesos * 100, days: FIXTURE_ROOMS.length * years.length * 2 * 365 },
  ];

  const start = performance.now();
  expect(await startImport(500).ended).toMatchObject({ status: 0 });
  const halfOfAnImport = Math.round((performance.now() - start) / 2);
  let before = whole(500);
  for (const [round, pause] of pauses(halfOfAnImport).entries()) {
    const importing = startImport(501 + round);
    await sleep(halfOfAnImport + pause);
    await importing.stop("SIGKILL");
    const after = await stored();
    expect([before, whole(501 + round)]).toContainEqual(after);
    before = after;
  }
});

test.runIf(ON_POSTGRES)("a start that is killed while it migrates leaves no table", async () => {
  const settings = await newSettings();
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  const rowsOf = async (query: string) => (await client.query(query)).rows;

  // The migrations wait at this name, half-way through, until the transaction ends.
  await client.query("begin; create table ratings ()");
  const starting = startCli(["serve"], settings);
  const waiting = "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))";
  await expect.poll(() => rowsOf(waiting), PATIENCE).not.toEqual([]);
  await starting.stop("SIGKILL");
  await client.query("rollback");

  expect(await rowsOf("select from pg_tables where schemaname = 'public'")).toEqual([]);
  expect(await (await serving(settings)).get("/desires")).not.toEqual([]);
});
