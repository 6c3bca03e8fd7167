import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { memberSync, useMember } from "@/store/memberStore";

/** Changes that a session left behind. It names neither the member nor the rooms. */
export function PausedNotice() {
  const { t } = useTranslation();
  const count = useMember(({ paused }) => paused);
  const [isAsking, setIsAsking] = useState(false);
  if (count === 0) return null;
  return (
    <View className="gap-3 rounded-xl bg-warning-fill p-4">
      <AppText tone="warning">{t("account.paused", { count })}</AppText>
      <Button kind="secondary" label={t("member.discard")} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t("account.discardTitle")}
          message={t("account.discardHint")}
          confirmLabel={t("member.discard")}
          onConfirm={() => {
            setIsAsking(false);
            void memberSync.discardPaused();
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}
