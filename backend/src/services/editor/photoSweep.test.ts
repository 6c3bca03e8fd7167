import { readdir, utimes } from "node:fs/promises";
import { DAY_MS, HOUR_MS } from "@lhf/domain/cityTime";
import { photoUrl } from "@lhf/domain/photos";
import { expect, test } from "vitest";
import { setDemo } from "../../repositories/catalogueWrites";
import { photoForm, plainPicture, setUpEditor } from "../../testing/editor";
import { photoPath, photosDir, storePhoto } from "../photos";
import { sweepPhotos } from "./photoSweep";

const editor = setUpEditor();

const dataDir = () => editor.backend.context.config.dataDir;
const sweepIn = (ms) => sweepPhotos(editor.backend.context, Date.now() + ms);
const isServed = async (id) => (await editor.backend.app.inject(photoUrl(id))).statusCode === 200;
const show = (roomId, photoIds) => editor.edit(`/rooms/${roomId}`, { photoIds });
const upload = async (colour) =>
  (await editor.send("POST", "/photos", photoForm(await plainPicture(colour)))).body.id;

async function uploadedLongAgo(colour) {
  const id = await upload(colour);
  const then = new Date(Date.now() - 2 * DAY_MS);
  await utimes(photoPath(dataDir(), id), then, then);
  return id;
}

async function sweepTwice() {
  await sweepIn(0);
  await sweepIn(2 * HOUR_MS);
}

test("a photo goes with the last room that shows it, and its files an hour later", async () => {
  const shared = await uploadedLongAgo("red");
  await show("luna-neon", [shared]);
  await show("luna-cerrada", [shared]);
  await show("luna-neon", []);
  await sweepTwice();
  expect(await isServed(shared)).toBe(true);

  await show("luna-cerrada", []);
  await sweepIn(0);
  await sweepIn(HOUR_MS / 2);
  expect(await isServed(shared)).toBe(true);
  await sweepIn(2 * HOUR_MS);
  expect(await isServed(shared)).toBe(false);
  expect(await readdir(photosDir(dataDir()))).toEqual([]);
  expect((await show("luna-neon", [shared])).body.fields).toEqual({ photoIds: "unknown_photo" });
});

test("an upload waits a day for its room to be saved", async () => {
  const [saved, abandoned] = [await upload("red"), await upload("blue")];
  await sweepTwice();
  expect((await show("luna-neon", [saved])).status).toBe(200);
  await sweepIn(2 * DAY_MS);
  await sweepIn(2 * DAY_MS);
  expect([await isServed(saved), await isServed(abandoned)]).toEqual([true, false]);
});

test("a discarded photo that is uploaded again stays", async () => {
  const id = await uploadedLongAgo("red");
  await sweepIn(0);
  await show("luna-neon", [await upload("red")]);
  await sweepIn(2 * DAY_MS);
  expect(await isServed(id)).toBe(true);
});

test("the demo's photos go with it, but not files that this database never held", async () => {
  const demos = await upload("red");
  const stranger = await storePhoto(dataDir(), await plainPicture("blue"));
  await show("luna-neon", [demos]);
  await setDemo(editor.backend.db, true);
  await editor.send("DELETE", "/demo");
  await sweepIn(2 * DAY_MS);
  await sweepIn(2 * DAY_MS);
  expect([await isServed(demos), await isServed(stranger.id)]).toEqual([false, true]);
});
