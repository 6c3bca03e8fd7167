import { memberState, memberSync } from "@/store/memberStore";
import { usePreferencesStore, type PreferenceValues } from "@/store/preferencesStore";
import { savePreferences } from "./writes";

const isInForce = (values: PreferenceValues | undefined) => {
  const { distanceKm, layout } = usePreferencesStore.getState();
  return values?.distanceKm === distanceKm && values.layout === layout;
};

function adoptAccountValues() {
  const { preferences } = memberState();
  if (!preferences || isInForce(preferences)) return;
  usePreferencesStore.setState({ distanceKm: preferences.distanceKm, layout: preferences.layout });
}

/** Keeps the limit and layout in force equal to the account's. Returns the way to stop. */
export function syncPreferences() {
  adoptAccountValues();
  const stops = [
    usePreferencesStore.subscribe((values) => {
      const { account, preferences } = memberState();
      if (account && !isInForce(preferences)) void savePreferences(values);
    }),
    memberSync.store.subscribe(({ account, loaded, preferences }, before) => {
      const isNewAccount = account && loaded && !before.loaded && !preferences;
      if (isNewAccount) void savePreferences(usePreferencesStore.getState());
      else adoptAccountValues();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
