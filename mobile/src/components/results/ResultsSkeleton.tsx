import type { Layout } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton } from "@/components/ui/Skeleton";
import { CARD_GAP, useColumns } from "./useColumns";

const ROWS = 6;

export function ResultsSkeleton({ layout }: { layout: Layout }) {
  const { t } = useTranslation();
  const { columns, sidePadding } = useColumns(layout === "grid" ? "grid" : "list");
  const isGrid = layout === "grid";
  return (
    <View
      role="progressbar"
      aria-label={t("common.loading")}
      className={`flex-1 flex-row flex-wrap overflow-hidden py-1.5 ${layout === "map" ? "content-end bg-tint" : "content-start"}`}
      style={{ paddingHorizontal: sidePadding }}
    >
      {Array.from({ length: layout === "map" ? 1 : ROWS * columns }, (_, at) => (
        <View key={at} style={{ width: `${100 / columns}%`, padding: CARD_GAP / 2 }}>
          <View
            className={`gap-3 rounded-xl border border-line bg-surface p-2.5 ${isGrid ? "" : "flex-row"}`}
          >
            <Skeleton className={isGrid ? "h-28" : "h-[120px] w-[31%]"} />
            <View className="grow gap-2.5">
              <Skeleton className="h-4 w-2/3" />
              <Skeleton className="h-3 w-5/6" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
