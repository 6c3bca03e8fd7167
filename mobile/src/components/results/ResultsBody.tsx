import type { Layout } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import { setLimit } from "@/hooks/useReach";
import type { Results } from "@/hooks/useResults";
import type { RouteSearch } from "@/lib/resultsRoute";
import { usePositionProblem } from "@/store/positionStore";
import { FoundRooms } from "./FoundRooms";
import { NoMatches } from "./NoMatches";
import { PositionHelp } from "./PositionHelp";
import { ResultsSkeleton } from "./ResultsSkeleton";
import type { Refresh } from "./useRefresh";

type Props = {
  results: Results;
  layout: Layout;
  date: RouteSearch["date"];
  refresh: Refresh;
  onChange: (changes: Partial<RouteSearch>) => void;
};

/** The rooms, or whatever stands between the user and them. */
export function ResultsBody({ results, layout, date, refresh, onChange }: Props) {
  const { t } = useTranslation();
  const problem = usePositionProblem();
  const { shown, day, needsPosition, searchKey, isOutdated, hold, release } = results;

  if (needsPosition) {
    return problem ? (
      <PositionHelp problem={problem} onBrowse={() => onChange({ order: "rating" })} />
    ) : (
      <ResultsSkeleton layout={layout} />
    );
  }
  if (!shown || (shown.listings.length === 0 && !day.isComplete)) {
    if (!day.hasFailed) return <ResultsSkeleton layout={layout} />;
    return (
      <EmptyNotice
        icon="cloud-offline-outline"
        title={t("catalogue.unreachable")}
        message={t("catalogue.unreachableHint")}
      >
        <Button
          icon="refresh"
          label={t("common.retry")}
          busy={refresh.isRunning}
          onPress={refresh.run}
        />
      </EmptyNotice>
    );
  }
  if (shown.listings.length === 0) {
    return (
      <NoMatches
        found={shown}
        onTake={({ limitKm, ...changes }) => {
          if (limitKm !== undefined) setLimit(limitKm);
          onChange(changes);
        }}
      />
    );
  }
  const pointer = Platform.OS === "web" && { onPointerDown: hold, onWheel: hold, onFocus: hold };
  return (
    <View className="flex-1">
      <View className="flex-1" onTouchStart={hold} {...pointer}>
        <FoundRooms
          found={shown}
          layout={layout}
          date={date}
          searchKey={searchKey}
          refresh={refresh}
          onDrag={hold}
        />
      </View>
      {isOutdated && (
        <View aria-live="polite" className="absolute top-2 self-center">
          <Chip
            role="button"
            chosen
            icon="refresh"
            label={t("results.changed")}
            onPress={release}
          />
        </View>
      )}
    </View>
  );
}
