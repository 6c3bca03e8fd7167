import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { afterAll, beforeEach, expect, test } from "vitest";
import { readArchive, writeArchive } from "../../src/backup/archive";
import { runInServer } from "../../src/cli/handOver";
import { sessions } from "../../src/db/schema/accounts";
import { BACKUP_COLUMNS, TABLES_LEFT_OUT } from "../../src/repositories/backupTables";
import { setDemo } from "../../src/repositories/catalogueWrites";
import { takeDiscardedPhotos } from "../../src/repositories/photoDisposal";
import { photosDir } from "../../src/services/photos";
import { clientOf, signedInMember } from "../../src/testing/members";
import { temporaryFolder } from "../../src/testing/temporaryFolder";
import { createTestApp } from "../../src/testing/testApp";
import { ON_POSTGRES } from "../installation";
import { answersOf, liveIn } from "./livedIn";

// On PostgreSQL's run the source stays embedded, so the data moves between the two kinds.
const source = await createTestApp({ env: { DATABASE_URL: "" } });
const target = await createTestApp();
afterAll(() => Promise.all([source.close(), target.close()]));

async function command({ context }, ...args: string[]) {
  const lines: string[] = [];
  const say = (line: string) => void lines.push(line);
  const status = await runInServer(context, args, { print: say, report: say, path: String });
  return { status, said: lines.join("\n") };
}
const refusal = (words: string) => ({ status: 1, said: expect.stringContaining(words) });
const DONE = { status: 0, said: expect.stringContaining("rooms: ") };

async function contentsOf({ db, context }) {
  const contents = {};
  for (const table of BACKUP_COLUMNS.keys()) {
    const { rows } = await db.transaction(async (tx) => {
      await tx.execute("set local timezone = 'UTC'");
      return tx.execute(`select (to_jsonb(kept) - 'rated_in')::text as row from ${table} kept`);
    });
    contents[table] = rows.map(({ row }) => row).sort();
  }
  const folder = photosDir(context.config.dataDir);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return { ...contents, files: names.map((name) => [name, readFileSync(join(folder, name))]) };
}

let file: string, lived;
beforeEach(async () => {
  await Promise.all([source.reset(), target.reset()]);
  lived = await liveIn(source);
  file = join(temporaryFolder(), "backup.tar.gz");
  expect(await command(source, "backup", file)).toEqual(DONE);
});

/** The same backup, with one entry's text changed. */
const rewritten = (entryName: string, change: (text: string) => string) =>
  writeArchive(file, async (add) => {
    for await (const { name, bytes } of readArchive(file)) {
      await add(name, name === entryName ? change(bytes.toString()) : bytes);
    }
  });

test("every table and column is either backed up or left out on purpose", async () => {
  const { rows } = await target.db.execute(sql`
    select table_name::text as name, column_name::text as field
    from information_schema.columns where table_schema = 'public'`);
  const unsaved = rows
    .filter(({ name }) => !TABLES_LEFT_OUT.includes(name))
    .filter(({ name, field }) => !BACKUP_COLUMNS.get(name)?.includes(field));
  expect(unsaved).toEqual([{ name: "rooms", field: "rated_in" }]);
});

test("a restore to an empty installation gives identical data, there and back", async () => {
  const [contents, answers] = [await contentsOf(source), await answersOf(source)];
  expect(Object.keys(contents).filter((table) => contents[table].length === 0)).toEqual([]);

  expect(await command(target, "restore", file)).toEqual(DONE);
  expect(await contentsOf(target)).toEqual(contents);
  expect(await answersOf(target)).toEqual(answers);

  expect(await command(target, "backup", file, "--overwrite")).toEqual(DONE);
  await source.reset();
  expect(await command(source, "restore", file)).toEqual(DONE);
  expect(await contentsOf(source)).toEqual(contents);
});

test("the file is its owner's alone and holds no session, but a passkey still signs in", async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const [{ tokenHash }] = await source.db.select().from(sessions);
  const text = gunzipSync(readFileSync(file)).toString();
  expect([text.includes("ana@example.mx"), text.includes(tokenHash)]).toEqual([true, false]);

  await command(target, "restore", file);
  expect((await clientOf(target.app, lived.ana.headers).get("/me")).statusCode).toBe(401);
  const guest = clientOf(target.app);
  const { options } = (await guest.post("/auth/passkey")).json();
  const signedIn = await guest.post("/auth/passkey", { response: lived.passkey.get(options) });
  expect(signedIn.json().user.id).toBe(lived.ana.user.id);
});

