import { useState } from "react";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { addressAwaitingCode, noteCodeSent } from "@/lib/member/signInProgress";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { PausedNotice } from "./PausedNotice";
import { PrivacyLink } from "./PrivacyLink";

export function SignInForm() {
  const [{ email, hasCode }, setStep] = useState(() => {
    const awaiting = addressAwaitingCode();
    return { email: awaiting ?? "", hasCode: awaiting !== undefined };
  });

  function goTo(step: { email: string; hasCode: boolean }) {
    noteCodeSent(step.hasCode ? step.email : undefined);
    setStep(step);
  }

  return (
    <ScrollColumn>
      <PausedNotice />
      {hasCode ? (
        <CodeStep email={email} onChangeEmail={() => goTo({ email, hasCode: false })} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={(to) => goTo({ email: to, hasCode: true })} />
      )}
      <PrivacyLink />
    </ScrollColumn>
  );
}
