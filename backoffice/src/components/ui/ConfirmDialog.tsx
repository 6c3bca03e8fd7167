import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { ModalDialog } from "./ModalDialog";

type ConfirmDialogProps = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something is lost. The safe answer has the focus. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  busy,
  error = null,
  onConfirm,
  ...dialog
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalDialog {...dialog}>
      <ErrorNotice error={error} />
      <div className="grid grid-cols-2 gap-3">
        <Button onClick={dialog.onClose}>{cancelLabel ?? t("common.cancel")}</Button>
        <Button tone="danger" busy={busy} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </div>
    </ModalDialog>
  );
}
