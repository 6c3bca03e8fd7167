import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { readConfig } from "../../config/config";
import { createLog } from "../../log";
import { clientOf, signedInMember } from "../../testing/members";
import { seedFixtures } from "../../testing/seedFixtures";
import { createTestApp } from "../../testing/testApp";

const ROOM = "luna-neon";
const ENTRY = randomUUID();
const LISTS = ["/me/favourites", "/me/agenda", "/me/ratings"];
const PUBLIC = /^\/api\/v1\/(auth|health|desires|basemap|rooms(\/\{\w+\})?$)/;

const logged = [];
let backend, ana;
const stamp = () => new Date(backend.clock.now()).toISOString();
const listsOf = (member) => Promise.all(LISTS.map(async (path) => (await member.get(path)).json()));

beforeAll(async () => {
  backend = await createTestApp({
    log: createLog(readConfig({ LOG_LEVEL: "info" }), { write: (line) => logged.push(line) }),
  });
});
afterAll(() => backend.close());

beforeEach(async () => {
  await backend.reset();
  await seedFixtures(backend.context);
  ana = await signedInMember(backend);
  const record = { id: ENTRY, roomId: ROOM, updatedAt: stamp() };
  await ana.post("/me/favourites", record);
  await ana.post("/me/agenda", {
    ...record,
    plannedAt: stamp(),
    note: "secret note",
    state: "visited",
  });
  backend.clock.set(backend.clock.now() + 120_000);
  await ana.put(`/rooms/${ROOM}/rating`, {
    id: ENTRY,
    stars: 4,
    comment: "secret comment",
    updatedAt: stamp(),
  });
  expect((await listsOf(ana)).map((list) => list.length)).toEqual([1, 1, 1]);
});

async function everyRow() {
  const tables = await backend.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const rows = [];
  for (const { tablename } of tables.rows) {
    rows.push((await backend.db.execute(sql`select * from ${sql.identifier(tablename)}`)).rows);
  }
  return JSON.stringify(rows);
}

test("every route that is not public refuses a guest", async () => {
  const routes = Object.entries(backend.app.swagger().paths).filter(
    ([path]) => path.startsWith("/api/v1") && !PUBLIC.test(path),
  );
  expect(routes.length).toBeGreaterThan(8);
  for (const [path, methods] of routes) {
    for (const method of Object.keys(methods)) {
      const { statusCode } = await backend.app.inject({
        method,
        url: path.replace(/\{\w+\}/g, ENTRY),
      });
      expect([method, path, statusCode]).toEqual([method, path, 401]);
    }
  }
});

test("another member's ids reveal and change nothing", async () => {
  const before = await listsOf(ana);
  const beto = await signedInMember(backend, "beto@example.mx");
  expect(await listsOf(beto)).toEqual([[], [], []]);
  const later = `updatedAt=${stamp()}`;
  const answers = [
    await beto.patch(`/me/agenda/${ENTRY}`, { state: "cancelled", updatedAt: stamp() }),
    await beto.post("/me/agenda", {
      id: ENTRY,
      roomId: ROOM,
      plannedAt: stamp(),
      note: "",
      updatedAt: stamp(),
    }),
    await beto.delete(`/me/agenda/${ENTRY}?${later}`),
    await beto.delete(`/me/favourites/${ROOM}?${later}`),
    await beto.delete(`/rooms/${ROOM}/rating?${later}`),
    await beto.put(`/rooms/${ROOM}/rating`, { id: ENTRY, stars: 1 }),
    await beto.get("/me/ratings"),
  ];
  await backend.context.catalogue.refresh();
  const guest = clientOf(backend.app);
  answers.push(await guest.get(`/rooms/${ROOM}`), await guest.get("/rooms"));
  expect(answers.at(-2).json().room.ratingSpread[3]).toBe(1);
  for (const { body } of answers)
    expect(body).not.toMatch(new RegExp(`secret|ana@|${ana.user.id}`));
  expect(await listsOf(ana)).toEqual(before);
});

test("the database holds no token, and nothing of a deleted member", async () => {
  const inUse = await everyRow();
  expect(inUse).toContain("secret comment");
  expect(inUse).not.toContain(ana.headers.authorization.split(" ")[1]);
  await ana.delete(`/me/favourites/${ROOM}?updatedAt=${stamp()}`);
  await ana.delete("/me");
  expect(await everyRow()).not.toMatch(
    new RegExp(`secret (note|comment)|ana@|${ana.user.id}|${ENTRY}`),
  );
});

test("a member's use and deletion leave no line in the log, even at its most talkative", async () => {
  await ana.delete(`/me/favourites/${ROOM}?updatedAt=${stamp()}`);
  await ana.delete("/me");
  expect(logged).toEqual([]);
});
