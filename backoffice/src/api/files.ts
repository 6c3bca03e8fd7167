import type {
  ExportFormat,
  ImportEvent,
  ImportOptions,
  ImportProgress,
  ImportReport,
} from "@lhf/domain/importReport";
import { api, API_ROOT, ApiError, unreachable } from "./client";

export const exportUrl = (format: ExportFormat) => `${API_ROOT}/editor/export?format=${format}`;

/** With its folders, where a whole folder was dropped. */
export const pathOf = (file: File & { path?: string }) =>
  (file.path ?? file.name).replace(/^\.?\//, "");

export type SendProgress = ImportProgress | { phase: "sending"; done: number; total: number };

/** The answer is one event a line, and only its latest whole line matters. */
function latestEvent(answer: string): ImportEvent | undefined {
  const line = answer.split("\n").at(-2);
  return line ? JSON.parse(line) : undefined;
}

export async function importFiles(
  files: File[],
  options: ImportOptions,
  onProgress: (progress: SendProgress) => void,
): Promise<ImportReport> {
  const body = new FormData();
  for (const file of files) body.append("file", file, pathOf(file));
  const { data } = await api.post<string>("/editor/import", body, {
    params: options,
    timeout: 0,
    transformResponse: (text: string, headers) =>
      String(headers["content-type"]).startsWith("application/json") ? JSON.parse(text) : text,
    onUploadProgress: ({ loaded, total = loaded }) =>
      onProgress({ phase: "sending", done: loaded, total }),
    onDownloadProgress: ({ event }) => {
      const request: XMLHttpRequest = event.target;
      const latest = request.status === 200 ? latestEvent(request.responseText) : undefined;
      if (latest?.type === "progress") onProgress(latest);
    },
  });
  const last = latestEvent(data);
  if (last?.type === "report") return last.report;
  throw last?.type === "error" ? new ApiError(last.error) : unreachable();
}
