import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../errors";
import { MIGRATIONS_DIR } from "../paths";
import { DRIZZLE_OPTIONS, type Connection, type Database } from "./database";
import { isPassingFailure } from "./failures";
import { ensureInstalled } from "./installation";

const MIGRATION_LOCK = 0x4c4846;
const CONNECT_TIMEOUT_MS = 8_000;
/** Ends the wait on a host that has vanished without closing its connections. */
const QUERY_TIMEOUT_MS = 60_000;

// A broken connection also fails the query that was using it, which is where it is handled.
const ignore = () => {};

async function migrateInTurn(settings: pg.ClientConfig) {
  const client = new pg.Client(settings).on("error", ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    const db = drizzle(client, DRIZZLE_OPTIONS);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIR });
    await ensureInstalled(db);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Connection> {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5_000,
  };
  await migrateInTurn(settings);

  const pool = new pg.Pool({ ...settings, query_timeout: QUERY_TIMEOUT_MS })
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never returns a client to the pool when BEGIN fails, so each outage would shrink it.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const single: Database = drizzle(client, DRIZZLE_OPTIONS);
      const result = await single.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isPassingFailure(error));
      throw error;
    }
  };
  return { db, embedded: false, close: () => pool.end() };
}
