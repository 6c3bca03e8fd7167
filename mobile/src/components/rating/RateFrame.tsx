import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { SheetFrame, type SheetProps } from "@/components/ui/SheetFrame";
import { goBack } from "@/lib/navigation";

type Props = Pick<SheetProps, "title" | "subtitle" | "children"> & {
  /** The way forward, if there is one. */
  action?: ComponentProps<typeof Button>;
  /** Given when the member has a rating of the room. */
  onDelete?: () => void;
};

/** What every state of the rate sheet shares. */
export function RateFrame({ action, onDelete, children, ...heading }: Props) {
  const { t } = useTranslation();
  const leave = t(action ? "common.cancel" : "common.close");
  return (
    <SheetFrame
      {...heading}
      onClose={goBack}
      footer={
        <>
          <Button kind="secondary" className="flex-1" label={leave} onPress={goBack} />
          {action && <Button className="flex-1" {...action} />}
        </>
      }
    >
      {children}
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
