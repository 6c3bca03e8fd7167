import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import { openSignIn } from "@/lib/member/signInProgress";

export function SignInFirst() {
  const { t } = useTranslation();
  return (
    <EmptyNotice icon="lock-closed-outline" title={t("agenda.signInFirst")}>
      <Button label={t("account.signIn")} onPress={() => openSignIn()} />
    </EmptyNotice>
  );
}
