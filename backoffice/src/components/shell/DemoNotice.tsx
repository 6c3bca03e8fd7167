import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { removeDemo } from "@/api/session";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Notice } from "@/components/ui/Notice";
import { useOverview } from "@/hooks/useOverview";
import { useLeaveGuard } from "./LeaveGuardProvider";

export function DemoNotice() {
  const { t } = useTranslation();
  const { demo } = useOverview();
  const { beforeLeaving, unsaved } = useLeaveGuard();
  const [isAsking, setAsking] = useState(false);
  const removal = useMutation({
    mutationFn: removeDemo,
    onSuccess: () => {
      unsaved.clear();
      location.assign("/editor/venues/");
    },
  });
  if (!demo) return null;
  return (
    <>
      <Notice
        tone="warning"
        actions={
          <Button onClick={() => beforeLeaving(() => setAsking(true))}>{t("demo.remove")}</Button>
        }
      >
        <p className="font-semibold">{t("demo.title")}</p>
        <p className="max-sm:hidden">{t("demo.text")}</p>
      </Notice>
      {isAsking && (
        <ConfirmDialog
          title={t("demo.question")}
          description={t("demo.consequence")}
          confirmLabel={t("demo.remove")}
          busy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
