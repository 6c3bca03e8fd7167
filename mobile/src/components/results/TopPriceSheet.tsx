import { formatPesos } from "@lhf/domain/price";
import { search, type SearchQuery } from "@lhf/domain/search";
import type { SearchIndex } from "@lhf/domain/searchIndex";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";

const TOP_PRICES_CENTS = [
  null,
  ...[400, 500, 600, 800, 1000, 1500, 2000, 3000].map((pesos) => pesos * 100),
];

type Props = {
  query: SearchQuery;
  index: SearchIndex | undefined;
  onPick: (cents: number | null) => void;
  onClose: () => void;
};

export function TopPriceSheet({ query, index, onPick, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("results.topPrice")} subtitle={t("results.topPriceHint")} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t("results.topPrice")}
        className="flex-row flex-wrap justify-center gap-x-2"
      >
        {TOP_PRICES_CENTS.map((cents) => {
          const label = cents === null ? t("results.anyPrice") : formatPesos(cents);
          const count = index && search(index, { ...query, maxPriceCents: cents }).listings.length;
          return (
            <Chip
              key={cents}
              role="radio"
              label={label}
              note={count?.toString()}
              spokenLabel={
                count === undefined ? label : `${label}, ${t("catalogue.rooms", { count })}`
              }
              dimmed={count === 0}
              chosen={cents === query.maxPriceCents}
              onPress={() => onPick(cents)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
