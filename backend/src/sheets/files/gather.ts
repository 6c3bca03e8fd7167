import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { openPromise, type ZipFile } from "yauzl";
import { FileRefusal } from "../findings";
import type { Allowance } from "./allowance";
import { ZIP_OPTIONS, zipContents, type SourceFile } from "./zip";

/** A file or folder on this machine, and what the editor calls it. */
export type ImportInput = { path: string; name: string };

/** `optional` marks a sheet that was found in a folder or a zip, not named by the editor. */
export type GatheredFiles = {
  sheets: (SourceFile & { optional: boolean })[];
  photos: SourceFile[];
  close(): void;
};

export const isPhotoName = (name: string) =>
  /\.(jpe?g|jfif|png|webp|avif|gif|tiff?|hei[cf]|bmp|svg)$/i.test(name);
export const isZipName = (name: string) => /\.zip$/i.test(name);

const SHEET = /\.(csv|tsv|txt|xls[xm]?|ods|numbers)$/i;
// What file managers and open spreadsheets leave lying around, and DENUE's own documentation.
const CLUTTER = /(^|\/)(\.|~\$|__MACOSX\/|diccionario_de_datos\/|metadatos\/)/;

async function onDisk(file: string, name: string): Promise<SourceFile> {
  const stats = await stat(file);
  // A pipe tells no size, so it could not be held to the limits.
  if (!stats.isFile()) throw new FileRefusal({ sheet: name }, "unreadable_file");
  return { name, size: stats.size, read: () => readFile(file) };
}

async function folderContents(folder: string, allowance: Allowance) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  allowance.spendFiles(entries.length);
  const files = entries
    .filter((entry) => !entry.isDirectory() && (isPhotoName(entry.name) || SHEET.test(entry.name)))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
  return Promise.all(
    files.map((file) => onDisk(file, path.relative(folder, file).replaceAll(path.sep, "/"))),
  );
}

/** Opens folders and zips, and tells sheets from photos by name. Reads no content yet. */
export async function gatherFiles(
  inputs: readonly ImportInput[],
  allowance: Allowance,
): Promise<GatheredFiles> {
  const zips: ZipFile[] = [];
  const gathered: GatheredFiles = {
    sheets: [],
    photos: [],
    close: () => zips.forEach((zip) => zip.close()),
  };

  async function contentsOf(input: ImportInput) {
    if ((await stat(input.path)).isDirectory()) return folderContents(input.path, allowance);
    if (!isZipName(input.name)) return undefined;
    const zip = await openPromise(input.path, ZIP_OPTIONS);
    zips.push(zip);
    return zipContents(zip, allowance);
  }

  for (const input of inputs) {
    try {
      const contents = await contentsOf(input);
      // A browser sends a dropped folder as its files, with the folder in their names.
      const optional = Boolean(contents) || input.name.includes("/");
      for (const found of contents ?? [await onDisk(input.path, input.name)]) {
        if (optional && CLUTTER.test(found.name)) continue;
        const file = contents ? { ...found, name: `${input.name}/${found.name}` } : found;
        if (isPhotoName(file.name)) gathered.photos.push(file);
        else if (!optional || SHEET.test(file.name)) gathered.sheets.push({ ...file, optional });
      }
    } catch (error) {
      gathered.close();
      if (error instanceof FileRefusal) throw error;
      const missing = (error as NodeJS.ErrnoException).code === "ENOENT";
      throw new FileRefusal({ sheet: input.name }, missing ? "file_not_found" : "unreadable_file");
    }
  }
  return gathered;
}
