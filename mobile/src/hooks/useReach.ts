import { useOrigin } from "@/store/positionStore";
import { usePreferencesStore } from "@/store/preferencesStore";
import { useSearchStore } from "@/store/searchStore";

/** Where a search starts and how far it looks. Without a position there is no limit. */
export function useReach() {
  const origin = useOrigin();
  const distanceKm = usePreferencesStore((preferences) => preferences.distanceKm);
  const ignoresLimit = useSearchStore((search) => search.ignoresLimit);
  return { origin, limitKm: origin && !ignoresLimit ? distanceKm : null };
}

/** `null` lifts the limit until the app closes, and leaves the saved preference as it is. */
export function setLimit(limitKm: number | null) {
  useSearchStore.setState({ ignoresLimit: limitKm === null });
  if (limitKm !== null) usePreferencesStore.setState({ distanceKm: limitKm });
}
