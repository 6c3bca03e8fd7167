import { MAX_DESIRES, toggleDesire } from "@lhf/domain/desires";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DesireRows } from "@/components/catalogue/DesireRows";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";
import { useDesires } from "@/hooks/useDesires";
import { desireLabel } from "@/i18n/format";
import { ToolbarRow } from "./ToolbarRow";

type Props = {
  chosen: readonly string[];
  counts: Map<string, number> | undefined;
  onChange: (desires: readonly string[]) => void;
};

export function DesireBar({ chosen, counts, onChange }: Props) {
  const { t } = useTranslation();
  const desires = useDesires();
  const [isAdding, setIsAdding] = useState(false);
  const close = () => setIsAdding(false);
  const toggle = (id: string) => {
    close();
    onChange(toggleDesire(chosen, id) ?? chosen);
  };
  return (
    <>
      <ToolbarRow>
        {chosen
          .flatMap((id) => desires.filter((desire) => desire.id === id))
          .map((desire) => (
            <Chip
              key={desire.id}
              chosen
              label={desireLabel(t, desire)}
              trailingIcon="close"
              onPress={() => toggle(desire.id)}
            />
          ))}
        {chosen.length < MAX_DESIRES && (
          <Chip
            role="button"
            icon="add"
            label={t("results.desire")}
            spokenLabel={t("results.addDesire")}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ToolbarRow>
      {isAdding && (
        <Sheet
          title={t("results.addDesire")}
          onClose={close}
          footer={
            <Button kind="secondary" className="flex-1" label={t("common.close")} onPress={close} />
          }
        >
          <DesireRows chosen={chosen} counts={counts} onToggle={toggle} />
        </Sheet>
      )}
    </>
  );
}
