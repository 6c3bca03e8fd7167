import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DistanceSlider } from "@/components/catalogue/DistanceSlider";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";
import { setLimit } from "@/hooks/useReach";

const QUICK_LIMITS_KM = [2, 5, 10, 20, null];

type Props = { limitKm: number | null; roomCount: number | undefined; onClose: () => void };

/** The results behind it follow the slider as it moves. */
export function LimitSheet({ limitKm, roomCount, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("results.limit")}
      subtitle={roomCount === undefined ? undefined : t("catalogue.rooms", { count: roomCount })}
      onClose={onClose}
      footer={<Button className="flex-1" label={t("common.done")} onPress={onClose} />}
    >
      <DistanceSlider />
      <View
        role="radiogroup"
        aria-label={t("results.limit")}
        className="flex-row flex-wrap justify-center gap-x-2"
      >
        {QUICK_LIMITS_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={km ? `${km} km` : t("results.anyDistance")}
            chosen={km === limitKm}
            onPress={() => setLimit(km)}
          />
        ))}
      </View>
    </Sheet>
  );
}
