import { formatPesos } from "@lhf/domain/price";
import { effectiveOrder, type SearchQuery } from "@lhf/domain/search";
import type { SearchIndex } from "@lhf/domain/searchIndex";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DaySheet } from "@/components/catalogue/DaySheet";
import { formatDay } from "@/i18n/format";
import type { RouteSearch } from "@/lib/resultsRoute";
import { useToday } from "@/store/clockStore";
import { FilterButton } from "./FilterButton";
import { LimitSheet } from "./LimitSheet";
import { OrderSheet } from "./OrderSheet";
import { ToolbarRow } from "./ToolbarRow";
import { TopPriceSheet } from "./TopPriceSheet";

type Props = {
  date: RouteSearch["date"];
  query: SearchQuery;
  index: SearchIndex | undefined;
  roomCount: number | undefined;
  onChange: (changes: Partial<RouteSearch>) => void;
};

export function FilterBar({ date, query, index, roomCount, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [sheet, setSheet] = useState<"day" | "order" | "limit" | "price">();
  const close = () => setSheet(undefined);
  const pick = (changes: Partial<RouteSearch>) => {
    close();
    onChange(changes);
  };
  const { origin, limitKm, openNow, maxPriceCents } = query;
  const order = effectiveOrder(query);
  const shownOrder = order === "nearestOpen" ? "distance" : order;
  return (
    <>
      <ToolbarRow>
        <FilterButton
          icon="calendar-outline"
          subject={t("catalogue.day")}
          label={formatDay(t, date ?? today, today)}
          isOn={date !== undefined && date !== today}
          onPress={() => setSheet("day")}
        />
        <FilterButton
          icon="swap-vertical"
          subject={t("results.order")}
          label={t(`results.orders.${shownOrder}`)}
          onPress={() => setSheet("order")}
        />
        {origin && (
          <FilterButton
            icon="locate-outline"
            subject={t("results.limit")}
            label={limitKm ? t("results.within", { km: limitKm }) : t("results.anyDistance")}
            onPress={() => setSheet("limit")}
          />
        )}
        <FilterButton
          icon="time-outline"
          role="checkbox"
          label={t("results.openNow")}
          isOn={openNow}
          onPress={() => onChange({ openNow: !openNow })}
        />
        {maxPriceCents === null ? (
          <FilterButton
            icon="pricetag-outline"
            label={t("results.topPrice")}
            onPress={() => setSheet("price")}
          />
        ) : (
          <FilterButton
            icon="pricetag-outline"
            subject={t("results.topPrice")}
            label={t("results.upTo", { amount: formatPesos(maxPriceCents) })}
            isOn
            onPress={() => setSheet("price")}
          />
        )}
      </ToolbarRow>
      {sheet === "day" && (
        <DaySheet date={date} onPick={(day) => onChange({ date: day })} onClose={close} />
      )}
      {sheet === "order" && (
        <OrderSheet
          chosen={shownOrder}
          hasPosition={origin !== null}
          onPick={(picked) => pick({ order: picked })}
          onClose={close}
        />
      )}
      {sheet === "limit" && <LimitSheet limitKm={limitKm} roomCount={roomCount} onClose={close} />}
      {sheet === "price" && (
        <TopPriceSheet
          query={query}
          index={index}
          onPick={(cents) => pick({ maxPriceCents: cents })}
          onClose={close}
        />
      )}
    </>
  );
}
