import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { editPage } from "./files";

/** Chrome asks again for a linked icon at each change of screen, also with no signal. */
export async function inlineFavicon(site: string) {
  const icon = await readFile(join(site, "favicon.svg"), "base64");
  await editPage(site, "/favicon.svg", `data:image/svg+xml;base64,${icon}`);
}
