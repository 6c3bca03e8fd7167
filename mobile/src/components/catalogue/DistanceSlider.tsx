import { DISTANCE_LIMIT_KM } from "@lhf/domain/distance";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Slider } from "@/components/ui/Slider";
import { setLimit } from "@/hooks/useReach";
import { usePreferencesStore } from "@/store/preferencesStore";

export function DistanceSlider() {
  const { t } = useTranslation();
  const km = usePreferencesStore((preferences) => preferences.distanceKm);
  const { min, max } = DISTANCE_LIMIT_KM;
  return (
    <View>
      <Slider
        label={t("results.limit")}
        value={km}
        valueText={`${km} km`}
        min={min}
        max={max}
        onChange={setLimit}
      />
      <View aria-hidden className="flex-row items-center justify-between">
        <AppText size="hint" tone="muted">{`${min} km`}</AppText>
        <AppText size="name" strong>{`${km} km`}</AppText>
        <AppText size="hint" tone="muted">{`${max} km`}</AppText>
      </View>
    </View>
  );
}
