import { startPostgresCluster } from "./postgresCluster";

/** With TEST_DATABASE=postgres, every test app gets its own database in one throw-away cluster. */
export default async function setUp() {
  if (process.env.TEST_DATABASE !== "postgres") return;
  const cluster = await startPostgresCluster();
  process.env.TEST_CLUSTER_URL = cluster.url;
  return cluster.remove;
}
