import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { connectTo } from "../db/embedded";
import { ensureInstalled } from "../db/installation";
import { installation } from "../db/schema/catalogue";
import { CACHE_DIR } from "../paths";
import { readInstallation } from "../repositories/catalogueReads";

// Creating a cluster takes seconds; loading an empty one does not. `npm ci` clears this folder.
const EMPTY_CLUSTER = join(CACHE_DIR, "empty-cluster.tar");

async function saveEmptyCluster() {
  const client = await PGlite.create();
  const draft = join(CACHE_DIR, randomUUID());
  await mkdir(CACHE_DIR, { recursive: true });
  await writeFile(draft, Buffer.from(await (await client.dumpDataDir("none")).arrayBuffer()));
  await rename(draft, EMPTY_CLUSTER);
  await client.close();
}

export async function openMemoryDatabase() {
  if (!existsSync(EMPTY_CLUSTER)) await saveEmptyCluster();
  return connectTo(await PGlite.create({ loadDataDir: new Blob([await readFile(EMPTY_CLUSTER)]) }));
}

/** Back to a new installation, with a catalogue version that no process has seen. */
export const emptyDatabase = (db: Database) =>
  db.transaction(async (tx) => {
    const { catalogueVersion } = await readInstallation(tx);
    await tx.execute(sql`do $$ begin execute (
      select 'truncate ' || string_agg(quote_ident(tablename), ', ')
      from pg_tables where schemaname = 'public'); end $$`);
    await ensureInstalled(tx);
    await tx.update(installation).set({ catalogueVersion: catalogueVersion + 1 });
  });
