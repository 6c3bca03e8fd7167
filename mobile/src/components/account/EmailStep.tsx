import { normaliseEmail } from "@lhf/domain/text";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { requestCode } from "@/api/account";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { describeRefusal } from "@/lib/member/describeRefusal";
import { canUsePasskeys } from "@/lib/member/passkeySupport";
import { signInWithPasskey } from "@/lib/member/signIn";
import { FailureText } from "./FailureText";

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialEmail);
  const [wasTried, setWasTried] = useState(false);
  const sending = useMutation({ mutationFn: requestCode, onSuccess: (_, to) => onCodeSent(to) });
  const passkey = useMutation({ mutationFn: signInWithPasskey });
  const email = normaliseEmail(typed);

  function send() {
    setWasTried(true);
    if (email && !sending.isPending) sending.mutate(email);
  }

  const failure = sending.error ? describeRefusal(t, sending.error) : undefined;
  return (
    <SectionCard title={t("account.welcome")} hint={t("account.welcomeHint")}>
      <TextField
        label={t("account.email")}
        hint={t("account.emailHint")}
        error={wasTried && !email ? t("account.badEmail") : failure}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t("account.sendCode")} busy={sending.isPending} onPress={send} />
      {canUsePasskeys() && (
        <>
          <AppText size="hint" tone="muted" className="text-center">
            {t("account.or")}
          </AppText>
          <Button
            kind="secondary"
            icon="finger-print"
            label={t("account.usePasskey")}
            busy={passkey.isPending}
            onPress={() => {
              Keyboard.dismiss();
              passkey.mutate();
            }}
          />
          <FailureText error={passkey.error} />
        </>
      )}
    </SectionCard>
  );
}
