/** What release 1 stored. Every later release must open it: add samples, and never change these. */
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { buildApp } from "../../src/app";
import { restore } from "../../src/backup/restore";
import { readConfig } from "../../src/config/config";
import { createContext } from "../../src/context";
import { connectTo } from "../../src/db/embedded";
import { FakeClock } from "../../src/testing/fakeClock";
import { temporaryFolder } from "../../src/testing/temporaryFolder";
import { createTestApp } from "../../src/testing/testApp";
import { newSettings, ON_POSTGRES } from "../installation";
import { answersOf } from "./livedIn";

const sample = (name: string) => join(import.meta.dirname, "samples", name);
const ANSWERS = JSON.parse(readFileSync(sample("answers-1.json"), "utf8"));

async function open(env = {}) {
  const backend = await createTestApp({ env });
  onTestFinished(backend.close);
  return backend;
}

test("a version 1 backup restores, with its photo", async () => {
  const backend = await open();
  await restore(backend.context, sample("backup-1.tar.gz"));
  const answers = await answersOf(backend);
  expect(answers).toMatchObject(ANSWERS);
  const [photo] = answers["/rooms?date=2027-03-16"].rooms.flatMap((room) => room.photos);
  expect((await backend.app.inject(photo)).statusCode).toBe(200);
});

const DATABASE = readFileSync(sample("database-1.sql"), "utf8");

test.runIf(ON_POSTGRES)("a version 1 PostgreSQL database opens", async () => {
  const { DATABASE_URL } = await newSettings();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(DATABASE).finally(() => client.end());
  expect(await answersOf(await open({ DATABASE_URL }))).toMatchObject(ANSWERS);
});

test.skipIf(ON_POSTGRES)("a version 1 embedded database opens", async () => {
  const client = await PGlite.create();
  // A PGlite with other numbers refuses the folders that release 1 made, and must convert them.
  const layout = "select pg_control_version, catalog_version_no from pg_control_system()";
  expect((await client.query(layout)).rows).toEqual([
    { pg_control_version: 1905, catalog_version_no: 202610061 },
  ]);

  await client.exec(DATABASE);
  const connection = await connectTo(client);
  onTestFinished(connection.close);
  const config = readConfig({ DATA_DIR: temporaryFolder() });
  const context = await createContext(config, connection, { clock: new FakeClock() });
  expect(await answersOf({ context, app: await buildApp(context) })).toMatchObject(ANSWERS);
});
