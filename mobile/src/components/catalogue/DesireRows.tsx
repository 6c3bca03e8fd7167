import { DESIRE_KINDS } from "@lhf/domain/catalogue";
import { isZone } from "@lhf/domain/desires";
import type { TFunction } from "i18next";
import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { useDesires } from "@/hooks/useDesires";
import { desireLabel } from "@/i18n/format";

type ChipProps = {
  /** Handed down, as a hook in each of twenty chips slows a tap. */
  t: TFunction;
  id: string;
  label: string;
  chosen: boolean;
  count: number | undefined;
  /** A further zone adds rooms, where every other desire narrows them. */
  adds: boolean;
  onToggle: (id: string) => void;
};

const DesireChip = memo(function DesireChip({
  t,
  id,
  label,
  chosen,
  count,
  adds,
  onToggle,
}: ChipProps) {
  const hasCount = count !== undefined;
  return (
    <Chip
      label={label}
      chosen={chosen}
      icon={chosen ? "checkmark" : undefined}
      dimmed={count === 0}
      note={hasCount ? `${adds ? "+" : ""}${count}` : undefined}
      spokenLabel={
        hasCount ? `${label}, ${t(adds ? "home.moreRooms" : "catalogue.rooms", { count })}` : label
      }
      onPress={() => onToggle(id)}
    />
  );
});

type Props = {
  chosen: readonly string[];
  counts: Map<string, number> | undefined;
  onToggle: (id: string) => void;
};

/** Mood, zone and attraction chips, each with the rooms that it would leave. */
export function DesireRows({ chosen, counts: latestCounts, onToggle }: Props) {
  const { t } = useTranslation();
  const desires = useDesires();
  // The tapped chip answers first; the other chips' counts follow.
  const counts = useDeferredValue(latestCounts);
  const hasZone = useDeferredValue(chosen.some(isZone));
  return DESIRE_KINDS.map((kind) => (
    <View key={kind} role="group" aria-label={t(`home.kinds.${kind}`)} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText strong>{t(`home.kinds.${kind}`)}</AppText>
        {kind === "zone" && (
          <AppText size="hint" tone="muted">
            {t("home.anyZone")}
          </AppText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {desires
          .filter((desire) => desire.kind === kind)
          .sort((a, b) => a.order - b.order)
          .map((desire) => (
            <DesireChip
              key={desire.id}
              t={t}
              id={desire.id}
              label={desireLabel(t, desire)}
              chosen={chosen.includes(desire.id)}
              count={
                counts && !chosen.includes(desire.id) ? (counts.get(desire.id) ?? 0) : undefined
              }
              adds={kind === "zone" && hasZone}
              onToggle={onToggle}
            />
          ))}
      </View>
    </View>
  ));
}
