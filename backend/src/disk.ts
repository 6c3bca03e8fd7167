import { randomUUID } from "node:crypto";
import { open, rename, rm, writeFile } from "node:fs/promises";

/** The file appears complete and on disk, or not at all. */
export async function writeWhole(
  file: string,
  content: Buffer | AsyncIterable<Buffer>,
  mode?: number,
) {
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await writeFile(draft, content, { flush: true, mode });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Makes the names in a folder outlive a power cut. */
export async function syncFolder(folder: string) {
  // Windows cannot sync a folder; its file system journals the rename.
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
