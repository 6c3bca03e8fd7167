import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const SITE = join(import.meta.dirname, "../../mobile/dist");

/** The limit on the scripts that the page loads before its first screen, in kB of brotli. */
export const ENTRY_LIMIT_KB = 550;

/** The web build's scripts, styles and web fonts, with their sizes as sent. */
export function builtFiles() {
  const page = readFileSync(join(SITE, "index.html"), "utf8");
  return readdirSync(SITE, { recursive: true, withFileTypes: true })
    .filter(({ name }) => /\.(js\.br|css\.br|woff2)$/.test(name))
    .map(({ name: file, parentPath }) => {
      const name = file.replace(/\.br$/, "");
      const kilobytes = statSync(join(parentPath, file)).size / 1000;
      return { name, kilobytes, isEntry: name.endsWith(".js") && page.includes(name) };
    });
}

export const entryKilobytes = () =>
  builtFiles().reduce((sum, { isEntry, kilobytes }) => sum + (isEntry ? kilobytes : 0), 0);
