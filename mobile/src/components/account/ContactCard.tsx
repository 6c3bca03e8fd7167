import type { Account } from "@lhf/domain/memberApi";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { patchAccount } from "@/api/account";
import { ApiError } from "@/api/client";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { describeRefusal } from "@/lib/member/describeRefusal";
import { showToast } from "@/lib/toast";
import { memberSync } from "@/store/memberStore";

type Props = { account: Account };

export function ContactCard({ account }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  // Saving needs the server anyway, so it reads the number and the app carries no numbering plans.
  const { mutate, isPending, error } = useMutation({
    mutationFn: patchAccount,
    async onSuccess(saved) {
      await memberSync.updateAccount(saved);
      setTyped(undefined);
      showToast(t(saved.phone ? "account.phoneSaved" : "account.phoneRemoved"));
    },
  });
  const save = () => typed !== undefined && mutate({ phone: typed.trim() || null });

  const isBadPhone = error instanceof ApiError && error.fields?.phone;
  const failure = error ? describeRefusal(t, error) : undefined;
  return (
    <SectionCard>
      <Field label={t("account.contact")}>
        <AppText size="name" selectable>
          {account.email}
        </AppText>
      </Field>
      <TextField
        label={t("account.phone")}
        hint={t("account.phoneHint")}
        error={isBadPhone ? t("account.badPhone") : failure}
        value={typed ?? account.phone ?? ""}
        onChangeText={setTyped}
        onSubmitEditing={save}
        inputMode="tel"
        autoComplete="tel"
      />
      {typed !== undefined && (
        <Button label={t("account.savePhone")} busy={isPending} onPress={save} />
      )}
    </SectionCard>
  );
}
