import { useMutation } from "@tanstack/react-query";
import { LogOut } from "lucide-react";
import { useTranslation } from "react-i18next";
import { signOut } from "@/api/session";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { useLeaveGuard } from "./LeaveGuardProvider";

export function SignOutButton() {
  const { t } = useTranslation();
  const { beforeLeaving, unsaved } = useLeaveGuard();
  const leaving = useMutation({
    mutationFn: signOut,
    onSuccess: () => {
      unsaved.clear();
      location.reload();
    },
  });
  return (
    <>
      <Button
        icon={LogOut}
        busy={leaving.isPending}
        onClick={() => beforeLeaving(() => leaving.mutate())}
      >
        {t("shell.signOut")}
      </Button>
      <ErrorNotice error={leaving.error} />
    </>
  );
}
