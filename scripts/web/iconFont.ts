import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import subsetFont from "subset-font";
import { ROOT } from "../npm";
import { editPage, pathsUnder, writeNamedByContent } from "./files";

const WHOLE_FONT = "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
const QUOTED_WORD = /(?<=["'`])[a-z\d-]+(?=["'`])/g;

async function wordsInSource() {
  const words = new Set<string>();
  for (const folder of ["mobile/app", "mobile/src"].map((name) => join(ROOT, name))) {
    for (const path of await pathsUnder(folder)) {
      if (!/(?<!\.test)\.tsx?$/.test(path)) continue;
      const source = await readFile(join(folder, path), "utf8");
      for (const [word] of source.matchAll(QUOTED_WORD)) words.add(word);
    }
  }
  return words;
}

/**
 * Cuts Ionicons down to the icons that the source names. One that is missed, because its name is
 * put together at run time, still shows: the browser then fetches the whole font.
 */
export async function addIconFont(site: string) {
  const words = await wordsInSource();
  const used = Object.entries(GLYPHS).flatMap(([name, code]) => (words.has(name) ? [code] : []));
  const whole = await readFile(new URL(import.meta.resolve(WHOLE_FONT)));
  const font = await subsetFont(whole, String.fromCodePoint(...used), { targetFormat: "woff2" });
  const address = await writeNamedByContent(site, "icons.woff2", font);

  const tags =
    `<link rel="preload" href="${address}" as="font" crossorigin>` +
    `<style>@font-face{font-family:Icons-Used;src:url(${address});font-display:block}</style>`;
  await editPage(site, "</head>", `${tags}</head>`);
}
