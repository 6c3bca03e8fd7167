import { expect, test } from "vitest";
import { addEditor } from "../../repositories/accounts";
import { openMemberSession } from "../../testing/members";
import { lines, picture, places, setUpImports, SHEETS } from "../../testing/sheets";

const imports = setUpImports();

async function asEditor(request) {
  const { app, context, db } = imports.backend;
  await addEditor(db, "editor@example.com");
  const { headers } = await openMemberSession(context, "editor@example.com");
  const url = `/api/v1/editor${request.url}`;
  return app.inject({ ...request, url, headers: { ...request.headers, ...headers } });
}

async function upload(files, query = "", kept = Infinity) {
  const form = new FormData();
  for (const [name, content] of Object.entries(files))
    form.append("file", new Blob([content]), name);
  const encoded = new Response(form);
  const headers = Object.fromEntries(encoded.headers);
  const payload = Buffer.from(await encoded.arrayBuffer()).subarray(0, kept);
  return asEditor({ method: "POST", url: `/import${query}`, headers, payload });
}

const eventsOf = ({ body }) => body.trim().split("\n").map(JSON.parse);

test("an upload tells its progress, and the exported zip restores it elsewhere", async () => {
  const files = {
    ...SHEETS,
    "fotos.csv": lines("id,photos", "suite,101/baño.jpg"),
    "101/baño.jpg": await picture("red"),
    "102/baño.jpg": await picture("blue"),
    "102/~$libro.xlsx": "",
  };
  const events = eventsOf(await upload(files));
  const phases = new Set(events.map(({ phase, report }) => phase ?? report.outcome));
  expect([...phases]).toEqual(["reading", "photos", "comparing", "writing", "applied"]);

  const before = await imports.stored();
  const { rawPayload } = await asEditor({ url: "/export?format=xlsx" });
  await imports.backend.reset();
  await upload({ "catalogue.zip": rawPayload });
  expect(await imports.stored()).toEqual(before);
});

test("a dry run, a bad sheet, a cut upload and an oversized one write nothing", async () => {
  const reportOn = async (...sent) => eventsOf(await upload(...sent)).at(-1).report;
  expect((await reportOn(SHEETS, "?dryRun=true")).outcome).toBe("checked");
  const { problems } = await reportOn({ ...SHEETS, "año.csv": "x" });
  expect(places(problems)).toEqual(["unknown_sheet año.csv"]);
  expect((await upload(SHEETS, "?dryrun=true")).statusCode).toBe(400);
  expect((await upload(SHEETS, "", -60)).statusCode).toBe(400);
  expect((await upload({ "big.csv": Buffer.alloc(50 * 2 ** 20 + 1) })).statusCode).toBe(413);
  expect((await imports.stored()).venues).toEqual([]);
});
