import { IMPORT_LIMITS, type ImportOptions } from "@lhf/domain/importReport";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { ApiError } from "@/api/client";
import { importFiles, pathOf, type SendProgress } from "@/api/files";
import { useUnsavedChanges } from "@/components/shell/LeaveGuardProvider";

export type Consents = Omit<ImportOptions, "dryRun">;

const NO_CONSENTS: Consents = { allowClear: false, replaceDemo: false };

const isPhoto = ({ type }: File) => type.startsWith("image/");

/** Every change to the chosen files is tried in a dry run; only `apply` writes. */
export function useImport() {
  const queryClient = useQueryClient();
  const [files, setFiles] = useState<File[]>([]);
  const [consents, setConsents] = useState(NO_CONSENTS);
  const [progress, setProgress] = useState<SendProgress | null>(null);

  const run = useMutation({
    mutationFn: async ({ sent, options }: { sent: File[]; options: ImportOptions }) => {
      setProgress(null);
      if (sent.reduce((bytes, file) => bytes + file.size, 0) > IMPORT_LIMITS.uploadBytes) {
        throw new ApiError({ code: "too_large", message: "The upload is too large." });
      }
      return importFiles(sent, options, setProgress);
    },
    onSuccess: ({ outcome }) => {
      if (outcome !== "applied") return;
      setFiles([]);
      void queryClient.invalidateQueries();
    },
  });
  useUnsavedChanges(run.isPending && !run.variables.options.dryRun);

  function check(chosen: File[]) {
    setFiles(chosen);
    setConsents(NO_CONSENTS);
    if (chosen.length === 0) run.reset();
    else run.mutate({ sent: chosen, options: { ...NO_CONSENTS, dryRun: true } });
  }

  return {
    files,
    consents,
    setConsents,
    progress,
    isRunning: run.isPending,
    report: run.data,
    error: run.error,
    check,
    /** A file given again takes the place of its namesake, as after mending it. */
    add: (added: File[]) => {
      const paths = new Set(added.map(pathOf));
      const isReplaced = (file: File) =>
        paths.has(pathOf(file)) || (!isPhoto(file) && paths.has(file.name));
      const chosen = [...files.filter((file) => !isReplaced(file)), ...added];
      // Only the first few are listed, and the sheets matter most.
      check(chosen.sort((a, b) => Number(isPhoto(a)) - Number(isPhoto(b))));
    },
    apply: () => run.mutate({ sent: files, options: { ...consents, dryRun: false } }),
  };
}