test("data is replaced only when asked", async () => {
  const { ana } = await liveIn(target, "teal");
  const before = await contentsOf(target);
  expect(await command(target, "restore", file)).toEqual(refusal("--replace"));
  expect(await contentsOf(target)).toEqual(before);

  expect(await command(target, "restore", file, "--replace")).toEqual(DONE);
  expect(await answersOf(target)).toEqual(await answersOf(source));
  expect((await ana.get("/me")).statusCode).toBe(401);

  // Only the photo that the backup lacks is left for the sweep.
  await command(target, "restore", file, "--replace");
  const swept = await takeDiscardedPhotos(target.db, new Date(Date.now() + 60_000));
  expect(swept).toEqual([JSON.parse(before.photos[0]).id]);
});

test.each([
  ["account", () => signedInMember(target)],
  ["renamed desire", () => target.db.execute("update desires set label = 'Spa' where id = 'pool'")],
])("one %s is data too", async (_what, write) => {
  await write();
  expect(await command(target, "restore", file)).toEqual(refusal("holds data"));
});

test("a restore that fails at its last rows changes none", async () => {
  await liveIn(target);
  const before = await contentsOf(target);
  await rewritten("tables/ratings/1.json", (text) => text.replace('"stars":4', '"stars":9'));
  expect(await command(target, "restore", file, "--replace")).toEqual(
    refusal("Nothing was restored"),
  );
  expect(await contentsOf(target)).toEqual(before);
});

const edited = (change: (bytes: Buffer) => Buffer | string) => () =>
  writeFileSync(file, change(readFileSync(file)));
const inManifest = (from: string, to: string) => () =>
  rewritten("backup.json", (text) => text.replace(from, to));
const flipped = (bytes: Buffer) => bytes.map((byte, at) => (at === 4_000 ? ~byte : byte));

test.each([
  ["half of one", edited((bytes) => bytes.subarray(0, bytes.length / 2)), "cut short or damaged"],
  ["one less its last byte", edited((bytes) => bytes.subarray(0, -1)), "cut short or damaged"],
  ["one with a changed byte", edited(flipped), "cut short or damaged"],
  ["an empty file", edited(() => ""), "cut short or damaged"],
  ["a sheet", edited(() => "id,name\n1,Luna\n"), "is not a Love Hotel Finder backup"],
  ["an SQL dump", edited(() => gzipSync("select 1;\n".repeat(99))), "is not a Love Hotel Finder"],
  ["another program's", inManifest("love-hotel-finder", "other"), "is not a Love Hotel Finder"],
  ["a later version", inManifest('"version": 1', '"version": 2'), "A later release wrote"],
  ["one with an unknown column", inManifest('"phone"', '"fax"'), "A later release wrote"],
  ["a missing file", () => rmSync(file), "no such file"],
  ["a folder", () => (file = dirname(file)), "Cannot read"],
])("%s is refused, and nothing is written", async (_what, spoil, words) => {
  const before = await contentsOf(target);
  await spoil();
  expect(await command(target, "restore", file)).toEqual(refusal(words));
  expect(await contentsOf(target)).toEqual(before);
});

test("a backup replaces no file unasked, and one that fails leaves none", async () => {
  writeFileSync(file, "last night's");
  expect(await command(source, "backup", file)).toEqual(refusal("--overwrite"));
  expect(await command(target, "backup", file, "--overwrite")).toEqual(refusal("is empty"));
  expect(await command(source, "backup", file + "x".repeat(230))).toEqual(refusal("too long"));
  expect(readdirSync(dirname(file))).toEqual(["backup.tar.gz"]);
  expect(readFileSync(file, "utf8")).toBe("last night's");
});

test("missing photo files are reported, and the rest is saved", async () => {
  rmSync(photosDir(source.context.config.dataDir), { recursive: true });
  expect(await command(source, "backup", file, "--overwrite")).toEqual(refusal("missing"));
  expect(await command(target, "restore", file)).toEqual(DONE);
});

test("the demo stays flagged, and out of production", async () => {
  await setDemo(source.db, true);
  await command(source, "backup", file, "--overwrite");
  const context = { ...target.context, config: { ...target.context.config, production: true } };
  expect(await command({ context }, "restore", file)).toEqual(refusal("holds the demo"));
  await command(target, "restore", file);
  expect(target.context.catalogue.current.demo).toBe(true);
});

test.runIf(ON_POSTGRES)("a backup leaves out what is committed while it is made", async () => {
  await liveIn(target);
  const before = await contentsOf(target);
  const isWaiting = sql`select from pg_locks where relation = 'ratings'::regclass and not granted`;
  let backup;
  await target.db.transaction(async (tx) => {
    await tx.execute("lock ratings");
    backup = command(target, "backup", file, "--overwrite");
    await expect.poll(async () => (await tx.execute(isWaiting)).rows.length).toBe(1);
    await tx.execute("delete from users");
  });
  expect(await backup).toEqual(DONE);
  await source.reset();
  await command(source, "restore", file);
  expect(await contentsOf(source)).toEqual(before);
});
