import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { users } from "../../db/schema/accounts";
import { photos, prices, rooms, venues } from "../../db/schema/catalogue";
import { ratings } from "../../db/schema/memberData";
import { seedDemo } from "../../demo/seed";
import { signedInEditor, signedInMember } from "../../testing/members";
import { seedFixtures } from "../../testing/seedFixtures";
import { createTestApp } from "../../testing/testApp";

const backend = await createTestApp();
beforeEach(() => backend.reset());
afterAll(() => backend.close());

const rowCounts = () =>
  Promise.all(
    [users, venues, rooms, prices, photos, ratings].map((table) => backend.db.$count(table)),
  );

test("the demo goes with its members and ratings, and editors stay signed in", async () => {
  await seedDemo(backend.context, { rooms: 20, pricedDays: 2, drawPictures: false });
  const [editor, member] = [await signedInEditor(backend), await signedInMember(backend)];
  const [roomId] = backend.context.catalogue.current.rooms.keys();
  await editor.post("/me/favourites", { id: randomUUID(), roomId });
  expect((await editor.get("/me/favourites")).json()).toHaveLength(1);
  expect(await rowCounts()).not.toContain(0);

  expect((await editor.delete("/editor/demo")).statusCode).toBe(204);
  expect(await rowCounts()).toEqual([1, 0, 0, 0, 0, 0]);
  expect((await editor.get("/rooms")).json()).toMatchObject({ demo: false, rooms: [] });
  expect((await editor.get("/me/favourites")).json()).toEqual([]);
  expect((await member.get("/me")).statusCode).toBe(401);
});

test("a real catalogue is left alone", async () => {
  await seedFixtures(backend.context);
  await signedInMember(backend);
  const editor = await signedInEditor(backend);
  const before = await rowCounts();
  expect((await editor.delete("/editor/demo")).statusCode).toBe(204);
  expect(await rowCounts()).toEqual(before);
});
