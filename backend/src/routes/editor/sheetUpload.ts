import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { IMPORT_LIMITS } from "@lhf/domain/importReport";
import type { FastifyRequest } from "fastify";
import { AppError } from "../../errors";
import { isPhotoName, isZipName, type ImportInput } from "../../sheets/files/gather";

const { sheetBytes, uploadBytes, files } = IMPORT_LIMITS;

export const UPLOAD_OPTIONS = {
  // Folders tell photos of one name apart. No name is ever used as a path here.
  preservePath: true,
  limits: { fileSize: uploadBytes, files, parts: files, fields: 10, fieldSize: 1024 },
};

const tooLarge = (what: string, limit: number) =>
  new AppError(413, "too_large", `${what} may hold at most ${limit / 2 ** 20} MB.`);

/** Writes the uploaded files to `folder`, under names of our own. */
export async function receiveFiles(request: FastifyRequest, folder: string) {
  if (!request.isMultipart()) {
    throw new AppError(415, "unsupported_media_type", "Send the files as multipart/form-data.");
  }
  if (Number(request.headers["content-length"]) > uploadBytes)
    throw tooLarge("An upload", uploadBytes);

  const inputs: ImportInput[] = [];
  const received = { all: 0, sheets: 0 };
  try {
    for await (const { file, filename: name = "" } of request.files()) {
      const isSheet = !isPhotoName(name) && !isZipName(name);
      async function* counted(chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          if ((received.all += chunk.length) > uploadBytes)
            throw tooLarge("An upload", uploadBytes);
          if (isSheet && (received.sheets += chunk.length) > sheetBytes) {
            throw tooLarge("The sheets of one import", sheetBytes);
          }
          yield chunk;
        }
      }
      const path = join(folder, String(inputs.length));
      await pipeline(file, counted, createWriteStream(path));
      inputs.push({ path, name });
    }
  } catch (error) {
    // A browser shows the answer only once it has sent everything.
    request.raw.unpipe().resume();
    if (
      error instanceof Error &&
      ("statusCode" in error || "status" in error || "syscall" in error)
    )
      throw error;
    throw new AppError(400, "bad_request", "The upload is incomplete. Send the files again.");
  }
  return inputs;
}
