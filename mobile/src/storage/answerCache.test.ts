import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { isDayCatalogue } from "@/api/answerShapes";
import { demoDay, generateDemo } from "../../../backend/src/demo/generate";
import { readAnswers, saveAnswer } from "./answerCache";
import { memberStorage } from "./memberStorage";

const MB = 1024 * 1024;
const ANDROID = { row: 2 * MB, total: 6 * MB };

const bytesOf = (rows) => Buffer.byteLength(Object.entries(rows).flat().join(""));

/** Makes storage act as Android's: UTF-8, a write that is all or nothing, and two limits. */
function limitStorage({ row, total }) {
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const written = pairs.map(([key, text]) => [key, Buffer.from(text).toString()]);
    const rows = { ...AsyncStorage.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(written) };
    if (bytesOf(rows) > total) throw new Error("database or disk is full");
    AsyncStorage.__INTERNAL_MOCK_STORAGE__ = rows;
  });
  AsyncStorage.multiGet.mockImplementation(async (keys) =>
    keys.map((key) => {
      const text = AsyncStorage.__INTERNAL_MOCK_STORAGE__[key] ?? null;
      if (text && Buffer.byteLength(text) > row) throw new Error("Row too big for CursorWindow");
      return [key, text];
    }),
  );
}

const save = (name, data) => saveAnswer({ name, savedAt: Date.now(), data }, (all) => all.sort());
const reopen = async (isSound = () => true) =>
  Object.fromEntries((await readAnswers(isSound)).map(({ name, data }) => [name, data]));

beforeEach(async () => {
  await AsyncStorage.clear();
  limitStorage(ANDROID);
});

test("a 6,000-room day is saved and reopened within Android's limits, beside a long queue", async () => {
  const demo = generateDemo({ rooms: 6_000 });
  const [today, tomorrow] = ["2027-01-06", "2027-01-07"].map((date) => demoDay(demo, date));
  await memberStorage.multiSet([["member/queue", "q".repeat(MB)]]);
  await save("day/1", today);
  await save("day/2", tomorrow);

  const reopened = await reopen((_name, data) => isDayCatalogue(data));
  expect(JSON.stringify(today).length).toBeGreaterThan(ANDROID.row);
  expect(JSON.stringify(reopened) === JSON.stringify({ "day/1": today })).toBe(true);
  expect(await AsyncStorage.getItem("member/queue")).toHaveLength(MB);
});

test.each(["", "a"])("an emoji survives wherever a row ends (after %j)", async (start) => {
  const text = start + "🌹".repeat(450_000);
  await save("day/1", text);
  expect((await reopen())["day/1"] === text).toBe(true);
});

test.each([
  ["a cut row", "cache.day/1.0", '{"rooms":['],
  ["an unreadable index", "cache.index", "{"],
  ["a later release's index", "cache.index", '{"version":2,"entries":[]}'],
])("%s is dropped, and its space freed", async (_what, key, text) => {
  await save("day/1", { rooms: [] });
  await AsyncStorage.setItem(key, text);
  expect(await reopen()).toEqual({});
  expect(await AsyncStorage.getAllKeys()).toEqual(["cache.index"]);
});

test("however cache and queue writes fall on a nearly full device, every queue write is kept", async () => {
  const step = fc.record({
    isQueue: fc.boolean(),
    share: fc.integer({ min: 1, max: 100 }),
    ticksBefore: fc.nat(12),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 10 }), async (steps) => {
      await AsyncStorage.clear();
      // The queue alone always fits; one answer may fill the device, or not fit at all.
      limitStorage({ ...ANDROID, total: 10_000 });
      const queue = [];
      const writes = [];
      for (const [at, { isQueue, share, ticksBefore }] of steps.entries()) {
        for (let tick = 0; tick < ticksBefore; tick++) await Promise.resolve();
        if (isQueue) queue.push([`member/${at}`, "q".repeat(share * 9)]);
        writes.push(
          isQueue
            ? memberStorage.multiSet([queue.at(-1)])
            : save(`day/${at}`, "c".repeat(7_000 + share * 32)),
        );
      }
      await Promise.all(writes);
      expect(await memberStorage.multiGet(queue.map(([key]) => key))).toEqual(queue);
    }),
    { seed: 1, numRuns: 500 },
  );
});
