/** Seeded schedules of the real queue against the real backend. SCHEDULES and SEED choose which. */
import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lhf/domain/cityTime";
import { CHANGE_ID_HEADER } from "@lhf/domain/memberApi";
import fc from "fast-check";
import { expect, test } from "vitest";
import { signedInMember } from "../../src/testing/members";
import { Device, lost, roomOf } from "./device";
import { Ledger, recordsOf } from "./ledger";
import { startBackend } from "./world";

const FIRST_SEED = Number(process.env.SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.SCHEDULES ?? 15) }, (_, n) => FIRST_SEED + n);
const STEPS = 30;

const backend = await startBackend();
const { clock } = backend;
const rooms = ["luna-neon", "buho-vapor"].map((id) => roomOf(backend, id));

function diceOf(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 2000 });
  let at = 0;
  const below = (limit) => rolls[at++ % rolls.length] % limit;
  return { below, oneIn: (odds) => below(odds) === 0, pick: (list) => list[below(list.length)] };
}

/** Something that the device's screens would let its member do now. */
function anEdit({ state, engine }, { below, oneIn, pick }) {
  const room = pick(rooms);
  const text = `text ${below(100_000)}`;
  const fresh = { id: randomUUID(), room };
  const plannedAt = new Date(engine.now() + HOUR_MS).toISOString();
  const entity = pick(["favourite", "favourite", "agenda", "agenda", "rating", "preferences"]);
  const edit = (op, payload) => ({ entity, op, payload });
  if (entity === "preferences") return edit("update", { distanceKm: 1 + below(50), layout: "map" });
  if (entity === "favourite") {
    return edit(state.favouriteRoomIds.has(room.id) ? "delete" : "create", fresh);
  }
  if (entity === "rating") {
    if (state.ratings.some(({ roomId }) => roomId === room.id) && oneIn(3))
      return edit("delete", fresh);
    return edit("update", { ...fresh, stars: 1 + below(5), comment: text });
  }
  if (state.agenda.length === 0 || oneIn(4)) {
    return edit("create", { ...fresh, plannedAt, note: text, state: pick(["planned", "visited"]) });
  }
  const entry = pick(state.agenda);
  if (oneIn(4)) return edit("delete", { id: entry.id, room: entry.room });
  const next = {
    id: entry.id,
    room: entry.room,
    note: text,
    state: pick(["visited", "cancelled"]),
  };
  return edit("update", { ...next, plannedAt: entry.plannedAt, keepsTime: true });
}

test.each(seeds)("schedule %i ends with every device on the latest writes", async (seed) => {
  const dice = diceOf(seed);
  const { below, oneIn, pick } = dice;
  const ledger = new Ledger();
  const emails = [`first-${seed}@example.mx`, `second-${seed}@example.mx`];
  const stragglers = [];
  const offline = new Set();
  let isStormy = false;

  function connect(device) {
    device.beforeWrite = (pairs) =>
      isStormy && oneIn(60) ? device.kill() : ledger.noteStored(pairs);
    device.network = async (request, deliver) => {
      const changeId = request.headers?.[CHANGE_ID_HEADER];
      const arrive = async () => {
        clock.advance(5);
        const answer = await deliver();
        ledger.noteAnswer(changeId, answer.status, clock.now());
        return answer;
      };
      if (offline.has(device)) return lost();
      const fate = isStormy ? below(changeId ? 14 : 60) : -1;
      if (fate === 0) return lost();
      if (fate === 1) return arrive().then(lost);
      if (fate === 2) return (stragglers.push(arrive), lost());
      if (fate === 3) return { status: 503, data: { code: "unavailable" }, headers: {} };
      if (fate === 4) device.kill();
      return arrive();
    };
  }

  const devices = [];
  for (let count = 2 + below(2); count > 0; count--) {
    const device = await new Device(backend).launch();
    device.skewMs = pick([0, -3 * HOUR_MS, 2 * DAY_MS]);
    connect(device);
    await device.signIn(emails[0]);
    expect(Math.abs(device.engine.now() - clock.now())).toBeLessThan(100);
    devices.push(device);
  }

  function act(device) {
    const roll = below(20);
    if (!device.state.account) return device.signIn(oneIn(4) ? emails[1] : emails[0]);
    if (roll < 12) return device.engine.enqueue(anEdit(device, dice));
    if (roll < 15) return offline.delete(device) || offline.add(device);
    if (roll === 15) return device.kill();
    if (roll === 16) return (device.skewMs += pick([-HOUR_MS, HOUR_MS]));
    if (roll === 17) return device.expireSession();
    return stragglers.length > 0 ? stragglers.pop()() : device.engine.refresh();
  }

  isStormy = true;
  for (let step = 0; step < STEPS; step++) {
    clock.advance(oneIn(10) ? 7 * HOUR_MS : 1000 + below(MINUTE_MS));
    const device = pick(devices);
    try {
      await act(device);
    } catch (error) {
      if (!device.isKilled) throw error;
    }
    await device.engine.send();
    if (device.isKilled) await device.launch();
  }

  isStormy = false;
  offline.clear();
  for (const email of emails) {
    for (const device of devices) await device.signIn(email);
    for (const arrive of stragglers.splice(0)) await arrive();
    const member = await signedInMember(backend, email);
    const onServer = {};
    for (const list of ["favourites", "agenda", "ratings", "preferences"]) {
      onServer[list] = (await member.get(`/me/${list}`)).json();
    }
    const expected = ledger.expected(member.user.id);
    expect(recordsOf(onServer)).toEqual(expected);
    for (const device of devices) {
      await device.engine.refresh();
      const { state } = await device.launch();
      expect(state.pending).toEqual([]);
      expect(recordsOf(state)).toEqual(expected);
    }
  }
  expect(ledger.vanished()).toEqual([]);
});
