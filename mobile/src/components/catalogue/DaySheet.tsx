import type { CityDate } from "@lhf/domain/catalogue";
import { addDays, isCityDate } from "@lhf/domain/cityTime";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChipChoice } from "@/components/ui/ChipChoice";
import { PickerField } from "@/components/ui/PickerField";
import { Sheet } from "@/components/ui/Sheet";
import { formatDay } from "@/i18n/format";
import { useToday } from "@/store/clockStore";

const QUICK_DAYS = 11;

type Props = {
  date: CityDate | undefined;
  /** `undefined` is today, and goes on being today after midnight. */
  onPick: (date: CityDate | undefined) => void;
  onClose: () => void;
};

export function DaySheet({ date, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState(date ?? today);
  const [isRefused, setIsRefused] = useState(false);
  const pick = (day: CityDate) => {
    if (!isCityDate(day) || day < today) return setIsRefused(true);
    onClose();
    onPick(day === today ? undefined : day);
  };
  return (
    <Sheet
      title={t("catalogue.day")}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="secondary"
            className="flex-1"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button className="flex-1" label={t("common.done")} onPress={() => pick(typed)} />
        </>
      }
    >
      <ChipChoice
        label={t("catalogue.day")}
        values={Array.from({ length: QUICK_DAYS }, (_, ahead) => addDays(today, ahead))}
        chosen={typed}
        lookOf={(day) => ({ label: formatDay(t, day, today) })}
        onPick={pick}
      />
      <PickerField
        mode="date"
        label={t("catalogue.otherDay")}
        error={isRefused ? t("catalogue.badDay") : undefined}
        value={typed}
        min={today}
        onChange={(day) => {
          setTyped(day);
          setIsRefused(false);
        }}
      />
    </Sheet>
  );
}
