/** A gzipped tar, written and read one small file at a time. */
import { createReadStream } from "node:fs";
import { Readable, type Writable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import { constants, createGunzip, createGzip } from "node:zlib";
import { extract, pack } from "tar-stream";
import { writeWhole } from "../disk";

const OWNER_ONLY = 0o600;
const CHUNK = 1024 * 1024;
/** Far above any photo or part of a table. */
const MAX_ENTRY_BYTES = 64 * 1024 * 1024;

export type Entry = { name: string; bytes: Buffer };
export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

/** If `fill` or the disk fails, no file is left. */
export async function writeArchive<Result>(file: string, fill: (add: AddEntry) => Promise<Result>) {
  const tar = pack();
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK });
  const addEntry = promisify((name: string, content: string | Buffer, done: () => void) =>
    tar.entry({ name, mode: OWNER_ONLY }, content, done),
  );
  const [filled, ...written] = await Promise.allSettled([
    fill(addEntry).then(
      (result) => (tar.finalize(), result),
      (error: Error) => {
        tar.destroy(error);
        throw error;
      },
    ),
    pipeline(Readable.from(tar), gzip, (bytes) => writeWhole(file, bytes, OWNER_ONLY)),
  ]);
  for (const outcome of written) if (outcome.status === "rejected") throw outcome.reason;
  if (filled.status === "rejected") throw filled.reason;
  return filled.value;
}

/** Gzip's checksum is at the end: only a reader who gets there knows that the entries were whole. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const source = createReadStream(file, { highWaterMark: CHUNK });
  // The loop below meets the same failure.
  pipeline(source, createGunzip({ chunkSize: CHUNK }), tar as unknown as Writable).catch(() => {});
  for await (const entry of tar) {
    if (entry.header.size > MAX_ENTRY_BYTES) throw new RangeError("An entry is too large.");
    yield { name: entry.header.name, bytes: await buffer(Readable.from(entry)) };
  }
}
