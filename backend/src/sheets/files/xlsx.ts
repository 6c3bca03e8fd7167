import { setImmediate } from "node:timers/promises";
import { fromBufferPromise } from "yauzl";
import { FileRefusal } from "../findings";
import type { Allowance } from "./allowance";
import { convert } from "./background";
import { ROWS_PER_PAUSE, type Grid, type Rows } from "./grid";
import { ZIP_OPTIONS, zipContents } from "./zip";

const LARGE_XML_BYTES = 1024 * 1024;

export const isWorkbook = (bytes: Buffer) => bytes.toString("latin1", 0, 4) === "PK\x03\x04";

export async function workbookGrids(
  name: string,
  bytes: Buffer,
  allowance: Allowance,
): Promise<Grid[]> {
  const contents = await zipContents(await fromBufferPromise(bytes, ZIP_OPTIONS), allowance);
  const parts = contents.filter((part) => /\.(xml|rels)$/.test(part.name));
  const unzipped = parts.reduce((sum, part) => sum + part.size, 0);
  allowance.spendBytes(name, Math.max(0, unzipped - bytes.length));

  const input = [];
  for (const part of parts) input.push({ name: part.name, bytes: await part.read() });
  const tabs = await convert({ name: "readTabs", input }, { isLarge: unzipped > LARGE_XML_BYTES });
  if (!tabs) throw new FileRefusal({ sheet: name }, "too_many_cells");

  const pageWeight = bytes.length / tabs.reduce((sum, { pages }) => sum + pages.length, 0);
  return tabs.map((tab) => ({
    name: `${name} › ${tab.name}`,
    head: tab.head,
    isUnicode: true,
    async eachRow(visit, advance) {
      let row = 0;
      for (const page of tab.pages) {
        await setImmediate();
        for (const cells of JSON.parse(page) as string[][]) visit(cells, ++row);
        advance(pageWeight);
      }
    },
  }));
}

export async function workbookFile(rows: Rows, name: string) {
  const isLarge = rows.length > ROWS_PER_PAUSE;
  return Buffer.from(await convert({ name: "writeTab", input: { rows, name } }, { isLarge }));
}
