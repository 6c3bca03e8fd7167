/** Whole tables as JSON text. The database writes and reads it, so no value changes on the way. */
import { isDeepStrictEqual } from "node:util";
import { STANDARD_DESIRES } from "@lhf/domain/desires";
import { getTableColumns, getTableName, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { Database } from "../db/database";
import * as accounts from "../db/schema/accounts";
import * as catalogue from "../db/schema/catalogue";
import * as memberData from "../db/schema/memberData";
import { readDesires } from "./catalogueReads";
import { discardPhotos } from "./photoDisposal";

const ROWS_PER_PART = 2_000;

/** Each comes after the tables that it refers to. */
const KEPT = [
  catalogue.desires,
  catalogue.venues,
  catalogue.photos,
  catalogue.rooms,
  catalogue.prices,
  accounts.users,
  accounts.editors,
  accounts.passkeys,
  memberData.preferences,
  memberData.favourites,
  memberData.agendaEntries,
  memberData.ratings,
  memberData.deletionMarkers,
  memberData.appliedChanges,
];

/** Whoever holds a backup must not be able to sign in with it. */
const SIGN_IN_TABLES = [accounts.sessions, accounts.emailCodes, accounts.passkeyChallenges];

/** Of the installation's row, only the demo flag travels. */
export const TABLES_LEFT_OUT = [
  ...SIGN_IN_TABLES,
  catalogue.discardedPhotos,
  catalogue.installation,
].map(getTableName);

/** The names of the columns that a backup holds, by table. */
export const BACKUP_COLUMNS = new Map<string, string[]>(
  KEPT.map((table) => [
    getTableName(table),
    Object.entries(getTableColumns(table))
      // A transaction's number means nothing in another database.
      .filter(([, column]) => column !== catalogue.rooms.ratedIn)
      .map(([field]) => toSnakeCase(field)),
  ]),
);

const listOf = (names: string[]) =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

/** A table's rows as JSON arrays of a bounded length. */
export async function* readTable(tx: Database, table: string, columns: string[]) {
  await tx.execute(sql`
    declare backup no scroll cursor for select row_to_json(kept)::text as json
    from (select ${listOf(columns)} from ${sql.identifier(table)}) as kept`);
  for (;;) {
    const fetched = await tx.execute(sql.raw(`fetch ${ROWS_PER_PART} from backup`));
    const { rows } = fetched as { rows: { json: string }[] };
    if (rows.length === 0) break;
    yield `[${rows.map(({ json }) => json).join(",\n")}]\n`;
  }
  await tx.execute(sql`close backup`);
}

/** A column that is not named takes its default, as one added since the backup must. */
export async function insertRows(tx: Database, table: string, columns: string[], json: string) {
  const name = sql.identifier(table);
  await tx.execute(sql`
    insert into ${name} (${listOf(columns)}) select ${listOf(columns)}
    from json_populate_recordset(null::${name}, ${json}::text::json)`);
}

/** Whether it holds more than a new database does. */
export async function holdsData(db: Database) {
  for (const table of KEPT.filter((one) => one !== catalogue.desires)) {
    if ((await db.select().from(table).limit(1)).length > 0) return true;
  }
  return !isDeepStrictEqual(new Set(await readDesires(db)), new Set(STANDARD_DESIRES));
}

/** Every other writer starts at one of these tables, and waits for `tx`. Readers do not. */
export async function lockOutWriters(tx: Database) {
  const { users, editors } = accounts;
  await tx.execute(sql`lock ${catalogue.installation}, ${users}, ${editors} in exclusive mode`);
}

/** Keeps the sweep away for now from photo files that a restore is about to need again. */
export async function postponePhotoSweep(db: Database) {
  await db.update(catalogue.discardedPhotos).set({ discardedAt: sql`now()` });
}

export async function deleteEverything(tx: Database) {
  await discardPhotos(tx);
  for (const table of [...KEPT, ...SIGN_IN_TABLES].reverse()) await tx.delete(table);
}

export const countContents = async (db: Database) => ({
  rooms: await db.$count(catalogue.rooms),
  photos: await db.$count(catalogue.photos),
  accounts: await db.$count(accounts.users),
});

export const readPhotoIds = async (db: Database) =>
  (await db.select({ id: catalogue.photos.id }).from(catalogue.photos)).map(({ id }) => id);

/** Without statistics the planner would take the restored tables for empty. */
export async function analyseTables(tx: Database) {
  await tx.execute(sql`analyze ${listOf([...BACKUP_COLUMNS.keys()])}`);
}
