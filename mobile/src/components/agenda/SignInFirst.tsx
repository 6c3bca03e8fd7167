import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { openSignIn } from "@/lib/member/signInProgress";

export function SignInFirst() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="lock-closed-outline" title={t("agenda.signInFirst")}>
      <Button label={t("account.signIn")} onPress={() => openSignIn()} />
    </EmptyState>
  );
}
