import { importTerm } from "@lhf/domain/importTexts";
import { X } from "lucide-react";
import { useTranslation } from "react-i18next";
import { pathOf, type SendProgress } from "@/api/files";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckboxRow } from "@/components/ui/CheckboxRow";
import { DropZone } from "@/components/ui/DropZone";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconButton } from "@/components/ui/IconButton";
import { useImport } from "@/hooks/useImport";
import { useLocale } from "@/hooks/useLocale";
import { ImportReportView } from "./ImportReportView";

const FILES_NAMED = 12;
const CONSENTS = ["replaceDemo", "allowClear"] as const;

function ProgressBar({ progress }: { progress: SendProgress | null }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const phase =
    !progress || progress.phase === "sending"
      ? t("files.sending")
      : importTerm(progress.phase, language);
  return (
    <label className="block space-y-1">
      <span role="status" className="font-semibold">
        {phase}…
      </span>
      <progress
        value={progress?.total ? progress.done / progress.total : 0}
        className="block h-2 w-full appearance-none overflow-hidden rounded-full bg-page [&::-moz-progress-bar]:bg-primary [&::-webkit-progress-bar]:bg-page [&::-webkit-progress-value]:bg-primary"
      />
    </label>
  );
}

export function ImportCard() {
  const { t } = useTranslation();
  const { files, check, add, apply, consents, setConsents, isRunning, progress, report, error } =
    useImport();
  const needed = CONSENTS.filter((consent) => report?.needs[consent]);
  return (
    <Card title={t("files.import")} hint={t("files.importHint")}>
      <DropZone
        label={t("files.drop")}
        hint={t("files.formats")}
        accept=".csv,.tsv,.txt,.xlsx,.zip,image/*"
        disabled={isRunning}
        onFiles={add}
      />
      {files.length > 0 && (
        <ul className="flex flex-wrap items-center gap-2">
          {files.slice(0, FILES_NAMED).map((file, position) => (
            <li key={position} className="flex max-w-full items-center rounded-lg border pl-3">
              <span className="truncate">{pathOf(file)}</span>
              <IconButton
                icon={X}
                label={t("files.remove", { name: pathOf(file) })}
                disabled={isRunning}
                onClick={() => check(files.filter((other) => other !== file))}
              />
            </li>
          ))}
          {files.length > FILES_NAMED && (
            <li className="text-muted">
              {t("files.more", { number: files.length - FILES_NAMED })}
            </li>
          )}
        </ul>
      )}
      {isRunning && <ProgressBar progress={progress} />}
      <ErrorNotice
        error={error}
        actions={<Button onClick={() => check(files)}>{t("common.retry")}</Button>}
      />
      {report && <ImportReportView report={report} />}
      {report?.outcome === "checked" &&
        needed.map((consent) => (
          <CheckboxRow
            key={consent}
            label={t(`files.${consent}`)}
            hint={t(consent === "replaceDemo" ? "demo.consequence" : "files.allowClearHint")}
            checked={consents[consent]}
            onChange={(event) => setConsents({ ...consents, [consent]: event.target.checked })}
          />
        ))}
      {files.length > 0 && !isRunning && (
        <div className="flex flex-wrap justify-end gap-3">
          <Button onClick={() => check([])}>{t("files.startOver")}</Button>
          <Button
            tone="solid"
            disabled={report?.outcome !== "checked" || needed.some((consent) => !consents[consent])}
            onClick={apply}
          >
            {t("files.apply")}
          </Button>
        </div>
      )}
    </Card>
  );
}
