import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { CHOSEN_ORDERS, type ChosenOrder } from "@/lib/resultsRoute";

const ICONS = {
  distance: "navigate-outline",
  price: "pricetag-outline",
  rating: "star-outline",
} as const;

type Props = {
  chosen: ChosenOrder;
  hasPosition: boolean;
  onPick: (order: ChosenOrder) => void;
  onClose: () => void;
};

export function OrderSheet({ chosen, hasPosition, onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("results.order")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("results.order")} className="gap-2">
        {CHOSEN_ORDERS.filter((order) => hasPosition || order !== "distance").map((order) => (
          <OptionRow
            key={order}
            icon={ICONS[order]}
            label={t(`results.orders.${order}`)}
            chosen={order === chosen}
            onPress={() => onPick(order)}
          />
        ))}
      </View>
    </Sheet>
  );
}
