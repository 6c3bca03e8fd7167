import { once } from "node:events";
import { extname } from "node:path";
import { Worker } from "node:worker_threads";
import { decodeText } from "./decodeText";
import { readTabs, writeTab } from "./workbook";

/** Library calls that keep their thread until they are done: seconds, for a large sheet. */
const CONVERSIONS = { decodeText, readTabs, writeTab };

type Conversions = typeof CONVERSIONS;
export type Order<Name extends keyof Conversions = keyof Conversions> = {
  name: Name;
  input: Parameters<Conversions[Name]>[0];
};

const EXTENSION = extname(import.meta.url);
const ENTRY = JSON.stringify(new URL(`./sheetWorker${EXTENSION}`, import.meta.url));
// Threads do not inherit the loader that runs a checkout's source.
const START =
  EXTENSION === ".ts"
    ? `import("tsx/esm/api").then(({ tsImport }) => tsImport(${ENTRY}, ${ENTRY}))`
    : `import(${ENTRY})`;

export const convertHere = ({ name, input }: Order) => CONVERSIONS[name](input as never);

/** A large conversion gets a thread of its own, so that searches are answered meanwhile. */
export async function convert<Name extends keyof Conversions>(
  order: Order<Name>,
  { isLarge }: { isLarge: boolean },
): Promise<Awaited<ReturnType<Conversions[Name]>>> {
  if (!isLarge) return convertHere(order) as never;
  const [result] = await once(new Worker(START, { eval: true, workerData: order }), "message");
  return result;
}
