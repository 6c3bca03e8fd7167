import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, View } from "react-native";
import { DemoStrip } from "@/components/catalogue/DemoStrip";
import { CompareBar } from "@/components/compare/CompareBar";
import { Screen } from "@/components/shell/Screen";
import { AfterPaint } from "@/components/ui/AfterPaint";
import { IconButton } from "@/components/ui/IconButton";
import { Strip } from "@/components/ui/Strip";
import { useResults } from "@/hooks/useResults";
import { useRouteSearch } from "@/hooks/useRouteSearch";
import type { RouteSearch } from "@/lib/resultsRoute";
import { usePreferencesStore } from "@/store/preferencesStore";
import { useSearchStore } from "@/store/searchStore";
import { DesireBar } from "./DesireBar";
import { FilterBar } from "./FilterBar";
import { LayoutSwitch } from "./LayoutSwitch";
import { NoPositionStrip } from "./NoPositionStrip";
import { ResultsBody } from "./ResultsBody";
import { useRefresh } from "./useRefresh";

export function ResultsScreen() {
  const { t } = useTranslation();
  const { search, change } = useRouteSearch();
  const results = useResults(search);
  const { shown, day, query, needsPosition } = results;
  const refresh = useRefresh(results.release);
  const layout = usePreferencesStore((preferences) => preferences.layout);

  const count = needsPosition ? undefined : shown?.listings.length;
  const countText =
    count === undefined
      ? undefined
      : count > 0
        ? t("catalogue.rooms", { count })
        : t("results.none");
  useEffect(() => {
    // iOS has no live regions.
    if (countText && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(countText);
  }, [countText]);

  // Home shows the desires as they were left here. Not sooner: it would redraw behind every tap.
  const handBack = useEffectEvent(() => {
    if (search.desires.length > 0) useSearchStore.setState({ desires: [...search.desires] });
  });
  useEffect(() => () => handBack(), []);

  const onChange = (changes: Partial<RouteSearch>) => {
    // Without a position, dropping the last desire would turn into a Nearest now that cannot run.
    const isStranded =
      changes.desires?.length === 0 && !query.origin && search.order === "distance";
    change(isStranded ? { ...changes, order: "rating" } : changes);
  };
  const counted = day.isComplete && !needsPosition ? shown : undefined;

  return (
    <Screen
      title={countText ?? t(needsPosition ? "home.nearest" : "results.title")}
      leading="back"
      actions={<LayoutSwitch />}
      toolbar={
        <View className="pb-1">
          <View className="flex-row items-center">
            <DesireBar
              chosen={search.desires}
              counts={counted?.counts}
              onChange={(desires) => onChange({ desires })}
            />
            {(Platform.OS === "web" || layout === "map") && (
              <IconButton
                icon="refresh"
                label={t("results.refresh")}
                aria-busy={refresh.isRunning}
                className={refresh.isRunning ? "mr-3 opacity-40" : "mr-3 opacity-100"}
                onPress={refresh.run}
              />
            )}
          </View>
          <FilterBar
            date={search.date}
            query={shown?.query ?? query}
            index={counted?.index}
            roomCount={count}
            onChange={change}
          />
        </View>
      }
    >
      <DemoStrip />
      {shown?.prices === "unsaved" && (
        <Strip
          tone="warning"
          icon="pricetag-outline"
          message={t("catalogue.pricesNotSaved")}
          action={{ label: t("common.retry"), onPress: refresh.run }}
        />
      )}
      {!(shown ?? query).origin && !needsPosition && (
        <NoPositionStrip onFix={() => router.push("/results")} />
      )}
      {/* The header answers a tap at once. The rooms are slower to draw, and follow it. */}
      <AfterPaint atFirst={<View className="flex-1" />}>
        <ResultsBody
          results={results}
          layout={layout}
          date={search.date}
          refresh={refresh}
          onChange={onChange}
        />
      </AfterPaint>
      <CompareBar date={search.date} />
    </Screen>
  );
}
