import { randomUUID } from "node:crypto";
import { CHANGE_ID_HEADER } from "@lhf/domain/memberApi";
import sharp from "sharp";
import { expect } from "vitest";
import { upsertPhotos } from "../../src/repositories/catalogueWrites";
import { storePhoto } from "../../src/services/photos";
import { createAuthenticator } from "../../src/testing/authenticator";
import { TEST_NOW } from "../../src/testing/fakeClock";
import { signedInEditor, signedInMember } from "../../src/testing/members";
import { seedFixtures } from "../../src/testing/seedFixtures";

const ROOM = "luna-neon";
const AWKWARD_TEXT = `Peñón 😍 "comillas" 'y' \\ \\n {a,b} $1\n\tfin`;
const PATHS = [
  "/desires",
  "/rooms?date=2027-03-16",
  "/me",
  "/me/preferences",
  "/me/passkeys",
  "/me/favourites",
  "/me/agenda",
  "/me/ratings",
];

/** Puts rows in every table that a backup holds. Gives the member, and her passkey. */
export async function liveIn(backend, background = "rosybrown") {
  const picture = sharp({ create: { width: 32, height: 24, channels: 3, background } });
  const photo = await storePhoto(backend.context.config.dataDir, await picture.png().toBuffer());
  await upsertPhotos(backend.context.db, [photo]);
  await seedFixtures(backend.context, ({ id }) => (id === ROOM ? [photo.id] : []));
  await signedInEditor(backend);

  const ana = await signedInMember(backend);
  const passkey = createAuthenticator("http://localhost");
  const { options } = (await ana.post("/me/passkeys")).json();
  const record = (roomId = ROOM) => ({ id: randomUUID(), roomId, updatedAt: TEST_NOW });
  const visit = { ...record(), plannedAt: TEST_NOW, state: "visited", note: AWKWARD_TEXT };
  const answers = [
    await ana.post("/me/passkeys", { response: passkey.create(options) }),
    await ana.patch("/me", { phone: "55 5555 0123" }),
    await ana.put("/me/preferences", { distanceKm: 7, layout: "map", updatedAt: TEST_NOW }),
    await ana.post("/me/favourites", record(), { [CHANGE_ID_HEADER]: randomUUID() }),
    await ana.post("/me/favourites", record("luna-jacuzzi")),
    await ana.delete(`/me/favourites/luna-jacuzzi?updatedAt=${TEST_NOW}`),
    await ana.post("/me/agenda", visit),
    await ana.put(`/rooms/${ROOM}/rating`, { ...record(), stars: 4, comment: AWKWARD_TEXT }),
  ];
  expect(answers.filter(({ statusCode }) => statusCode >= 300).map(({ body }) => body)).toEqual([]);
  await backend.context.catalogue.refresh();
  return { ana, passkey };
}

/** What the app is told once that member signs in, by path. */
export async function answersOf(backend) {
  await backend.context.catalogue.refresh();
  const ana = await signedInMember(backend);
  const answers = {};
  for (const path of PATHS) answers[path] = (await ana.get(path)).json();
  return answers;
}
