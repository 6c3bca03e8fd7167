import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { fromBufferPromise } from "yauzl";
import { removeEditor } from "../../repositories/accounts";
import { readInstallation } from "../../repositories/catalogueReads";
import { Allowance } from "../../sheets/files/allowance";
import { ZIP_OPTIONS, zipContents } from "../../sheets/files/zip";
import { memberSuite, ROOM } from "../../testing/memberSuite";
import { signedInEditor, UNLIMITED_RATES } from "../../testing/members";

const routes = [];
const suite = await memberSuite({
  env: UNLIMITED_RATES,
  before: (app) => {
    app.addHook("onRoute", ({ method, url }) => {
      if (/^\/api\/.*editor/.test(url)) routes.push(...[method].flat().map((one) => [one, url]));
    });
  },
});

const RECORDS = { rooms: ROOM, venues: "luna", desires: "pool" };

const call = ([method, url], headers = {}) =>
  suite.app.inject({
    method,
    url: url.replace(/(\w+)\/:id/, (_, table) => `${table}/${RECORDS[table]}`),
    query: url.endsWith("/prices") ? { from: "2027-03-15", until: "2027-03-20" } : {},
    headers,
  });

async function unzipped(bytes) {
  const files = await zipContents(await fromBufferPromise(bytes, ZIP_OPTIONS), new Allowance());
  return (await Promise.all(files.map((file) => file.read()))).join("\n");
}

test("the walk finds the editor's routes", () => {
  expect(routes).toEqual(
    expect.arrayContaining([
      ["GET", "/api/v1/editor/export"],
      ["POST", "/api/v1/editor/photos"],
      ["PUT", "/api/v1/editor/rooms/:id"],
      ["DELETE", "/api/v1/editor/demo"],
    ]),
  );
});

test("every editor route gives guests 401, and members and former editors 403", async () => {
  const former = await signedInEditor(suite, "former@example.mx");
  expect((await former.get("/editor/overview")).statusCode).toBe(200);
  await removeEditor(suite.db, "former@example.mx");
  const callers = [
    {},
    { authorization: "Bearer unknown" },
    (await suite.signIn()).headers,
    former.headers,
  ];
  const { catalogueVersion } = await readInstallation(suite.db);

  for (const route of routes) {
    const answers = await Promise.all(callers.map((headers) => call(route, headers)));
    expect(
      answers.map(({ statusCode }) => statusCode),
      route.join(" "),
    ).toEqual([401, 401, 403, 403]);
  }
  expect(await readInstallation(suite.db)).toMatchObject({ catalogueVersion });
});

test("nothing that an editor can read holds a member's data", async () => {
  const member = await suite.signIn("secreta@example.mx");
  const writes = [
    await member.patch("/me", { phone: "+525555550199" }),
    await member.post("/me/favourites", { id: randomUUID(), roomId: ROOM }),
    await suite.plan(member, { note: "nota secreta", state: "visited" }),
    await suite.rate(member, { comment: "reseña secreta" }),
  ];
  expect(writes.filter(({ statusCode }) => statusCode >= 300)).toEqual([]);
  const memberData = new RegExp(`secreta|5555550199|${member.user.id}`);
  const { headers } = await signedInEditor(suite);

  for (const route of routes.filter(([method]) => method === "GET")) {
    const answer = await call(route, headers);
    expect(answer.statusCode, route[1]).toBe(200);
    const isZip = answer.headers["content-type"] === "application/zip";
    const text = isZip ? await unzipped(answer.rawPayload) : answer.body;
    expect(text, route[1]).not.toMatch(memberData);
  }
});
