import { useTranslation } from "react-i18next";
import { DistanceSlider } from "@/components/catalogue/DistanceSlider";
import { Button } from "@/components/ui/Button";
import { ChipChoice } from "@/components/ui/ChipChoice";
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
      <ChipChoice
        centred
        label={t("results.limit")}
        values={QUICK_LIMITS_KM}
        chosen={limitKm}
        lookOf={(km) => ({ label: km ? `${km} km` : t("results.anyDistance") })}
        onPick={setLimit}
      />
    </Sheet>
  );
}
