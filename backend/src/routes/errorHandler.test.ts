import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { readConfig } from "../config/config";
import { createLog } from "../log";
import { createTestApp, type TestApp } from "../testing/testApp";

const SECRET = "ana@example.mx";
const logged: string[] = [];
let t: TestApp;

beforeAll(async () => {
  t = await createTestApp({
    log: createLog(readConfig({ LOG_LEVEL: "info" }), { write: (line) => logged.push(line) }),
    before(api, { db, log }) {
      const body = z.object({
        name: z.string().max(3),
        age: z.int(),
        code: z.string().length(6, "six_digits"),
      });
      api.post("/form", { schema: { body } }, () => "saved");
      api.get("/query/:id", () => db.execute(sql`select ${SECRET} from nowhere`));
      api.get("/nul", () => db.execute(sql`select ${"a\0"}::text`));
      api.get("/thrown", () => {
        log.error(new Error(SECRET));
        throw new Error(`Cannot mail\n    at ${SECRET}`, { cause: new Error(SECRET) });
      });
      api.get("/ip", (request) => request.ip);
    },
  });
});
afterAll(() => t.close());

const post = (payload: string, type = "application/json") =>
  t.app.inject({ method: "POST", url: "/form", payload, headers: { "content-type": type } });

test("each bad field is named with a problem code", async () => {
  expect((await post('{"name":"Anita","code":"1"}')).json()).toMatchObject({
    code: "invalid",
    fields: { name: "too_long", age: "required", code: "six_digits" },
  });
});

test("broken, oversized and unknown bodies are refused in the envelope", async () => {
  expect((await post("{")).json().code).toBe("bad_request");
  expect((await post("<a/>", "text/xml")).json().code).toBe("unsupported_media_type");
  expect((await post(JSON.stringify("x".repeat(65_536)))).json()).toEqual({
    code: "too_large",
    message: expect.stringContaining("64 kB"),
  });
  expect((await t.app.inject("/nul")).statusCode).toBe(400);
});

test("failures are logged with their place, and nothing that a user sent", async () => {
  for (const url of ["/query/luna-neon?desires=jacuzzi", "/thrown"]) {
    const answer = await t.app.inject(url);
    expect([answer.statusCode, answer.json().code]).toEqual([500, "internal"]);
    logged.push(answer.body);
  }
  await t.app.inject("/api/v1/nothing/luna-neon");
  await t.app.inject("/luna-neon.js");
  const text = logged.join("");
  expect(text).toContain('"route":"/query/:id"');
  expect(text).toContain('"code":"42P01"');
  expect(text).toContain("errorHandler.test.ts");
  expect(text).not.toMatch(/ana@|luna-neon|jacuzzi/);
});

test("only a trusted proxy may say who the client is", async () => {
  const headers = { "x-forwarded-for": "192.0.2.1, 192.0.2.2" };
  const seenFrom = async (remoteAddress: string) =>
    (await t.app.inject({ url: "/ip", headers, remoteAddress })).body;
  expect(await seenFrom("127.0.0.1")).toBe("192.0.2.2");
  expect(await seenFrom("192.0.2.9")).toBe("192.0.2.9");
});
