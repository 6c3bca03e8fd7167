import type { Loosening, WayOut } from "@lhf/domain/waysOut";
import { useTranslation } from "react-i18next";
import { OptionRow } from "@/components/ui/OptionRow";
import { useDesires } from "@/hooks/useDesires";
import { desireLabel } from "@/i18n/format";

const ICONS = {
  widen: "locate-outline",
  anyDistance: "earth-outline",
  dropDesire: "remove-circle-outline",
  anyHours: "time-outline",
  anyPrice: "pricetag-outline",
  everything: "apps-outline",
} as const;

type Props = { way: WayOut; onTake: (change: Loosening) => void };

export function WayOutRow({ way, onTake }: Props) {
  const { t } = useTranslation();
  const desire = useDesires().find(({ id }) => way.kind === "dropDesire" && id === way.desire);
  return (
    <OptionRow
      icon={ICONS[way.kind]}
      label={t(`results.ways.${way.kind}`, {
        km: way.change.limitKm,
        desire: desire && desireLabel(t, desire),
      })}
      note={t("catalogue.rooms", { count: way.count })}
      onPress={() => onTake(way.change)}
    />
  );
}
