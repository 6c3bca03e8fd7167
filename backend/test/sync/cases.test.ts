import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@lhf/domain/cityTime";
import { beforeEach, expect, test } from "vitest";
import { signedInMember } from "../../src/testing/members";
import { Device, lost, roomOf } from "./device";
import { startBackend } from "./world";

const backend = await startBackend();
const room = roomOf(backend, "luna-neon");
const working = (_request, deliver) => deliver();
let email;

beforeEach(() => void (email = `${randomUUID()}@example.mx`));

async function phone(stored = undefined) {
  const device = await new Device(backend, stored).launch();
  await device.signIn(email);
  return device;
}

async function write(device, entity, op, fields = {}) {
  backend.clock.advance(1000);
  await device.engine.enqueue({ entity, op, payload: { id: randomUUID(), room, ...fields } });
  await device.engine.send();
}

async function reconnect(device) {
  device.network = working;
  await device.engine.refresh();
}

const onServer = async (list, address = email) =>
  (await (await signedInMember(backend, address)).get(`/me/${list}`)).json();

const visitIn = (ms) => ({
  id: randomUUID(),
  plannedAt: new Date(backend.clock.now() + ms).toISOString(),
  note: "Flowers",
  state: "planned",
});

test("a removal outlasts another phone's older add, even if that phone's clock is fast", async () => {
  const [a, b] = [await phone(), await phone()];
  b.skewMs = DAY_MS;
  await b.engine.refresh();
  b.network = lost;
  await write(b, "favourite", "create");
  await write(a, "favourite", "create");
  await write(a, "favourite", "delete");
  await reconnect(b);
  expect(b.state.favourites).toEqual([]);
  expect(await onServer("favourites")).toEqual([]);
});

test("an expired session's changes never replay as the next member, and wait for their own", async () => {
  const device = await phone();
  await device.expireSession();
  await write(device, "favourite", "create");
  expect(device.state).toMatchObject({ account: null, favourites: [], paused: 1 });

  await device.signIn(`other-${email}`);
  expect(device.state).toMatchObject({ favourites: [], pending: [] });
  expect(await onServer("favourites", `other-${email}`)).toEqual([]);

  await device.signIn(email);
  expect(await onServer("favourites")).toMatchObject([{ roomId: room.id }]);
});

test("a queue pauses when another member's session has replaced its own", async () => {
  const device = await phone();
  device.session = (await signedInMember(backend, `other-${email}`)).headers;
  await write(device, "favourite", "create");
  expect(device.state.paused).toBe(1);
  expect(await onServer("favourites", `other-${email}`)).toEqual([]);
});

test("an entry, “I went” and a rating made offline all land two days later", async () => {
  const device = await phone();
  device.network = lost;
  const visit = visitIn(HOUR_MS);
  await write(device, "agenda", "create", visit);
  await write(device, "agenda", "update", { ...visit, state: "visited", keepsTime: true });
  await write(device, "rating", "create", { stars: 4, comment: "Quiet" });
  backend.clock.advance(2 * DAY_MS);
  await reconnect(await device.launch());
  expect(await onServer("agenda")).toMatchObject([{ id: visit.id, state: "visited" }]);
  expect(await onServer("ratings")).toMatchObject([{ stars: 4, comment: "Quiet" }]);
});

test("a write whose answer is lost leaves one record", async () => {
  const device = await phone();
  device.network = (_request, deliver) => deliver().then(lost);
  await write(device, "agenda", "create", visitIn(HOUR_MS));
  expect(device.state.pending).toHaveLength(1);
  await reconnect(device);
  expect(device.state.pending).toEqual([]);
  expect(await onServer("agenda")).toHaveLength(1);
});

test.each([
  ["a 503", { status: 503, data: { code: "unavailable" }, headers: {} }],
  ["a 429", { status: 429, data: { code: "rate_limited" }, headers: {} }],
  ["a Wi-Fi login page", { status: 200, data: "<html>", headers: {} }],
  ["a proxy's 404", { status: 404, data: "Not found", headers: {} }],
])("%s keeps writes queued, in order, with a growing wait", async (_name, answer) => {
  const device = await phone();
  const asked = new Set();
  device.network = async ({ url }) => (asked.add(url), answer);
  await write(device, "favourite", "create");
  await write(device, "agenda", "create", visitIn(HOUR_MS));
  expect([...asked]).toEqual(["/me/favourites"]);
  expect(device.waits.slice(0, 2)).toEqual([1000, 2000]);
  expect(device.state).toMatchObject({ stalled: true, refused: [], pending: [{}, {}] });
  await reconnect(device);
  expect(await onServer("favourites")).toHaveLength(1);
  expect(await onServer("agenda")).toHaveLength(1);
});

test("a refusal is undone and keeps its text through a restart, and the queue goes on", async () => {
  const device = await phone();
  device.network = lost;
  await write(device, "rating", "create", { stars: 5, comment: "Lovely" });
  await write(device, "favourite", "create");
  await reconnect(device);
  expect((await device.launch()).state).toMatchObject({
    ratings: [],
    favourites: [{ roomId: room.id }],
    refused: [{ payload: { comment: "Lovely" }, refusal: { code: "rating_not_allowed" } }],
  });
});

test("two tabs share the queue without overwriting each other", async () => {
  const one = await phone();
  const other = await phone(one.stored);
  one.network = other.network = lost;
  await write(one, "favourite", "create");
  await write(other, "agenda", "create", visitIn(HOUR_MS));
  expect((await one.launch()).state.pending).toHaveLength(2);
  await Promise.all([reconnect(one), reconnect(other)]);
  expect(await onServer("favourites")).toHaveLength(1);
  expect(await onServer("agenda")).toHaveLength(1);
});

test("a sign-out without signal erases the member at once and ends the session later", async () => {
  const device = await phone();
  await write(device, "favourite", "create");
  device.network = lost;
  await device.engine.signOut();
  expect([...device.stored.keys()]).toEqual(["member/sign-out-owed"]);
  await reconnect(await device.launch());
  expect(
    (await backend.app.inject({ url: "/api/v1/me", headers: device.session })).statusCode,
  ).toBe(401);
});

test("an answer that arrives after sign-out is not stored", async () => {
  const device = await phone();
  device.network = async (_request, deliver) => {
    const answer = await deliver();
    await device.engine.forgetMember();
    return answer;
  };
  await write(device, "favourite", "create");
  expect([...device.stored.values()].join()).not.toContain(room.id);
});
