import { CODE_MINUTES } from "@lhf/domain/memberApi";
import { normaliseEmailCode } from "@lhf/domain/text";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { requestCode } from "@/api/account";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { describeRefusal } from "@/lib/member/describeRefusal";
import { canUsePasskeys } from "@/lib/member/passkeySupport";
import { signInWithCode } from "@/lib/member/signIn";
import { showToast } from "@/lib/toast";
import { FailureText } from "./FailureText";

type Props = { email: string; onChangeEmail: () => void };

export function CodeStep({ email, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [wasTried, setWasTried] = useState(false);
  const [withPasskey, setWithPasskey] = useState(false);
  const signIn = useMutation({ mutationFn: signInWithCode });
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess() {
      setTyped("");
      setWasTried(false);
      signIn.reset();
      showToast(t("account.resent"));
    },
  });
  const code = normaliseEmailCode(typed);

  function submit() {
    setWasTried(true);
    if (code && !signIn.isPending) signIn.mutate({ email, code, withPasskey });
  }

  const failure = signIn.error ? describeRefusal(t, signIn.error) : undefined;
  return (
    <SectionCard
      title={t("account.checkMail")}
      hint={t("account.codeSent", { email, minutes: CODE_MINUTES })}
    >
      <TextField
        label={t("account.code")}
        error={wasTried && !code ? t("account.badCode") : failure}
        value={typed}
        onChangeText={(text) => setTyped(normaliseEmailCode(text) ?? text)}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {canUsePasskeys() && (
        <Touchable
          role="checkbox"
          aria-checked={withPasskey}
          className="min-h-11 flex-row items-center gap-2"
          onPress={() => setWithPasskey(!withPasskey)}
        >
          <Icon name={withPasskey ? "checkbox" : "square-outline"} size={22} tone="primary" />
          <AppText className="flex-1">{t("account.withPasskey")}</AppText>
        </Touchable>
      )}
      <Button label={t("account.signIn")} busy={signIn.isPending} onPress={submit} />
      <View>
        <Button
          kind="quiet"
          label={t("account.resend")}
          busy={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
        <FailureText error={resend.error} />
        <Button kind="quiet" label={t("account.otherEmail")} onPress={onChangeEmail} />
      </View>
    </SectionCard>
  );
}
