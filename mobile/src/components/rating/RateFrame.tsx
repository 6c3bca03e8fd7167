import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SheetFrame, type SheetProps } from "@/components/ui/SheetFrame";
import { goBack } from "@/lib/navigation";

type Props = Pick<SheetProps, "title" | "subtitle" | "children" | "endsInField"> & {
  /** The way forward, if there is one. */
  action?: ComponentProps<typeof Button>;
  /** The device could not store the change. A toast would say so behind the sheet. */
  hasFailed?: boolean;
  /** Given when the member has a rating of the room. */
  onDelete?: () => void;
};

/** What every state of the rate sheet shares. */
export function RateFrame({ action, hasFailed, onDelete, children, ...frame }: Props) {
  const { t } = useTranslation();
  const leave = t(action ? "common.cancel" : "common.close");
  return (
    <SheetFrame
      {...frame}
      onClose={goBack}
      footer={
        <>
          <Button kind="secondary" className="flex-1" label={leave} onPress={goBack} />
          {action && <Button className="flex-1" {...action} />}
        </>
      }
    >
      {children}
      {hasFailed && (
        <AppText role="alert" tone="danger" className="text-center">
          {t("sync.notSaved")}
        </AppText>
      )}
      {onDelete && (
        <Button
          kind="quiet"
          icon="trash-outline"
          className="-my-1 self-center"
          label={t("rating.delete")}
          onPress={onDelete}
        />
      )}
    </SheetFrame>
  );
}
