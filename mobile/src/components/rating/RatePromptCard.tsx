import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { rateRoom } from "@/lib/member/routes";
import { useMember } from "@/store/memberStore";
import { dismissVisits, useUnratedVisits } from "./useUnratedVisits";

/** Asks about the latest unrated visit. Anyone may see Home, so it names no place and no day. */
export function RatePromptCard() {
  const { t } = useTranslation();
  const visit = useUnratedVisits().find(({ room }) => room.active);
  const dismissed = useMember(({ jottings }) => jottings["dismissed-visits"]);
  if (!visit || dismissed?.includes(visit.id)) return null;
  return (
    <View className="flex-row items-center rounded-xl border border-line bg-surface pr-1">
      <Touchable
        className="flex-1 flex-row items-center gap-3 rounded-xl py-2.5 pl-3"
        onPress={() => rateRoom(visit.roomId)}
      >
        <View className="h-9 w-9 items-center justify-center rounded-full bg-tint">
          <Icon name="star" size={18} tone="star" />
        </View>
        <View className="flex-1">
          <AppText strong>{t("rating.prompt")}</AppText>
          <AppText size="hint" tone="muted">
            {t("rating.promptHint")}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="close" label={t("rating.dismiss")} onPress={() => dismissVisits()} />
    </View>
  );
}
