import { randomUUID } from "node:crypto";
import { afterAll, beforeEach } from "vitest";
import { clientOf, signedInMember, type TestMember } from "./members";
import { seedFixtures } from "./seedFixtures";
import { createTestApp } from "./testApp";

/** A fixture room that is active. */
export const ROOM = "luna-jacuzzi";

/** For a test file: one app, with only the fixture catalogue before each test. */
export async function memberSuite(options: Parameters<typeof createTestApp>[0] = {}) {
  const backend = await createTestApp({ ...options, env: { LOG_LEVEL: "silent", ...options.env } });
  beforeEach(async () => {
    await backend.reset();
    await seedFixtures(backend.context);
  });
  afterAll(() => backend.close());

  /** The server's time, moved by this many milliseconds. */
  const at = (offset = 0) => new Date(backend.clock.now() + offset).toISOString();

  return {
    ...backend,
    at,
    guest: clientOf(backend.app),
    signIn: (email?: string) => signedInMember(backend, email),
    /** Adds an agenda entry, for now unless `fields` say otherwise. */
    plan: (member: TestMember, fields: object = {}) =>
      member.post("/me/agenda", {
        id: randomUUID(),
        roomId: ROOM,
        plannedAt: at(),
        updatedAt: at(),
        ...fields,
      }),
    rate: (member: TestMember, fields: object = {}, roomId = ROOM) =>
      member.put(`/rooms/${roomId}/rating`, {
        id: randomUUID(),
        stars: 4,
        updatedAt: at(),
        ...fields,
      }),
  };
}

/** The status, code and fields of an answer. */
export function refusalOf(answer: {
  statusCode: number;
  json(): { code?: string; fields?: object };
}) {
  const { code, fields } = answer.json();
  return [answer.statusCode, code, ...(fields ? [fields] : [])];
}
