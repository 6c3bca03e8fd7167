/** Installs the package outside the checkout and uses it: from a tarball, or from `git` if named. */
import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { startNode } from "../backend/src/testing/processes";
import { npm, ROOT } from "./npm";

const SITES = ["mobile/dist", "backoffice/out"];

const folder = mkdtempSync(join(tmpdir(), "lhf-package-"));
process.on("exit", () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
const installed = (...path: string[]) => join(folder, "node_modules", ...path);

async function runNpm(cwd: string, ...args: string[]) {
  const [status] = await once(npm([...args, "--loglevel", "error"], { cwd }), "exit");
  assert.equal(status, 0, `npm ${args[0]} failed`);
}

async function packTarball() {
  await runNpm(ROOT, "pack", "--pack-destination", folder);
  return join(folder, readdirSync(folder)[0]!);
}

const fromGit = process.argv[2] === "git";
const source = fromGit ? `git+${pathToFileURL(ROOT).href}` : await packTarball();
writeFileSync(join(folder, "package.json"), "{}");
await runNpm(folder, "install", "--prefix", folder, "--no-audit", "--no-fund", source);

for (const name of ["expo", "next", "react"]) assert(!existsSync(installed(name)), `has ${name}`);
// npm leaves out files with certain names without a word.
for (const site of fromGit ? [] : SITES) {
  const files = readdirSync(join(ROOT, site), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name).slice(ROOT.length));
  const lost = files.filter((file) => !existsSync(installed("love-hotel-finder", file)));
  assert.deepEqual(lost, []);
}

const start = (args: string[]) =>
  startNode([installed(".bin", "love-hotel-finder"), ...args], {}, folder);

const server = start(["serve", "--demo"]);
const url = await server.saying(/http:\/\/\S+/);
async function get(path: string, type: string) {
  const answer = await fetch(new URL(path, url));
  assert.equal(answer.status, 200, path);
  assert.match(answer.headers.get("content-type") ?? "", new RegExp(type), path);
  return answer.text();
}

for (const page of ["/", "/editor/", "/api/docs/"]) {
  const scripts = [...(await get(page, "html")).matchAll(/<script[^>]* src="([^"]+)"/g)];
  assert(scripts.length > 0, `${page} has no script`);
  for (const [, script] of scripts) await get(new URL(script!, url + page).href, "javascript");
}
await get("/delete-account", "html");
await get("/api/docs/json", "json");
const { rooms } = JSON.parse(await get("/api/v1/rooms?desires=jacuzzi,south", "json"));
await get(rooms[0].photos[0], "webp");

// Each command loads its own part of the bundle.
for (const command of [
  ["editor", "add", "eva@example.mx"],
  ["export", "sheets", "--format", "xlsx"],
  ["import", "sheets", "--dry-run"],
  ["backup", "rooms.tar.gz"],
  ["restore", "rooms.tar.gz", "--replace"],
]) {
  const { status, stderr } = await start(command).ended;
  assert.equal(status, 0, `${command[0]}: ${stderr}`);
}
assert.equal((await server.stop()).status, 0);
console.log(`The package works, installed from ${fromGit ? "git" : "its tarball"}.`);
