import { hash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, sep } from "node:path";

/** Paths under `folder`, written with forward slashes on every system. */
export const pathsUnder = async (folder: string) =>
  (await readdir(folder, { recursive: true })).map((path) => path.replaceAll(sep, "/")).sort();

/** Writes a file that browsers may keep for ever, and gives its address. */
export async function writeNamedByContent(site: string, name: string, bytes: Uint8Array) {
  const address = `/_expo/static/${name.replace(".", `-${hash("md5", bytes)}.`)}`;
  await writeFile(join(site, address), bytes);
  return address;
}

export async function editPage(site: string, text: string, replacement: string) {
  const page = join(site, "index.html");
  await writeFile(page, (await readFile(page, "utf8")).replaceAll(text, replacement));
}
