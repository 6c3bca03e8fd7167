import { addDays } from "@lhf/domain/cityTime";
import type { EditorRoom, PriceFill } from "@lhf/domain/editorApi";
import { fillProblems, problemsOfEach } from "@lhf/domain/editorRules";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { CalendarRange } from "lucide-react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { hasCode } from "@/api/client";
import { fillPrices, pricesVersionQuery } from "@/api/prices";
import { ChipsField } from "@/components/forms/ChipsField";
import { TextField } from "@/components/forms/TextField";
import { useUnsavedChanges } from "@/components/shell/LeaveGuardProvider";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { useCheckedForm } from "@/hooks/useCheckedForm";
import { useLocale, WEEKDAYS } from "@/hooks/useLocale";
import { useOverview } from "@/hooks/useOverview";
import { readPrice } from "@/lib/typedNumber";

const USUAL_DAYS = 60;
// Half of a small phone would cut the year off.
const DATE_WIDTH = "max-[400px]:col-span-2";

type FillValues = Omit<PriceFill, "prices"> & { amounts: Record<string, string> };

// Not the bare number, which the form library would take for a list position.
const amountKey = (hours: number) => `h${hours}`;

type PriceFillFormProps = { room: EditorRoom };

export function PriceFillForm({ room }: PriceFillFormProps) {
  const { t } = useTranslation();
  const { weekdayName } = useLocale();
  const { today } = useOverview();
  const queryClient = useQueryClient();

  const typedPrices = ({ amounts }: FillValues) =>
    room.stayOptions.map(({ hours }) => ({
      stayHours: hours,
      ...readPrice(amounts[amountKey(hours)] ?? ""),
    }));
  const toFill = (values: FillValues): PriceFill => ({
    from: values.from,
    until: values.until,
    weekdays: values.weekdays,
    prices: typedPrices(values).flatMap(({ stayHours, cents }) =>
      cents ? [{ stayHours, amountCents: cents }] : [],
    ),
  });
  const amounts = Object.fromEntries(room.stayOptions.map(({ hours }) => [amountKey(hours), ""]));
  const { form, showRefusal } = useCheckedForm<FillValues>(
    { from: today, until: addDays(today, USUAL_DAYS - 1), weekdays: WEEKDAYS, amounts },
    (values) => {
      const { prices: noAmount, ...range } = fillProblems(toFill(values));
      const typed = typedPrices(values);
      const isUnread = typed.some(({ problem }) => problem);
      return {
        ...range,
        ...problemsOfEach(typed, ({ stayHours, problem }, position) => ({
          [`amounts.${amountKey(stayHours)}`]:
            problem ?? (position === 0 && !isUnread ? noAmount : undefined),
        })),
      };
    },
  );
  useUnsavedChanges(form.formState.isDirty);

  const seen = pricesVersionQuery(room.id);
  useQuery(seen);
  const filling = useMutation({
    mutationFn: async (values: FillValues) =>
      fillPrices(room.id, { ...toFill(values), ...(await queryClient.fetchQuery(seen)) }),
    onSuccess: ({ days }, sent) => {
      form.reset(sent, { keepValues: true });
      toast.success(t("prices.filled", { count: days }));
      return queryClient.invalidateQueries();
    },
    onError: (error) =>
      hasCode(error, "stale") ? queryClient.invalidateQueries() : showRefusal(error),
  });

  return (
    <Card title={t("prices.fillTitle")} hint={t("prices.fillHint")}>
      <FormProvider {...form}>
        <form
          noValidate
          onSubmit={form.handleSubmit((values) => filling.mutate(values))}
          // Any one amount satisfies the form, so a problem may be mended in another field.
          onChange={() => form.formState.isSubmitted && form.trigger()}
          className="space-y-4"
        >
          <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
            <TextField name="from" type="date" label={t("prices.from")} className={DATE_WIDTH} />
            <TextField name="until" type="date" label={t("prices.until")} className={DATE_WIDTH} />
            {room.stayOptions.map(({ hours }) => (
              <TextField
                key={hours}
                name={`amounts.${amountKey(hours)}`}
                label={t("prices.ofStay", { hours })}
                inputMode="decimal"
              />
            ))}
          </div>
          <div className="flex flex-wrap items-end justify-between gap-4">
            <ChipsField
              name="weekdays"
              label={t("prices.weekdays")}
              options={WEEKDAYS.map((day) => ({ value: day, label: weekdayName(day, "short") }))}
            />
            <Button type="submit" tone="solid" icon={CalendarRange} busy={filling.isPending}>
              {t("prices.fill")}
            </Button>
          </div>
          {hasCode(filling.error, "stale") ? (
            <Notice tone="danger">
              <p className="font-semibold">{t("errors.stale")}</p>
              <p>{t("prices.fillStaleHelp")}</p>
            </Notice>
          ) : (
            <ErrorNotice error={filling.error} />
          )}
        </form>
      </FormProvider>
    </Card>
  );
}
