import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { deleteAccount } from "@/lib/member/leave";
import { showToast } from "@/lib/toast";
import { FailureText } from "./FailureText";

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t("account.deleted")),
    onSettled: () => setIsAsking(false),
  });
  return (
    <>
      <FailureText error={error} />
      <Button kind="danger" label={t("account.delete")} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t("account.deleteTitle")}
          message={t("account.deleteHint")}
          confirmLabel={t("member.delete")}
          busy={isPending}
          onConfirm={() => mutate()}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
