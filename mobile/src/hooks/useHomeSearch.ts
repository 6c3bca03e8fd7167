import { MAX_DESIRES, toggleDesire } from "@lhf/domain/desires";
import { closestOpenKm, isOutsideCity, search } from "@lhf/domain/search";
import { t } from "i18next";
import { showToast } from "@/lib/toast";
import { useNow, useToday } from "@/store/clockStore";
import { useSearchStore } from "@/store/searchStore";
import { useDay } from "./useDay";
import { useUsableDesires } from "./useDesires";
import { useReach } from "./useReach";

const choose = (desires: string[]) => useSearchStore.setState({ desires });

export function toggleOnHome(id: string) {
  const next = toggleDesire(useSearchStore.getState().desires, id);
  if (next) choose(next);
  else showToast(t("home.tooMany", { max: MAX_DESIRES }));
}

/** What Results would show for the desires chosen on Home. */
export function useHomeSearch() {
  const now = useNow();
  const { index, hasFailed } = useDay(useToday());
  const desires = useUsableDesires(
    useSearchStore((state) => state.desires),
    choose,
  );
  const { origin, limitKm } = useReach();
  const filters = { order: "rating", openNow: false, maxPriceCents: null } as const;
  const result = index && search(index, { ...filters, desires, origin, limitKm, now });
  return {
    desires,
    counts: result?.counts,
    roomCount: result?.listings.length,
    closestOpenKm: index && origin ? closestOpenKm(index, origin, now) : undefined,
    isOutsideCity: Boolean(index && origin && limitKm && isOutsideCity(index, origin)),
    isUnreachable: !index && hasFailed,
  };
}
