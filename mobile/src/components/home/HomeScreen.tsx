import { MAX_DESIRES } from "@lhf/domain/desires";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { refreshCatalogue } from "@/api/catalogue";
import { DemoStrip } from "@/components/catalogue/DemoStrip";
import { DesireRows } from "@/components/catalogue/DesireRows";
import { RatePromptCard } from "@/components/rating/RatePromptCard";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Strip } from "@/components/ui/Strip";
import { toggleOnHome, useHomeSearch } from "@/hooks/useHomeSearch";
import { setLimit } from "@/hooks/useReach";
import { NearestNowCard } from "./NearestNowCard";

export function HomeScreen() {
  const { t } = useTranslation();
  const { desires, counts, roomCount, closestOpenKm, isOutsideCity, isUnreachable } =
    useHomeSearch();
  const hasChoice = desires.length > 0;
  return (
    <Screen
      title={t("common.drawer.home")}
      leading="menu"
      footer={
        <Button
          icon="search"
          label={
            hasChoice && roomCount !== undefined
              ? t("home.searchRooms", { count: roomCount })
              : t("home.search")
          }
          disabled={!hasChoice}
          onPress={() =>
            router.push({ pathname: "/results", params: { desires: desires.join(",") } })
          }
        />
      }
    >
      <DemoStrip />
      {isUnreachable && (
        <Strip
          tone="danger"
          icon="alert-circle-outline"
          message={t("catalogue.unreachable")}
          action={{ label: t("common.retry"), onPress: refreshCatalogue }}
        />
      )}
      {isOutsideCity && (
        <Strip
          tone="warning"
          icon="earth-outline"
          message={t("position.outside")}
          action={{ label: t("position.browseCity"), onPress: () => setLimit(null) }}
        />
      )}
      <ScrollColumn>
        <NearestNowCard closestOpenKm={closestOpenKm} />
        <RatePromptCard />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText role="heading" aria-level={2} size="title" strong className="shrink">
            {t("home.question")}
          </AppText>
          <View aria-live="polite">
            <Badge label={t("home.selected", { chosen: desires.length, max: MAX_DESIRES })} />
          </View>
        </View>
        <DesireRows chosen={desires} counts={counts} onToggle={toggleOnHome} />
      </ScrollColumn>
    </Screen>
  );
}
