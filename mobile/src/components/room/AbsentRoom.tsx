import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { Button } from "@/components/ui/Button";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import { Skeleton } from "@/components/ui/Skeleton";
import { retryRooms, type Absence } from "@/hooks/useRoom";

export function AbsentRoom({ absence }: { absence: Absence }) {
  const { t } = useTranslation();
  const mayRetry = absence === "unreachable";
  return (
    <Screen title={t("room.title")} leading="back">
      {absence === "loading" ? (
        <ScrollColumn>
          <View role="progressbar" aria-label={t("common.loading")} className="gap-4">
            <Skeleton className="h-56" />
            <Skeleton className="h-7 w-2/3" />
            <Skeleton className="h-5 w-1/2" />
            <Skeleton className="h-40" />
          </View>
        </ScrollColumn>
      ) : (
        <EmptyNotice
          icon={mayRetry ? "cloud-offline-outline" : "bed-outline"}
          title={t(`room.${absence}.title`)}
          message={t(`room.${absence}.hint`)}
        >
          {mayRetry && <Button icon="refresh" label={t("common.retry")} onPress={retryRooms} />}
          <Button
            kind={mayRetry ? "quiet" : "primary"}
            label={t("common.goHome")}
            onPress={() => router.dismissTo("/")}
          />
        </EmptyNotice>
      )}
    </Screen>
  );
}
