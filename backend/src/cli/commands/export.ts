import { copyFile, mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { EXPORT_FORMATS, SHEET_KINDS, type ExportFormat } from "@lhf/domain/importReport";
import { Option } from "commander";
import { OperatorError } from "../../errors";
import type { AddCommand } from "../command";

export const addExport: AddCommand = (program, run) =>
  void program
    .command("export")
    .description("write the catalogue as sheets and photos that import reads back")
    .argument("<dir>", "a new or empty folder")
    .addOption(
      new Option("--format <format>", "of the sheets").choices(EXPORT_FORMATS).default("csv"),
    )
    .action((dir: string, { format }: { format: ExportFormat }) =>
      run(async (context, terminal) => {
        const folder = terminal.path(dir);
        await mkdir(folder, { recursive: true });
        // Sheets that are there may hold an editor's work that is not imported yet.
        if ((await readdir(folder)).some((name) => !name.startsWith("."))) {
          throw new OperatorError(`${folder} is not empty. Export to a new or empty folder.`);
        }
        const { exportCatalogue } = await import("../../sheets/exportCatalogue");
        const { sheets, photos, lostPhotos, counts } = await exportCatalogue(context, format);
        for (const { name, bytes } of sheets) await writeFile(join(folder, name), bytes);
        await mkdir(join(folder, "photos"));
        for (const { name, path } of photos) await copyFile(path, join(folder, name));

        const written = SHEET_KINDS.map((kind) => `${counts[kind]} ${kind}`).join(", ");
        terminal.print(`Exported ${written} and ${photos.length} photos to ${folder}`);
        for (const { path } of lostPhotos) terminal.report(`A room's photo is missing: ${path}`);
        return lostPhotos.length > 0 ? 1 : 0;
      }),
    );
