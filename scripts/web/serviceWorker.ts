import { hash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "../npm";
import { pathsUnder, writeNamedByContent } from "./files";

const NAMED_BY_CONTENT = /\.(js|css|woff2)$/;

/** The first word of each screen's address. Other addresses, such as /editor, are the server's. */
async function screenNames() {
  const routes = await pathsUnder(join(ROOT, "mobile/app"));
  const names = routes.map((path) => /^(?:\(\w+\)\/)?([a-z][\w-]*)/.exec(path)?.[1]);
  return [...new Set(names.filter(Boolean))];
}

export async function addServiceWorker(site: string) {
  const files = [
    ...(await pathsUnder(site))
      .filter((path) => NAMED_BY_CONTENT.test(path))
      .map((path) => ({ url: `/${path}`, revision: null })),
    { url: "/index.html", revision: hash("md5", await readFile(join(site, "index.html"))) },
  ];
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, "worker.ts")],
    bundle: true,
    minify: true,
    write: false,
    define: { FILES: JSON.stringify(files), SCREENS: JSON.stringify(await screenNames()) },
  });
  const worker = await writeNamedByContent(site, "worker.js", outputFiles[0]!.contents);
  // A browser asks for this file at every visit to learn of a release, so it is one line.
  await writeFile(join(site, "sw.js"), `importScripts("${worker}");\n`);
}
