import { DISTANCE_LIMIT_KM } from "@lhf/domain/distance";
import { isOutsideCity } from "@lhf/domain/search";
import { waysOut, type Loosening } from "@lhf/domain/waysOut";
import { useTranslation } from "react-i18next";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import type { Found } from "@/hooks/useResults";
import { WayOutRow } from "./WayOutRow";

type Props = { found: Found; onTake: (change: Loosening) => void };

export function NoMatches({ found: { index, query }, onTake }: Props) {
  const { t } = useTranslation();
  const ways = waysOut(index, query);
  const rows = ways.map((way, at) => <WayOutRow key={at} way={way} onTake={onTake} />);
  if (query.origin && query.limitKm && isOutsideCity(index, query.origin)) {
    return (
      <EmptyNotice
        icon="earth-outline"
        title={t("position.outside")}
        message={t("position.outsideHint", { km: DISTANCE_LIMIT_KM.max })}
      >
        {rows}
      </EmptyNotice>
    );
  }
  const isTooFar = ways.some(({ kind }) => kind === "widen" || kind === "anyDistance");
  const advice = !ways[0]
    ? "emptyCatalogue"
    : ways[0].kind === "everything"
      ? "severalChanges"
      : "oneChange";
  return (
    <EmptyNotice
      icon="bed-outline"
      title={isTooFar ? t("results.nothingWithin", { km: query.limitKm }) : t("results.nothing")}
      message={t(`results.${advice}`)}
    >
      {rows}
    </EmptyNotice>
  );
}
