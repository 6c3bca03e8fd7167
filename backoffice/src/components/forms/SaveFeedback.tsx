import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import type { SaveState } from "@/hooks/useRecordForm";

type SaveFeedbackProps = { state: SaveState };

/** Why the last save did not go through. */
export function SaveFeedback({ state: { theirChanges, error, discard } }: SaveFeedbackProps) {
  const { t } = useTranslation();
  if (!theirChanges) return <ErrorNotice error={error} />;
  const labels: Record<string, string> = t("fields", { returnObjects: true });
  const changes = theirChanges.map((field) => labels[field] ?? field).join(", ");
  return (
    <Notice tone="danger" actions={<Button onClick={discard}>{t("form.takeTheirs")}</Button>}>
      <p className="font-semibold">{t("errors.stale")}</p>
      <p>
        {changes && t("form.theyChanged", { changes })} {t("form.staleHelp")}
      </p>
    </Notice>
  );
}
