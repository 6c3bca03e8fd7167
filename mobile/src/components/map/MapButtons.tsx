import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { ZOOM } from "./camera";
import { FLOATING, FLOATING_PILL } from "./floating";

type Props = { zoom: number; onRecentre: () => void; onZoom: (steps: number) => void };

export function MapButtons({ zoom, onRecentre, onZoom }: Props) {
  const { t } = useTranslation();
  const step = (icon: "add" | "remove", label: string, steps: number, isSpent: boolean) => (
    <IconButton
      icon={icon}
      label={label}
      className={isSpent ? "opacity-40" : "opacity-100"}
      onPress={() => onZoom(steps)}
    />
  );
  return (
    <View className="absolute right-3 top-3 z-10 gap-2">
      <View className={FLOATING_PILL} style={FLOATING}>
        <IconButton icon="locate-outline" label={t("map.recentre")} onPress={onRecentre} />
      </View>
      {/* Phones' own maps zoom by gesture, also under a screen reader. */}
      {Platform.OS === "web" && (
        <View className={FLOATING_PILL} style={FLOATING}>
          {step("add", t("map.zoomIn"), 1, zoom >= ZOOM.max)}
          {step("remove", t("map.zoomOut"), -1, zoom <= ZOOM.min)}
        </View>
      )}
    </View>
  );
}
