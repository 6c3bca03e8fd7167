import fc from "fast-check";
import { expect, test } from "vitest";
import { deletePrices } from "../../repositories/catalogueWrites";
import { photoForm, plainPicture, setUpEditor } from "../../testing/editor";
import { UNLIMITED_RATES } from "../../testing/members";
import { Catalogue } from "./catalogue";
import { findRooms } from "./queries";

const editor = setUpEditor({ env: UNLIMITED_RATES });

const DAYS = ["2027-03-15", "2027-03-16"];

const shownBy = async ({ current }) => ({
  desires: current.desires,
  days: await Promise.all(DAYS.map((date) => findRooms(current, [], date))),
  rooms: new Map(current.rooms),
});

async function fill(roomId, date, amountCents) {
  const path = `/rooms/${roomId}`;
  const [{ hours }] = (await editor.get(path)).stayOptions;
  return editor.send("POST", `${path}/prices/fill`, {
    ...(await editor.get(`${path}/prices/version`)),
    from: date,
    until: date,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    prices: [{ stayHours: hours, amountCents }],
  });
}

let added = 0;
async function addCopy(path) {
  return editor.send("POST", path.replace(/\/[^/]+$/, ""), {
    ...(await editor.get(path)),
    name: `A ${added++}`,
  });
}

const room = fc.constantFrom("luna-neon", "luna-cerrada", "alba-sencilla");
const roomChange = fc.record({
  active: fc.boolean(),
  venueId: fc.constantFrom("luna", "buho"),
  attractions: fc.subarray(["pool", "jacuzzi"]),
  stayOptions: fc
    .subarray([2, 4, 12], { minLength: 1 })
    .map((all) => all.map((hours) => ({ hours, label: "" }))),
  allowClear: fc.constant(true),
});
const save = fc.oneof(
  fc.tuple(room, roomChange).map(
    ([id, change]) =>
      () =>
        editor.edit(`/rooms/${id}`, change),
  ),
  fc
    .tuple(room, fc.constantFrom(...DAYS), fc.integer({ min: 100_00, max: 900_00 }))
    .map((price) => () => fill(...price)),
  fc.constantFrom("north", "east").map((zone) => () => editor.edit("/venues/luna", { zone })),
  fc.nat(20).map((order) => () => editor.edit("/desires/pool", { order })),
  fc.constantFrom("/rooms/luna-neon", "/venues/luna").map((path) => () => addCopy(path)),
);

test("every process follows any saves without a reload, to what a reload would give", async () => {
  const { db, context } = editor.backend;
  const followers = [context.catalogue, await Catalogue.load(db)];
  const snapshots = followers.map(({ current }) => current);
  await editor.send("POST", "/photos", photoForm(await plainPicture("red")));
  await fc.assert(
    fc.asyncProperty(fc.array(save, { minLength: 1, maxLength: 4 }), async (saves) => {
      for (const send of saves) expect((await send()).status).toBeLessThan(300);
      const reloaded = await shownBy(await Catalogue.load(db));
      for (const [at, follower] of followers.entries()) {
        await follower.refresh();
        expect(follower.current).toBe(snapshots[at]);
        expect(await shownBy(follower)).toEqual(reloaded);
      }
    }),
    { seed: 7, numRuns: 25, endOnFailure: true },
  );
});

const otherWrite = () =>
  deletePrices(editor.backend.db, [{ roomId: "luna-jacuzzi", date: DAYS[0], stayHours: 4 }]);
const saves = (count) => async () => {
  for (let order = 1; order <= count; order++)
    await editor.edit("/desires/pool", { order: 50 + order });
};
const renaming = () => editor.edit("/venues/luna", { name: "Luna II" });

test.each([
  ["another write before a save", [otherWrite, renaming]],
  ["another write between saves", [renaming, otherWrite, saves(1)]],
  ["another write after a save", [renaming, otherWrite]],
  ["more saves than are noted", [renaming, saves(20)]],
])("%s is not missed", async (_name, steps) => {
  const follower = await Catalogue.load(editor.backend.db);
  await shownBy(follower);
  for (const step of steps) await step();
  await follower.refresh();
  expect(await shownBy(follower)).toEqual(await shownBy(await Catalogue.load(editor.backend.db)));
});
