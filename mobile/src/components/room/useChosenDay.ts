import type { CityDate } from "@lhf/domain/catalogue";
import { isCityDate } from "@lhf/domain/cityTime";
import { useLocalSearchParams } from "expo-router";
import { readSearch, textOf } from "@/lib/resultsRoute";
import { useToday } from "@/store/clockStore";

export type ChosenDay = {
  /** What the user chose. Absent, the screen follows today across midnight. */
  date: CityDate | undefined;
  shown: CityDate;
  /** Why the link's own day is not the one shown. */
  refusal: "pastDate" | "badDate" | undefined;
};

/** The day in the route of Room detail or Compare. */
export function useChosenDay(): ChosenDay {
  const asked = textOf(useLocalSearchParams().date);
  const today = useToday();
  const { date } = readSearch({ date: asked }, today);
  const refusal = isCityDate(asked) ? "pastDate" : "badDate";
  return { date, shown: date ?? today, refusal: asked && !date ? refusal : undefined };
}
