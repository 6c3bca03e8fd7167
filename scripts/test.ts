/** Runs every suite, even after one has failed, and says which did. */
import { once } from "node:events";
import { findPostgres } from "../backend/src/testing/postgresCluster";
import { npm } from "./npm";

const suites = new Map([
  ["Builds", ["run", "build"]],
  ["Rules", ["test", "-w", "domain"]],
  ["Backend on PGlite", ["test", "-w", "backend"]],
  ["Backend on PostgreSQL", ["run", "test:postgres", "-w", "backend"]],
  ["App as iOS and Android", ["test", "-w", "mobile"]],
  ["Browser", ["test", "-w", "e2e"]],
]);

const summary: string[] = [];
if (!process.env.CI && !findPostgres()) {
  suites.delete("Backend on PostgreSQL");
  summary.push("skipped  Backend on PostgreSQL: PostgreSQL is not installed");
}

for (const [title, args] of suites) {
  console.log(`\n== ${title}`);
  const start = Date.now();
  const [status] = await once(npm(["--silent", ...args]), "exit");
  if (status !== 0) process.exitCode = 1;
  const seconds = Math.round((Date.now() - start) / 1000);
  summary.push(`${status === 0 ? "passed" : "FAILED"}   ${title} (${seconds} s)`);
}
console.log(`\n${summary.join("\n")}`);
