import { onTestFinished } from "vitest";
import { readConfig } from "../src/config/config";
import { createContext, type Context } from "../src/context";
import { openDatabase } from "../src/db/open";
import { openMemberSession, UNLIMITED_RATES } from "../src/testing/members";
import { createDatabaseIn } from "../src/testing/postgresCluster";
import { startServer, type Settings } from "../src/testing/processes";
import { seedFixtures } from "../src/testing/seedFixtures";
import { temporaryFolder } from "../src/testing/temporaryFolder";

export const ON_POSTGRES = Boolean(process.env.TEST_CLUSTER_URL);

/** The settings of an installation that nothing has opened yet, on this run's kind of database. */
export const newSettings = async (cluster = process.env.TEST_CLUSTER_URL) => ({
  ...UNLIMITED_RATES,
  DATA_DIR: temporaryFolder(),
  DATABASE_URL: cluster && (await createDatabaseIn(cluster)),
});

export async function inside<Result>(
  settings: Settings,
  work: (context: Context) => Promise<Result>,
) {
  const config = readConfig(settings);
  const connection = await openDatabase(config);
  return work(await createContext(config, connection)).finally(connection.close);
}

/** Writes the fixture rooms, and gives the headers of so many members. */
export const furnish = (settings: Settings, members = 1) =>
  inside(settings, async (context) => {
    await seedFixtures(context);
    const emails = Array.from({ length: members }, (_, at) => `member${at}@example.mx`);
    const sessions = await Promise.all(emails.map((email) => openMemberSession(context, email)));
    return sessions.map(({ headers }) => headers);
  });

/** A server process that ends with the test. */
export async function serving(settings: Settings, ...options: string[]) {
  const server = await startServer(settings, ...options);
  onTestFinished(async () => void (await server.stop("SIGKILL")));

  async function call(method: string, path: string, headers = {}, body?: object) {
    const answer = await fetch(`${server.url}/api/v1${path}`, {
      method,
      headers: { ...headers, ...(body && { "content-type": "application/json" }) },
      body: JSON.stringify(body),
    });
    return { status: answer.status, body: await answer.json() };
  }
  const get = async (path: string, headers = {}) => (await call("GET", path, headers)).body;
  return { ...server, call, get };
}
