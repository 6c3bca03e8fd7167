import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FullPage } from "@/components/shell/FullPage";
import { Button } from "@/components/ui/Button";

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <FullPage icon="help-outline" title={t("common.notFound")} message={t("common.notFoundHint")}>
      <Button label={t("common.goHome")} onPress={() => router.replace("/")} />
    </FullPage>
  );
}
