import type { Config } from "../config/config";
import type { Connection } from "./database";

/** Loads only the driver that is needed. */
export const openDatabase = async ({ databaseUrl, dataDir }: Config): Promise<Connection> =>
  databaseUrl
    ? (await import("./postgres")).openPostgres(databaseUrl)
    : (await import("./embedded")).openEmbedded(dataDir);
