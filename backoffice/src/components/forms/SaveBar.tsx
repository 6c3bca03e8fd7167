import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import type { SaveState } from "@/hooks/useRecordForm";
import { SaveFeedback } from "./SaveFeedback";

type SaveBarProps = { state: SaveState; label?: string };

export function SaveBar({ state, label }: SaveBarProps) {
  const { t } = useTranslation();
  return (
    <div className="sticky bottom-0 z-10 -mx-1 space-y-3 border-t bg-page px-1 py-3">
      <SaveFeedback state={state} />
      <div className="flex flex-wrap items-center justify-end gap-x-3 gap-y-1">
        <p role="status" className={`grow ${state.hasProblems ? "text-danger" : "text-muted"}`}>
          {state.hasProblems ? t("form.hasProblems") : state.isUnsaved && t("form.unsaved")}
        </p>
        <Button type="submit" tone="solid" busy={state.isSaving}>
          {label ?? t("form.save")}
        </Button>
      </div>
    </div>
  );
}
