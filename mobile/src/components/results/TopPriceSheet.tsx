import { formatPesos } from "@lhf/domain/price";
import { search, type SearchQuery } from "@lhf/domain/search";
import type { SearchIndex } from "@lhf/domain/searchIndex";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "@/components/ui/ChipChoice";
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
  const lookOf = (cents: number | null) => {
    const label = cents === null ? t("results.anyPrice") : formatPesos(cents);
    if (!index) return { label };
    const count = search(index, { ...query, maxPriceCents: cents }).listings.length;
    const spokenLabel = `${label}, ${t("catalogue.rooms", { count })}`;
    return { label, spokenLabel, note: String(count), dimmed: count === 0 };
  };
  return (
    <Sheet title={t("results.topPrice")} subtitle={t("results.topPriceHint")} onClose={onClose}>
      <ChipChoice
        centred
        label={t("results.topPrice")}
        values={TOP_PRICES_CENTS}
        chosen={query.maxPriceCents}
        lookOf={lookOf}
        onPick={onPick}
      />
    </Sheet>
  );
}
