import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { asMember } from "@/lib/member/asMember";

export function SignInFirst() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="lock-closed-outline" title={t("agenda.signInFirst")}>
      <Button label={t("account.signIn")} onPress={() => asMember()} />
    </EmptyState>
  );
}
