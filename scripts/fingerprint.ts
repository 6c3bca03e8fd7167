import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./npm";

const NOT_SOURCE =
  /^(\..*|node_modules|dist|out|ios|android|test|testing|.*\.test\.\w+|.*\.tsbuildinfo|(next|expo)-env\.d\.ts)$/;

const sourcesUnder = (path: string): string[] =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path))
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => sourcesUnder(`${path}/${name}`))
    : [path];

/** By content, because a checkout or a copy changes every file's time. */
export function fingerprint(paths: string[]) {
  const hash = createHash("sha256");
  for (const file of paths.flatMap(sourcesUnder)) {
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest("hex");
}
