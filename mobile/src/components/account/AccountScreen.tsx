import { useTranslation } from "react-i18next";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { useIsSignInDone } from "@/lib/member/signIn";
import { useMember } from "@/store/memberStore";
import { ContactCard } from "./ContactCard";
import { DeleteAccountButton } from "./DeleteAccountButton";
import { PasskeysCard } from "./PasskeysCard";
import { PrivacyLink } from "./PrivacyLink";
import { SignInForm } from "./SignInForm";
import { SignOutButton } from "./SignOutButton";

export function AccountScreen() {
  const { t } = useTranslation();
  const account = useMember((member) => member.account);
  const isDone = useIsSignInDone();
  return (
    <Screen title={t("common.drawer.account")} leading="menu">
      {account && isDone ? (
        <ScrollColumn key={account.id}>
          <ContactCard account={account} />
          <PasskeysCard memberId={account.id} />
          <PrivacyLink />
          <SignOutButton />
          <SignOutButton everywhere />
          <DeleteAccountButton />
        </ScrollColumn>
      ) : (
        <SignInForm />
      )}
    </Screen>
  );
}
