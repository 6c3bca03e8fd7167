/** Sends every documented route requests that are nearly right, and some that are nothing like it. */
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { TEST_NOW } from "../src/testing/fakeClock";
import { signedInEditor, UNLIMITED_RATES } from "../src/testing/members";
import { seedFixtures } from "../src/testing/seedFixtures";
import { createTestApp } from "../src/testing/testApp";

const RUNS = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 100),
  endOnFailure: true,
};

const t = await createTestApp({ env: UNLIMITED_RATES });
afterAll(t.close);
const { paths } = (await t.app.inject("/api/docs/json")).json();

const ODD_TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "😀",
  "%",
  "../..",
  "'",
  "__proto__",
  "constructor",
  "x".repeat(5_000),
  "0000-01-01",
  "9999-12-31",
  "2027-02-30",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59-23:59",
  "+275760-09-13T00:00:00Z",
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308];
const UUID = "3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59";

/** Values that pass a field's checks, so that a request gets beyond them. */
const LIKELY_TEXTS: [RegExp, string[]][] = [
  [/^roomId/, ["luna-neon"]],
  [/^venueId/, ["luna"]],
  [/^id$/, [UUID, "luna-neon", "luna", "jacuzzi"]],
  [/At$/, [TEST_NOW]],
  [/^(date|from|to|until)$/, ["2027-03-15", "2027-03-20"]],
  [/email/, ["ana@example.mx"]],
  [/code/, ["123456"]],
  [/^open$/, ["08:00"]],
  [/^close$/, ["20:00"]],
  [/phone/, ["+525555550123"]],
  [/moods|desires/, ["romantic"]],
  [/attractions/, ["jacuzzi"]],
  [/./, ["Texto"]],
];
const LIKELY_NUMBERS = { lat: 19.4, lon: -99.1, version: 1, amountCents: 50_000 };

const odd = fc.oneof(
  fc.constantFrom(...ODD_TEXTS),
  fc.constantFrom(...ODD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

function likely(schema, name: string): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => likely(choice, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.items) return fc.array(nearly(schema.items, name), { minLength: 1, maxLength: 2 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      nearly(field, key),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.type === "boolean") return fc.boolean();
  if (/number|integer/.test(schema.type)) return fc.constant(LIKELY_NUMBERS[name] ?? 4);
  if (schema.format === "uuid") return fc.oneof(fc.constant(UUID), fc.uuid());
  return fc.constantFrom(...LIKELY_TEXTS.find(([names]) => names.test(name))![1]);
}

const nearly = (schema, name: string) =>
  fc.oneof({ weight: 7, arbitrary: likely(schema, name) }, odd);

const encoded = (value: unknown) =>
  encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());

function requestsFor(path: string, { parameters = [], requestBody }) {
  const valuesIn = (place: string, required: boolean) => {
    const named = parameters.filter((one) => one.in === place);
    const values = named.map(({ name, schema }) => [name, nearly(schema, name).map(encoded)]);
    const requiredKeys = named.filter((one) => required || one.required).map(({ name }) => name);
    return fc.record(Object.fromEntries(values), { requiredKeys });
  };
  const schema = requestBody?.content["application/json"]?.schema;
  const json = schema
    ? nearly(schema, "body").map((body) => JSON.stringify(body))
    : fc.constant(undefined);
  const types = [
    "application/json",
    "text/plain",
    "image/png",
    "multipart/form-data",
    "multipart/form-data; boundary=b",
    ";",
  ];
  const cutOffFile =
    '--b\r\nContent-Disposition: form-data; name="f"; filename="a.csv"\r\n\r\nid,name';

  return fc
    .tuple(
      valuesIn("path", true),
      valuesIn("query", false),
      fc.oneof(
        {
          weight: schema ? 6 : 1,
          arbitrary: json.map((payload) => [payload, payload && "application/json"]),
        },
        fc.tuple(
          fc.oneof(fc.string(), fc.constantFrom(cutOffFile, `${cutOffFile}\r\n--b--`)),
          fc.constantFrom(...types),
        ),
      ),
    )
    .map(([inPath, inQuery, [payload, type]]) => ({
      url: `${path.replace(/{(\w+)}/g, (_, name) => inPath[name])}?${Object.entries(inQuery)
        .map((pair) => pair.join("="))
        .join("&")}`,
      payload,
      headers: type ? { "content-type": type } : {},
    }));
}

const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

test("the document covers the catalogue, members and editors", () => {
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      "/api/v1/rooms/{id}",
      "/api/v1/me/agenda",
      expect.stringContaining("/editor/"),
    ]),
  );
});

test.each(routes)("%s %s never fails on malformed input", async (method, path, operation) => {
  await t.reset();
  await seedFixtures(t.context);
  let editor = await signedInEditor(t);
  const visit = { id: UUID, roomId: "luna-neon", plannedAt: TEST_NOW, state: "visited" };
  expect((await editor.post("/me/agenda", visit)).statusCode).toBe(200);

  const property = fc.asyncProperty(requestsFor(path, operation), async (request) => {
    t.clock.advance(1);
    const answer = await t.app.inject({
      ...request,
      method,
      headers: { ...request.headers, ...editor.headers },
    });
    expect(answer.statusCode).toBeLessThan(500);
    if (answer.statusCode >= 400 && method !== "HEAD") {
      expect(answer.json()).toMatchObject({
        code: expect.any(String),
        message: expect.any(String),
      });
    }
    // Signing out and deleting the account are among the routes.
    if (answer.statusCode === 401) editor = await signedInEditor(t);
  });
  await fc.assert(property, RUNS);
});
