import { CODE_DIGITS, CODE_MINUTES } from "@lhf/domain/memberApi";
import { normaliseEmail, normaliseEmailCode } from "@lhf/domain/text";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { KeyRound } from "lucide-react";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestCode, signInWithCode, signInWithPasskey } from "@/api/session";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { useCheckedForm } from "@/hooks/useCheckedForm";
import { useLocale } from "@/hooks/useLocale";

export function SignInForm() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const queryClient = useQueryClient();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { form } = useCheckedForm({ email: "", code: "" }, ({ email, code }) => ({
    email: normaliseEmail(email) ? undefined : "invalid",
    code: !sentTo || normaliseEmailCode(code) ? undefined : "invalid",
  }));

  function startOver() {
    setSentTo(null);
    form.resetField("code");
  }

  const step = useMutation({
    mutationFn: async (way: "passkey" | { email: string; code: string }) => {
      if (way === "passkey") await signInWithPasskey();
      else if (sentTo) await signInWithCode(sentTo, normaliseEmailCode(way.code)!);
      else {
        const email = normaliseEmail(way.email)!;
        await requestCode({ email, language });
        return setSentTo(email);
      }
      await queryClient.invalidateQueries();
      startOver();
    },
  });

  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={form.handleSubmit((values) => step.mutate(values))}
        className="grid gap-4"
      >
        {sentTo ? (
          <TextField
            key="code"
            name="code"
            label={t("signIn.code")}
            hint={t("signIn.codeHint", {
              email: sentTo,
              digits: CODE_DIGITS,
              minutes: CODE_MINUTES,
            })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        ) : (
          <TextField
            key="email"
            name="email"
            type="email"
            label={t("signIn.email")}
            autoComplete="email"
            autoFocus
          />
        )}
        <ErrorNotice error={step.error} />
        <Button type="submit" tone="solid" busy={step.isPending}>
          {t(sentTo ? "signIn.title" : "signIn.sendCode")}
        </Button>
        {sentTo ? (
          <Button onClick={startOver}>{t("signIn.startOver")}</Button>
        ) : (
          <Button icon={KeyRound} onClick={() => step.mutate("passkey")}>
            {t("signIn.passkey")}
          </Button>
        )}
        <p className="text-center text-xs text-muted">{t("signIn.adult")}</p>
      </form>
    </FormProvider>
  );
}
