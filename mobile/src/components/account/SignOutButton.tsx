import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { signOut, signOutEverywhere } from "@/lib/member/leave";
import { showToast } from "@/lib/toast";
import { memberState, memberSync } from "@/store/memberStore";
import { FailureText } from "./FailureText";

type Props = { everywhere?: boolean };

/** Sends the queue first, and asks before discarding what could not be sent. */
export function SignOutButton({ everywhere }: Props) {
  const { t } = useTranslation();
  const [unsent, setUnsent] = useState(0);
  const { mutate, isPending, error } = useMutation({
    async mutationFn({ discard }: { discard: boolean }) {
      setUnsent(0);
      if (!discard && memberState().pending.length > 0) await memberSync.send();
      const { account, pending, refused } = memberState();
      const atStake = pending.length + refused.length;
      if (!account) return;
      if (!discard && atStake > 0) return setUnsent(atStake);
      await (everywhere ? signOutEverywhere() : signOut());
      showToast(t("account.signedOut"));
    },
  });
  return (
    <>
      <Button
        kind="secondary"
        label={t(everywhere ? "account.signOutEverywhere" : "account.signOut")}
        busy={isPending}
        onPress={() => mutate({ discard: false })}
      />
      <FailureText error={error} />
      {unsent > 0 && (
        <ConfirmSheet
          title={t("account.unsentTitle")}
          message={t("account.unsent", { count: unsent })}
          confirmLabel={t("account.signOut")}
          cancelLabel={t("account.stay")}
          onConfirm={() => mutate({ discard: true })}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}
