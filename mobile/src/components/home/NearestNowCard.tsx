import { formatDistance } from "@lhf/domain/distance";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useColours } from "@/hooks/useColours";

export function NearestNowCard({ closestOpenKm }: { closestOpenKm: number | undefined }) {
  const { t } = useTranslation();
  const colours = useColours();
  const hint =
    closestOpenKm === undefined
      ? t("home.nearestHint")
      : t("home.closestOpen", { distance: formatDistance(closestOpenKm) });
  return (
    <Touchable
      aria-label={`${t("home.nearest")}, ${hint}`}
      className="min-h-[88px] flex-row items-center gap-3 overflow-hidden rounded-2xl bg-hero-from px-5 py-4"
      onPress={() => router.push("/results")}
    >
      <LinearGradient
        colors={[colours["hero-from"], colours["hero-to"]]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1">
        <AppText size="title" tone="on-hero" strong>
          {t("home.nearest")}
        </AppText>
        <AppText tone="on-hero">{hint}</AppText>
      </View>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-white/20">
        <Icon name="navigate" size={22} tone="on-hero" />
      </View>
    </Touchable>
  );
}
