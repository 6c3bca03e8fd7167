import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/shell/Screen";
import { asMember } from "@/lib/member/asMember";
import { useIsSignInDone } from "@/lib/member/signIn";
import { leaveSignIn, takeInterruptedAction } from "@/lib/member/signInProgress";
import { memberState } from "@/store/memberStore";
import { SignInForm } from "./SignInForm";

/** Account, over the screen whose action needs a member. */
export function SignInScreen() {
  const { t } = useTranslation();
  const isDone = useIsSignInDone();

  useFocusEffect(
    useCallback(() => {
      if (isDone) leaveSignIn();
    }, [isDone]),
  );
  // The action may open a screen of its own, so it waits until this one has gone.
  useEffect(
    () => () => {
      const action = takeInterruptedAction();
      if (action && memberState().account) asMember(action);
    },
    [],
  );

  return (
    <Screen title={t("common.drawer.account")} leading="back">
      <SignInForm />
    </Screen>
  );
}
