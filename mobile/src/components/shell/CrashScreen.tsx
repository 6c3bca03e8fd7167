import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { queryClient } from "@/api/queryClient";
import { CATALOGUE } from "@/api/savedQuery";
import { Button } from "@/components/ui/Button";
import { clearAnswers } from "@/storage/answerCache";
import { FullPage } from "./FullPage";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // If a saved answer was the cause, keeping it would crash every launch.
  const startOver = async () => {
    await clearAnswers();
    queryClient.removeQueries({ queryKey: [CATALOGUE] });
    await retry();
  };
  return (
    <FullPage
      icon="alert-circle-outline"
      title={t("common.crashed")}
      message={t("common.crashedHint")}
    >
      <Button label={t("common.retry")} onPress={startOver} />
    </FullPage>
  );
}
