import type { DesireInput, EditorDesire } from "@lhf/domain/editorApi";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SaveFeedback } from "@/components/forms/SaveFeedback";
import { TextField } from "@/components/forms/TextField";
import { useLeaveGuard } from "@/components/shell/LeaveGuardProvider";
import { Button } from "@/components/ui/Button";
import { ModalDialog } from "@/components/ui/ModalDialog";
import { useRecordForm } from "@/hooks/useRecordForm";
import { DESIRE_KIND } from "@/lib/recordKinds";

type DesireDialogProps = { desire?: EditorDesire; blank: DesireInput; onClose: () => void };

export function DesireDialog({ desire, blank, onClose }: DesireDialogProps) {
  const { t } = useTranslation();
  const { beforeLeaving } = useLeaveGuard();
  const { form, state, submit } = useRecordForm(DESIRE_KIND, {
    record: desire,
    blank,
    onSaved: onClose,
  });
  const cancel = () => beforeLeaving(onClose);
  return (
    <ModalDialog
      title={t(desire ? "desires.edit" : "desires.new")}
      description={t("desires.dialogHint")}
      onClose={cancel}
    >
      <FormProvider {...form}>
        <form noValidate onSubmit={submit()} className="space-y-4">
          <TextField name="label" label={t("fields.label")} lang="en" />
          <TextField name="labelEs" label={t("fields.labelEs")} lang="es" />
          <TextField
            name="order"
            label={t("fields.order")}
            hint={t("desires.orderHint")}
            inputMode="numeric"
          />
          <SaveFeedback state={state} />
          <div className="grid grid-cols-2 gap-3">
            <Button onClick={cancel}>{t("common.cancel")}</Button>
            <Button type="submit" tone="solid" busy={state.isSaving}>
              {t("form.save")}
            </Button>
          </div>
        </form>
      </FormProvider>
    </ModalDialog>
  );
}
