import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/shell/Screen";
import { takeInterruptedAction } from "@/lib/member/asMember";
import { useIsSignInDone } from "@/lib/member/signIn";
import { goBack } from "@/lib/navigation";
import { memberState } from "@/store/memberStore";
import { SignInForm } from "./SignInForm";

/** Account, over the screen whose action needs a member. */
export function SignInScreen() {
  const { t } = useTranslation();
  const isDone = useIsSignInDone();

  useFocusEffect(
    useCallback(() => {
      if (isDone) goBack();
    }, [isDone]),
  );
  // The action may open a screen of its own, so it waits until this one has gone.
  useEffect(
    () => () => {
      const action = takeInterruptedAction();
      if (memberState().account) action?.();
    },
    [],
  );

  return (
    <Screen title={t("common.drawer.account")} leading="back">
      <SignInForm />
    </Screen>
  );
}
