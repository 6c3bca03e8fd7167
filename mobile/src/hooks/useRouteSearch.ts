import { isCityDate } from "@lhf/domain/cityTime";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  readSearch,
  textOf,
  writeSearch,
  type RouteParams,
  type RouteSearch,
} from "@/lib/resultsRoute";
import { showToast } from "@/lib/toast";
import { useToday } from "@/store/clockStore";
import { useUsableDesires } from "./useDesires";

/** The search in the route, and the way to change it in place. What a link got wrong is dropped aloud. */
export function useRouteSearch() {
  const { t } = useTranslation();
  const today = useToday();
  const isFocused = useIsFocused();
  const { desires, date, order, open, maxPrice } = useLocalSearchParams() as RouteParams;
  const linked = useMemo(
    () => readSearch({ desires, date, order, open, maxPrice }, today),
    [desires, date, order, open, maxPrice, today],
  );
  // `setParams` acts on whichever screen is in front.
  const change = (changes: Partial<RouteSearch>) => {
    if (isFocused) router.setParams(writeSearch({ ...linked, ...changes }));
  };
  const usable = useUsableDesires(linked.desires, (kept) => change({ desires: kept }));

  const droppedDate = linked.date || !isFocused ? "" : textOf(date);
  useEffect(() => {
    if (!droppedDate) return;
    showToast(t(isCityDate(droppedDate) ? "results.pastDate" : "results.badDate"));
    const timer = setTimeout(() => router.setParams({ date: undefined }));
    return () => clearTimeout(timer);
  }, [droppedDate, t]);

  return { search: { ...linked, desires: usable }, change };
}
