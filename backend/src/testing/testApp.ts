import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buildApp } from "../app";
import { readConfig } from "../config/config";
import { createContext } from "../context";
import { openDatabase } from "../db/open";
import type { Log } from "../log";
import type { Routes } from "../routes/api";
import { FakeClock, TEST_NOW } from "./fakeClock";
import { emptyDatabase, openMemoryDatabase } from "./memoryDatabase";
import { createDatabaseIn } from "./postgresCluster";

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

type Options = { env?: Record<string, string>; log?: Log; clock?: FakeClock; before?: Routes };

/** The real app on an empty database, a temporary DATA_DIR and a fake clock. */
export async function createTestApp({ env, log, clock = new FakeClock(), before }: Options = {}) {
  const cluster = process.env.TEST_CLUSTER_URL;
  const dataDir = await mkdtemp(join(tmpdir(), "lhf-data-"));
  const config = readConfig({
    DATA_DIR: dataDir,
    DATABASE_URL: env?.DATABASE_URL ?? (cluster && (await createDatabaseIn(cluster))),
    ...env,
  });
  const connection = await (config.databaseUrl ? openDatabase(config) : openMemoryDatabase());
  const context = await createContext(config, connection, { clock, log });
  const app = await buildApp(context, before);

  return {
    app,
    context,
    clock,
    db: context.db,
    /** Empties the database and DATA_DIR and sets the clock back: quicker than a new app. */
    async reset() {
      clock.set(TEST_NOW);
      await emptyDatabase(context.db);
      for (const entry of await readdir(dataDir))
        await rm(join(dataDir, entry), { recursive: true });
      await context.catalogue.refresh();
    },
    async close() {
      await app.close();
      await connection.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
