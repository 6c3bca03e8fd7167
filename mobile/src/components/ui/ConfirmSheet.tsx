import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** `SheetFrame`, to ask inside a sheet that is already open. */
  frame?: typeof Sheet;
};

/** The question before something that cannot be undone. `Alert` does nothing in a browser. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  busy,
  onConfirm,
  onClose,
  frame: Frame = Sheet,
}: Props) {
  const { t } = useTranslation();
  return (
    <Frame
      title={title}
      subtitle={message}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="secondary"
            className="flex-1"
            label={cancelLabel ?? t("common.cancel")}
            onPress={onClose}
          />
          <Button
            kind="danger"
            className="flex-1"
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
