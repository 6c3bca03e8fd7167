import { afterAll, expect, test } from "vitest";
import { signedInMember } from "./testing/members";
import { seedFixtures } from "./testing/seedFixtures";
import { createTestApp } from "./testing/testApp";

const backend = await createTestApp();
afterAll(backend.close);
await seedFixtures(backend.context);
const ana = await signedInMember(backend);

test("a call with no body may still name JSON as its type", async () => {
  const json = { "content-type": "application/json" };
  expect((await ana.delete("/me/favourites/luna-neon", undefined, json)).statusCode).toBe(200);
  expect((await ana.post("/auth/passkey", undefined, json)).statusCode).toBe(200);
  expect((await ana.post("/me/favourites", undefined, json)).json().code).toBe("invalid");
});

test("an empty parameter of a search is an absent one", async () => {
  const [empty, absent] = await Promise.all([ana.get("/rooms?desires=&date="), ana.get("/rooms")]);
  expect(empty.statusCode).toBe(200);
  expect(empty.json()).toEqual(absent.json());
});

test("the documentation asks for a token on the calls that need one", () => {
  const { paths } = backend.app.swagger();
  expect(paths["/api/v1/me/agenda"].post.security).toEqual([{ session: [] }]);
  expect(paths["/api/v1/auth/email-code"].post.security).toBeUndefined();
  expect(paths["/api/v1/rooms"].get.security).toBeUndefined();
});

test("the documentation's page allows no other host, and a missing file is the usual refusal", async () => {
  const page = await backend.app.inject("/api/docs");
  expect(page.headers["content-type"]).toContain("text/html");
  expect(page.headers["content-security-policy"]).toMatch(/^default-src 'self';/);
  expect((await backend.app.inject("/api/docs/static/nothing.js")).json().code).toBe("not_found");
});
