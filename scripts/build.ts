/** Builds the parts named on the command line, or all, when they are missing or stale. */
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { fingerprint } from "./fingerprint";
import { npm, ROOT } from "./npm";
import { precompress } from "./precompress";

const HEARTBEAT_MS = 15_000;
const SHARED_SOURCES = ["package-lock.json", "tsconfig.base.json", "scripts", "domain"];

type Part = {
  title: string;
  sources: string[];
  output: string;
  build(output: string): Promise<unknown>;
};

const exportSite = (workspace: string, script: string) => async (output: string) => {
  // The web app calls the server that it came from, whatever a phone build was told.
  const env = { ...process.env, EXPO_PUBLIC_API_URL: undefined };
  const child = npm(["run", script, "-w", workspace], { stdio: ["ignore", "pipe", "pipe"], env });
  const [[status], ...said] = await Promise.all([
    once(child, "exit"),
    text(child.stdout!),
    text(child.stderr!),
  ]);
  if (status !== 0) throw new Error(said.join("\n"));
  await precompress(output);
};

const PARTS: Record<string, Part> = {
  backend: {
    title: "the server",
    sources: ["backend", "theme"],
    output: "backend/dist",
    build: async (output) => (await import("./bundleBackend")).bundleBackend(output),
  },
  web: {
    title: "the web app",
    sources: ["mobile", "theme"],
    output: "mobile/dist",
    build: exportSite("mobile", "build:web"),
  },
  backoffice: {
    title: "the back office",
    sources: ["backoffice", "theme"],
    output: "backoffice/out",
    build: exportSite("backoffice", "build"),
  },
};

async function buildIfStale({ title, sources, output, build }: Part) {
  const folder = join(ROOT, output);
  const stamp = join(folder, ".fingerprint");
  const wanted = fingerprint([...SHARED_SOURCES, ...sources]);
  if (wanted === (await readFile(stamp, "utf8").catch(() => undefined))) return;

  const start = Date.now();
  const elapsed = () => `${Math.round((Date.now() - start) / 1000)} s`;
  console.error(`Building ${title}…`);
  const heartbeat = setInterval(
    () => console.error(`  ${title}: ${elapsed()} so far`),
    HEARTBEAT_MS,
  );
  try {
    await rm(folder, { recursive: true, force: true });
    await build(folder);
    await writeFile(stamp, wanted);
    console.error(`Built ${title} in ${elapsed()}.`);
  } catch (error) {
    console.error(`${(error as Error).message}\nCould not build ${title}.`);
    process.exitCode = 1;
  } finally {
    clearInterval(heartbeat);
  }
}

const asked = process.argv.slice(2);
if (!asked.every((name) => Object.hasOwn(PARTS, name))) {
  console.error(`The parts are: ${Object.keys(PARTS).join(", ")}.`);
  process.exit(1);
}
await Promise.all(
  (asked.length > 0 ? asked : Object.keys(PARTS)).map((name) => buildIfStale(PARTS[name]!)),
);
