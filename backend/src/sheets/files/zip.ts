import { isUtf8 } from "node:buffer";
import { buffer } from "node:stream/consumers";
import type { ZipFile } from "yauzl";
import type { Allowance } from "./allowance";

/** A file whose size is known before any of it is read. */
export type SourceFile = { name: string; size: number; read(): Promise<Buffer> };

export const ZIP_OPTIONS = { lazyEntries: true, autoClose: false };

/** yauzl fails a read that outgrows the declared size, so `size` can be trusted. */
export async function zipContents(zip: ZipFile, allowance: Allowance): Promise<SourceFile[]> {
  allowance.spendFiles(zip.entryCount);
  const files: SourceFile[] = [];
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName.endsWith("/")) continue;
    files.push({
      // A Mac zips names as UTF-8 without saying so.
      name: isUtf8(entry.fileNameRaw)
        ? entry.fileNameRaw.toString().replaceAll("\\", "/")
        : entry.fileName,
      size: entry.uncompressedSize,
      read: async () => buffer(await zip.openReadStreamPromise(entry)),
    });
  }
  return files;
}
