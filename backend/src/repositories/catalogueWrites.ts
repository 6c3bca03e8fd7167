/** Bulk writes. Call them inside one transaction; triggers tell every process of the change. */
import type { Desire, Venue } from "@lhf/domain/catalogue";
import { getTableName, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { toSnakeCase } from "drizzle-orm/casing";
import type { Database } from "../db/database";
import { desires, installation, photos, prices, rooms, venues } from "../db/schema/catalogue";

export type RoomRecord = Pick<
  typeof rooms.$inferSelect,
  "id" | "venueId" | "name" | "photoIds" | "attractions" | "moods" | "stayOptions" | "active"
>;
export type PhotoRecord = typeof photos.$inferSelect;
export type PriceRecord = typeof prices.$inferSelect;
export type PriceKey = Omit<PriceRecord, "amountCents">;

const ROWS_PER_STATEMENT = 5_000;

type Field<Row> = keyof Row & string;

const columnName = (field: string) => sql.identifier(toSnakeCase(field));
const commas = (parts: SQL[]) => sql.join(parts, sql`, `);
const names = (fields: string[]) => commas(fields.map((field) => sql`${columnName(field)}`));
const columnsOf = (alias: string, fields: string[]) =>
  commas(fields.map((field) => sql`${sql.identifier(alias)}.${columnName(field)}`));

/** Rows as a table named `given`. One JSON parameter is far quicker than one parameter a cell. */
function* givenRows<Row>(table: PgTable, fields: Field<Row>[], rows: readonly Row[]) {
  const columns = table as unknown as Record<string, PgColumn>;
  const types = fields.map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(columns[field]!.getSQLType())}`,
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT));
    yield sql`(select * from json_to_recordset(${json}::text::json) as sent(${commas(types)})) as given(${names(fields)})`;
  }
}

/** Keys must not repeat within `rows`. A row that would not change is left alone, version too. */
function upsertInto<Row>(table: PgTable, key: Field<Row>[], values: Field<Row>[]) {
  const stored = getTableName(table);
  const changes = values.map((field) => sql`${columnName(field)} = excluded.${columnName(field)}`);
  if ("version" in table) changes.push(sql`version = ${sql.identifier(stored)}.version + 1`);
  const fields = [...key, ...values];

  return async (db: Database, rows: readonly Row[]) => {
    for (const given of givenRows(table, fields, rows)) {
      await db.execute(sql`
        insert into ${table} (${names(fields)}) select * from ${given}
        on conflict (${names(key)}) do update set ${commas(changes)}
        where (${columnsOf(stored, values)}) is distinct from (${columnsOf("excluded", values)})`);
    }
  };
}

const PRICE_KEY: Field<PriceKey>[] = ["roomId", "date", "stayHours"];

export const upsertDesires = upsertInto<Desire>(
  desires,
  ["id"],
  ["kind", "label", "labelEs", "order"],
);

export const upsertVenues = upsertInto<Venue>(
  venues,
  ["id"],
  ["name", "zone", "lat", "lon", "addressText", "openHours", "phoneForVenue"],
);

export const upsertPhotos = upsertInto<PhotoRecord>(photos, ["id"], ["thumbHash"]);

export const upsertRooms = upsertInto<RoomRecord>(
  rooms,
  ["id"],
  ["venueId", "name", "photoIds", "attractions", "moods", "stayOptions", "active"],
);

export const upsertPrices = upsertInto<PriceRecord>(prices, PRICE_KEY, ["amountCents"]);

/** Quicker than `upsertPrices`, for prices that are known to be new. */
export async function insertPrices(db: Database, rows: readonly PriceRecord[]) {
  const fields: Field<PriceRecord>[] = [...PRICE_KEY, "amountCents"];
  for (const given of givenRows(prices, fields, rows)) {
    await db.execute(sql`insert into ${prices} (${names(fields)}) select * from ${given}`);
  }
}

export async function deletePrices(db: Database, keys: readonly PriceKey[]) {
  for (const given of givenRows(prices, PRICE_KEY, keys)) {
    await db.execute(sql`
      delete from ${prices} using ${given}
      where (${columnsOf("prices", PRICE_KEY)}) = (${columnsOf("given", PRICE_KEY)})`);
  }
}

export async function setDemo(db: Database, demo: boolean) {
  await db
    .update(installation)
    .set({ demo, catalogueVersion: sql`${installation.catalogueVersion} + 1` });
}

/**
 * Makes other catalogue writers wait for this transaction, so that what it reads stays true.
 * Gives the catalogue's version.
 */
export async function lockCatalogue(tx: Database) {
  const [row] = await tx
    .select({ version: installation.catalogueVersion })
    .from(installation)
    .for("update");
  return row!.version;
}
