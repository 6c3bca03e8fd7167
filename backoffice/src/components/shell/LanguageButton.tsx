import { Languages } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useLocale } from "@/hooks/useLocale";
import { chooseLanguage } from "@/i18n";

export function LanguageButton() {
  const { i18n } = useTranslation();
  const other = useLocale().language === "es" ? "en" : "es";
  return (
    <Button icon={Languages} lang={other} onClick={() => chooseLanguage(i18n, other)}>
      {i18n.t("shell.language", { lng: other })}
    </Button>
  );
}
