import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { startPostgresCluster } from "./postgresCluster";

const BUILD = fileURLToPath(new URL("../../../scripts/build.ts", import.meta.url));

/** With TEST_DATABASE=postgres, every test app gets its own database in one throw-away cluster. */
export default async function setUp() {
  // Some tests run the built command.
  execFileSync(process.execPath, ["--import", "tsx", BUILD, "backend"], { stdio: "inherit" });
  if (process.env.TEST_DATABASE !== "postgres") return;
  const cluster = await startPostgresCluster();
  process.env.TEST_CLUSTER_URL = cluster.url;
  return cluster.remove;
}
