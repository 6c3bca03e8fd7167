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

// A failure reaches every stream of a pipeline, and is handled at its end.
const ignore = () => {};

export type Entry = { name: string; bytes: Buffer };
export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

/** If `fill` or the disk fails, no file is left. */
export async function writeArchive<Result>(file: string, fill: (add: AddEntry) => Promise<Result>) {
  const tar = pack();
  const gzip = createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK });
  const addEntry = promisify((name: string, content: string | Buffer, done: () => void) =>
    tar.entry({ name, mode: OWNER_ONLY }, content, done).on("error", ignore),
  );
  pipeline(Readable.from(tar), gzip).catch(ignore);
  const filling = fill(addEntry);
  const filled = filling.then(
    () => tar.finalize(),
    (error: Error) => gzip.destroy(error),
  );
  try {
    await writeWhole(file, gzip, OWNER_ONLY);
    return await filling;
  } finally {
    gzip.destroy();
    await filled;
  }
}

/** Gzip's checksum is at the end: only a reader who gets there knows that the entries were whole. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const tar = extract();
  const source = createReadStream(file, { highWaterMark: CHUNK });
  pipeline(source, createGunzip({ chunkSize: CHUNK }), tar as unknown as Writable).catch(ignore);
  for await (const entry of tar) {
    if (entry.header.size > MAX_ENTRY_BYTES) throw new RangeError("An entry is too large.");
    yield { name: entry.header.name, bytes: await buffer(Readable.from(entry)) };
  }
}
