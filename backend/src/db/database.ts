import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** Either driver, or a transaction on it. Inside a transaction use only its own handle. */
export type Database = PgDatabase<PgQueryResultHKT>;

/** An open database with every migration applied. */
export type Connection = { db: Database; embedded: boolean; close(): Promise<void> };

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
