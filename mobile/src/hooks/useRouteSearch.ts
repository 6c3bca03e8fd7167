import { isCityDate } from "@lhf/domain/cityTime";
import { useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { afterPaint } from "@/lib/afterPaint";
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

/** One for the header, and one for the rooms. */
const FRAMES_OF_A_TAP = 2;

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
  const navigation = useNavigation<{ setParams: (params: RouteParams) => void }>();
  const [unwritten, setUnwritten] = useState<Partial<RouteSearch>>();
  const change = (changes: Partial<RouteSearch>) =>
    setUnwritten((earlier) => ({ ...earlier, ...changes }));
  // Writing to the route redraws every navigator, so it waits until the rooms are on screen.
  useEffect(() => {
    if (!unwritten) return;
    return afterPaint(() => {
      navigation.setParams(writeSearch({ ...linked, ...unwritten }));
      setUnwritten((latest) => (latest === unwritten ? undefined : latest));
    }, FRAMES_OF_A_TAP);
  }, [navigation, linked, unwritten]);

  const search = { ...linked, ...unwritten };
  const usable = useUsableDesires(search.desires, (kept) => change({ desires: kept }));

  const droppedDate = linked.date || !isFocused ? "" : textOf(date);
  useEffect(() => {
    if (!droppedDate) return;
    showToast(t(isCityDate(droppedDate) ? "results.pastDate" : "results.badDate"));
    const timer = setTimeout(() => navigation.setParams({ date: undefined }));
    return () => clearTimeout(timer);
  }, [droppedDate, navigation, t]);

  return { search: { ...search, desires: usable }, change };
}
