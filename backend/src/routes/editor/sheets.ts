import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PassThrough, type Readable } from "node:stream";
import multipart from "@fastify/multipart";
import { cityDate } from "@lhf/domain/cityTime";
import { EXPORT_FORMATS, type ImportEvent } from "@lhf/domain/importReport";
import type { FastifyError } from "fastify";
import { ZipFile } from "yazl";
import { z } from "zod";
import { AppError } from "../../errors";
import type { Routes } from "../api";
import { refusalFor } from "../errorHandler";
import { TAGS } from "./schemas";
import { receiveFiles, UPLOAD_OPTIONS } from "./sheetUpload";

const flag = z.stringbool().default(false);

// The sheet libraries are large, and most server processes never see an import.
const loadImport = () => import("../../sheets/importCatalogue");
const loadExport = () => import("../../sheets/exportCatalogue");

export const editorSheetRoutes: Routes = async (api, context) => {
  await api.register(multipart, UPLOAD_OPTIONS);
  // An import holds its sheets in memory, so a process runs one at a time.
  let importing = false;

  api.post(
    "/editor/import",
    {
      compress: false,
      schema: {
        tags: TAGS,
        summary:
          "Import sheets and photos; answers one JSON event a line, the last being the report",
        consumes: ["multipart/form-data"],
        querystring: z.object({ dryRun: flag, allowClear: flag, replaceDemo: flag }).strict(),
      },
    },
    async (request, reply) => {
      const folder = await mkdtemp(join(tmpdir(), "lhf-import-"));
      const events = new PassThrough();
      const tell = (event: ImportEvent) => void events.write(`${JSON.stringify(event)}\n`);
      try {
        const inputs = await receiveFiles(request, folder);
        const { importCatalogue } = await loadImport();
        if (importing) throw new AppError(409, "import_running", "Another import is under way.");
        importing = true;
        reply
          .type("application/x-ndjson; charset=utf-8")
          .header("x-accel-buffering", "no")
          .send(events);
        try {
          const report = await importCatalogue(context, inputs, request.query, (progress) =>
            tell({ type: "progress", ...progress }),
          );
          tell({ type: "report", report });
        } catch (error) {
          request.log.error({ err: error }, "An import failed");
          tell({
            type: "error",
            error: refusalFor(error as FastifyError, request.routeOptions.bodyLimit).envelope,
          });
        } finally {
          importing = false;
        }
      } finally {
        await rm(folder, { recursive: true, force: true }).finally(() => events.end());
      }
      return reply;
    },
  );

  api.get(
    "/editor/export",
    {
      compress: false,
      schema: {
        tags: TAGS,
        summary: "The catalogue as a zip of sheets and photos",
        querystring: z.object({ format: z.enum(EXPORT_FORMATS).default("csv") }),
      },
    },
    async (request, reply) => {
      const { format } = request.query;
      const { sheets, photos } = await (await loadExport()).exportCatalogue(context, format);
      const zip = new ZipFile();
      const output = zip.outputStream as Readable;
      zip.on("error", (error) => output.destroy(error));
      for (const { name, bytes } of sheets)
        zip.addBuffer(bytes, name, { compress: format === "csv" });
      for (const { name, path } of photos) zip.addFile(path, name, { compress: false });
      zip.end();
      const fileName = `catalogue-${cityDate(context.clock.now())}.zip`;
      return reply
        .type("application/zip")
        .header("content-disposition", `attachment; filename="${fileName}"`)
        .send(output);
    },
  );
};
