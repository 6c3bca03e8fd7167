import type { CityDate } from "@lhf/domain/catalogue";
import { addDays } from "@lhf/domain/cityTime";
import type { DatedPrice, EditorRoom } from "@lhf/domain/editorApi";
import { formatPesos } from "@lhf/domain/price";
import { useQuery } from "@tanstack/react-query";
import { ChevronLeft, ChevronRight } from "lucide-react";
import { useState, type SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import { pricesQuery } from "@/api/prices";
import { FieldProblem } from "@/components/forms/FieldProblem";
import { SaveBar } from "@/components/forms/SaveBar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { DataTable } from "@/components/ui/DataTable";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { useLocale } from "@/hooks/useLocale";
import { useOverview } from "@/hooks/useOverview";
import { amountAt, priceText, usePriceDrafts, type PriceCell } from "@/hooks/usePriceDrafts";

const DAYS_SHOWN = 14;

type DayPricesFormProps = { room: EditorRoom };

export function DayPricesForm({ room }: DayPricesFormProps) {
  const { t } = useTranslation();
  const { formatDay, formatPeriod } = useLocale();
  const { today } = useOverview();
  const [from, setFrom] = useState(today);
  const until = addDays(from, DAYS_SHOWN - 1);
  const prices = useQuery(pricesQuery(room.id, { from, until }));
  const drafts = usePriceDrafts(room.id);

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    const unread = drafts.save();
    if (unread && (unread.date < from || unread.date > until)) setFrom(unread.date);
  }

  function priceInput(cell: PriceCell, stored: DatedPrice[]) {
    const amount = amountAt(stored, cell);
    const draft = drafts.draftAt(cell);
    const problem = drafts.problemAt(cell);
    return (
      <div className="-my-1 min-w-[4.5rem] max-w-44">
        <input
          aria-label={t("prices.cell", { day: formatDay(cell.date), hours: cell.stayHours })}
          aria-invalid={!!problem}
          inputMode="decimal"
          autoComplete="off"
          placeholder="—"
          readOnly={drafts.state.isSaving}
          value={draft?.text ?? priceText(amount)}
          onChange={(event) => drafts.type(cell, event.target.value, amount)}
          className={`control text-right max-sm:px-1.5 tabular-nums ${draft ? "!bg-tint font-semibold" : ""}`}
        />
        <FieldProblem code={problem} />
        {draft?.isContested && (
          <p className="mt-1 text-xs font-semibold text-warning">
            {t("prices.theirs", { amount: draft.was === null ? "—" : formatPesos(draft.was) })}
          </p>
        )}
      </div>
    );
  }

  const dayCell = (date: CityDate) => (
    <span className="flex flex-wrap items-center gap-x-2">
      {formatDay(date)}
      {date === today && <Badge tone="neutral">{t("prices.today")}</Badge>}
    </span>
  );

  return (
    <form noValidate onSubmit={submit} className="space-y-5">
      <Card
        title={t("prices.byDay")}
        hint={t("prices.byDayHint")}
        action={
          <div className="flex items-center gap-1">
            <IconButton
              icon={ChevronLeft}
              label={t("prices.earlier")}
              onClick={() => setFrom(addDays(from, -DAYS_SHOWN))}
            />
            <p role="status" className="text-center">
              {formatPeriod(from, until)}
            </p>
            <IconButton
              icon={ChevronRight}
              label={t("prices.later")}
              onClick={() => setFrom(addDays(from, DAYS_SHOWN))}
            />
          </div>
        }
      >
        <QueryView query={prices}>
          {(stored) => (
            <DataTable
              label={t("prices.byDay")}
              rows={Array.from({ length: DAYS_SHOWN }, (_, ahead) => addDays(from, ahead))}
              keyOf={(date) => date}
              columns={[
                { head: t("prices.day"), width: "md:w-52", cell: dayCell },
                ...room.stayOptions.map(({ hours }) => ({
                  head: t("prices.ofStay", { hours }),
                  cell: (date: CityDate) => priceInput({ date, stayHours: hours }, stored),
                })),
              ]}
            />
          )}
        </QueryView>
      </Card>
      {drafts.state.isUnsaved && <SaveBar state={drafts.state} />}
    </form>
  );
}
