import { useState } from "react";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { PausedNotice } from "./PausedNotice";
import { PrivacyLink } from "./PrivacyLink";

export function SignInForm() {
  const [{ email, hasCode }, setStep] = useState({ email: "", hasCode: false });
  return (
    <ScrollColumn>
      <PausedNotice />
      {hasCode ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, hasCode: false })} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(to) => setStep({ email: to, hasCode: true })}
        />
      )}
      <PrivacyLink />
    </ScrollColumn>
  );
}
