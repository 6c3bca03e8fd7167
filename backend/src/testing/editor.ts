import type { InjectOptions } from "fastify";
import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, expect } from "vitest";
import { addEditor } from "../repositories/accounts";
import { readInstallation } from "../repositories/catalogueReads";
import { openMemberSession } from "./members";
import { seedFixtures } from "./seedFixtures";
import { createTestApp, type TestApp } from "./testApp";

type Method = InjectOptions["method"];
type Payload = InjectOptions["payload"];

const EMAIL = "editor@example.com";

/** A JPEG of one colour that carries a location. */
export const plainPicture = (background: string) =>
  sharp({ create: { width: 2000, height: 1000, channels: 3, background } })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "19/1 25/1 0/1" } })
    .jpeg()
    .toBuffer();

export function photoForm(bytes: Buffer | string) {
  const body = new FormData();
  body.append("file", new Blob([Buffer.from(bytes)], { type: "image/jpeg" }), "room.jpg");
  return body;
}

/** Gives each test of a file the fixture catalogue and an editor. Paths are under /api/v1/editor. */
export function setUpEditor(options?: Parameters<typeof createTestApp>[0]) {
  let backend: TestApp;
  let headers: Record<string, string>;

  beforeAll(async () => {
    backend = await createTestApp(options);
  });
  afterAll(() => backend.close());
  beforeEach(async () => {
    await backend.reset();
    await seedFixtures(backend.context);
    await addEditor(backend.db, EMAIL);
    ({ headers } = await openMemberSession(backend.context, EMAIL));
  });

  async function send(method: Method, path: string, payload?: Payload) {
    const answer = await backend.app.inject({
      method,
      url: `/api/v1/editor${path}`,
      headers,
      payload,
    });
    return { status: answer.statusCode, body: answer.body ? answer.json() : undefined };
  }
  const get = async (path: string) => (await send("GET", path)).body;
  const catalogueVersion = async () => (await readInstallation(backend.db)).catalogueVersion;

  return {
    get backend() {
      return backend;
    },
    send,
    get,
    edit: async (path: string, changes: object) =>
      send("PUT", path, { ...(await get(path)), ...changes }),
    /** Also checks that the call wrote nothing. */
    async refused(method: Method, path: string, payload?: Payload) {
      const before = await catalogueVersion();
      const { status, body } = await send(method, path, payload);
      expect(await catalogueVersion()).toBe(before);
      return { status, code: body?.code, fields: body?.fields };
    },
    asApp: async (path: string) => (await backend.app.inject(`/api/v1${path}`)).json(),
  };
}
