import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { BrandMark } from "./BrandMark";
import { LanguageButton } from "./LanguageButton";
import { SignInForm } from "./SignInForm";

type SignInScreenProps = { reason: "unauthenticated" | "not_editor"; isResuming: boolean };

export function SignInScreen({ reason, isResuming }: SignInScreenProps) {
  const { t } = useTranslation();
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-5 p-4">
      <div className="flex items-center justify-between gap-3">
        <BrandMark />
        <LanguageButton />
      </div>
      <div className="space-y-4 rounded-2xl border bg-surface p-6">
        <h1 className="text-2xl font-semibold tracking-tight">{t("signIn.title")}</h1>
        {reason === "not_editor" ? (
          <Notice tone="warning">
            <p className="font-semibold">{t("errors.not_editor")}</p>
            <p>{t("signIn.askForRole")}</p>
            <code className="block text-xs">love-hotel-finder editor add EMAIL</code>
          </Notice>
        ) : (
          isResuming && <Notice tone="neutral">{t("signIn.resume")}</Notice>
        )}
        <SignInForm />
      </div>
    </main>
  );
}
