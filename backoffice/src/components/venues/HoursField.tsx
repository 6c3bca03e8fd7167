import { CopyCheck } from "lucide-react";
import { useId } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldProblem, useFieldProblem } from "@/components/forms/FieldProblem";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useLocale, WEEKDAYS } from "@/hooks/useLocale";
import { DAY_MODES, type VenueValues } from "@/lib/recordKinds";

const MONDAY = 1;

function DayRow({ day }: { day: number }) {
  const { t } = useTranslation();
  const id = useId();
  const name = `openHours.${day}` as const;
  const { register, trigger, formState } = useFormContext<VenueValues>();
  const mode = useWatch<VenueValues>({ name: `${name}.mode` });
  const problem = useFieldProblem(name);
  const weekday = useLocale().weekdayName(day);
  return (
    <div
      onChange={() => formState.isSubmitted && trigger(name)}
      className="grid max-w-2xl grid-cols-2 items-center gap-x-3 gap-y-2 py-2 sm:grid-cols-[7rem_1fr_1fr_1fr]"
    >
      <label htmlFor={id} className="font-semibold max-[400px]:col-span-2">
        {weekday}
      </label>
      <select id={id} className="control max-[400px]:col-span-2" {...register(`${name}.mode`)}>
        {DAY_MODES.map((option) => (
          <option key={option} value={option}>
            {t(`hours.${option}`)}
          </option>
        ))}
      </select>
      {mode === "window" &&
        (["open", "close"] as const).map((end) => (
          <input
            key={end}
            type="time"
            aria-label={t(`hours.${end}`, { weekday })}
            aria-invalid={!!problem}
            className="control max-[400px]:px-1.5 max-[400px]:text-sm"
            {...register(`${name}.${end}`)}
          />
        ))}
      <div className="col-span-full empty:hidden sm:col-start-2">
        <FieldProblem code={problem} />
      </div>
    </div>
  );
}

export function HoursField() {
  const { t } = useTranslation();
  const { getValues, setValue, formState } = useFormContext<VenueValues>();
  const copyMonday = () =>
    setValue(
      "openHours",
      WEEKDAYS.map(() => ({ ...getValues(`openHours.${MONDAY}`) })),
      { shouldDirty: true, shouldValidate: formState.isSubmitted },
    );
  return (
    <Card
      title={t("fields.openHours")}
      hint={t("hours.hint")}
      action={
        <Button icon={CopyCheck} onClick={copyMonday}>
          {t("hours.copyMonday")}
        </Button>
      }
    >
      <div>
        {WEEKDAYS.map((day) => (
          <DayRow key={day} day={day} />
        ))}
      </div>
    </Card>
  );
}
