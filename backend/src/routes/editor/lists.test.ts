import { DAY_MS } from "@lhf/domain/cityTime";
import { PAGE_SIZE } from "@lhf/domain/editorApi";
import { expect, test } from "vitest";
import { deletePrices, upsertRooms } from "../../repositories/catalogueWrites";
import { setUpEditor } from "../../testing/editor";

const editor = setUpEditor();

const ids = async (path) => (await editor.get(path)).items.map(({ id }) => id);
const warnings = async () =>
  Object.fromEntries(
    (await editor.get("/rooms?show=runningOut")).items.map((room) => [room.id, room.unpricedFrom]),
  );

test("search takes words in any order, case or accents", async () => {
  expect(await ids("/rooms?q=JARDIN+villa")).toEqual(["jardin-alberca", "jardin-jacuzzi"]);
  expect(await ids("/rooms?q=neón")).toEqual(["luna-neon"]);
  expect(await ids("/rooms?venueId=luna&show=inactive")).toEqual(["luna-cerrada"]);
  expect((await editor.get("/venues?q=pena+nino")).items).toMatchObject([
    { id: "luna", roomCount: 3 },
  ]);
});

test("pages hold every room once, and a page past the end gives the last", async () => {
  const model = await editor.get("/rooms/luna-neon");
  const added = Array.from({ length: 2 * PAGE_SIZE + 1 }, (_, at) => ({
    ...model,
    id: `copy-${at}`,
    name: `Copia ${at}`,
  }));
  await upsertRooms(editor.backend.db, added);
  const pages = await Promise.all([1, 2, 3].map((page) => ids(`/rooms?q=copia&page=${page}`)));
  expect(pages.flat()).toEqual(added.map(({ id }) => id));
  expect(await editor.get("/rooms?q=copia&page=99")).toMatchObject({
    page: 3,
    total: added.length,
  });
});

test("the warning follows edits, other writers and the date", async () => {
  expect(await warnings()).toEqual({
    "jardin-alberca": "2027-03-16",
    "oriente-columpio": "2027-03-15",
  });

  const edits = [4, 12].map((stayHours) => ({
    date: "2027-03-15",
    stayHours,
    was: null,
    amountCents: 450_00,
  }));
  await deletePrices(editor.backend.db, [
    { roomId: "luna-neon", date: "2027-03-20", stayHours: 12 },
  ]);
  await editor.send("PATCH", "/rooms/oriente-columpio/prices", { edits });
  expect(await warnings()).toEqual({ "jardin-alberca": "2027-03-16", "luna-neon": "2027-03-20" });

  const stayOptions = [4, 6, 12].map((hours) => ({ hours, label: "" }));
  await editor.edit("/rooms/luna-neon", { stayOptions });
  await editor.send("PATCH", "/rooms/alba-sencilla/prices", {
    edits: [{ date: "2027-03-29", stayHours: 4, was: 490_00, amountCents: null }],
  });
  expect(await warnings()).toEqual({
    "jardin-alberca": "2027-03-16",
    "luna-neon": "2027-03-15",
    "alba-sencilla": "2027-03-29",
  });

  editor.backend.clock.advance(DAY_MS);
  const tomorrow = await warnings();
  expect(tomorrow["luna-jacuzzi"]).toBe("2027-03-30");
  // The 30th is a Tuesday, when this venue is closed.
  expect(tomorrow).not.toHaveProperty("buho-vapor");
  expect(tomorrow).not.toHaveProperty("luna-cerrada");
});
