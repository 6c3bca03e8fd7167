import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { OptionRow } from "@/components/ui/OptionRow";

export function PrivacyLink() {
  const { t } = useTranslation();
  return (
    <OptionRow
      icon="shield-checkmark-outline"
      label={t("privacy.title")}
      onPress={() => router.push("/privacy")}
    />
  );
}
