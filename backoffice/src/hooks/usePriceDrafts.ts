import type { CityDate } from "@lhf/domain/catalogue";
import type { DatedPrice } from "@lhf/domain/editorApi";
import { plainPesos } from "@lhf/domain/typedAmount";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { hasCode } from "@/api/client";
import { loadPrices, savePrices } from "@/api/prices";
import { useUnsavedChanges } from "@/components/shell/LeaveGuardProvider";
import { readPrice } from "@/lib/typedNumber";
import type { SaveState } from "./useRecordForm";

export type PriceCell = { date: CityDate; stayHours: number };

/** `was` is the stored amount that `text` replaces; `isContested` once someone else changed it. */
type Draft = PriceCell & { text: string; was: number | null; isContested?: boolean };

const isCell = (a: PriceCell, b: PriceCell) => a.date === b.date && a.stayHours === b.stayHours;

export const amountAt = (prices: DatedPrice[], cell: PriceCell) =>
  prices.find((price) => isCell(price, cell))?.amountCents ?? null;

export const priceText = (cents: number | null) => (cents === null ? "" : plainPesos(cents));

/** Prices typed by day and not yet saved. They outlive turning to other weeks. */
export function usePriceDrafts(roomId: string) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const [isChecked, setChecked] = useState(false);
  useUnsavedChanges(drafts.length > 0);
  const draftAt = (cell: PriceCell) => drafts.find((draft) => isCell(draft, cell));
  const unread = drafts.find(({ text }) => readPrice(text).problem);

  async function continueFromLatest(sent: Draft[]) {
    const dates = sent.map(({ date }) => date).sort();
    const latest = await loadPrices(roomId, { from: dates[0]!, until: dates.at(-1)! });
    setDrafts((current) =>
      current.map((draft) => {
        const was = sent.some((cell) => isCell(cell, draft)) ? amountAt(latest, draft) : draft.was;
        return was === draft.was ? draft : { ...draft, was, isContested: true };
      }),
    );
  }

  const saving = useMutation({
    mutationFn: async (sent: Draft[]) => {
      const edits = sent.map(({ date, stayHours, was, text }) => ({
        date,
        stayHours,
        was,
        amountCents: readPrice(text).cents ?? null,
      }));
      try {
        await savePrices(roomId, edits);
      } catch (error) {
        if (hasCode(error, "stale")) await continueFromLatest(sent);
        throw error;
      } finally {
        await queryClient.invalidateQueries({ queryKey: ["prices"] });
      }
    },
    onSuccess: (_, sent) => {
      setDrafts((current) => current.filter((draft) => !sent.includes(draft)));
      setChecked(false);
      toast.success(t("form.saved"));
    },
  });

  const state: SaveState = {
    isUnsaved: drafts.length > 0,
    isSaving: saving.isPending,
    hasProblems: isChecked && unread !== undefined,
    error: saving.error,
    theirChanges: hasCode(saving.error, "stale") ? [] : null,
    discard: () => {
      setDrafts([]);
      saving.reset();
    },
  };

  return {
    state,
    draftAt,
    problemAt: (cell: PriceCell) =>
      isChecked ? readPrice(draftAt(cell)?.text ?? "").problem : undefined,
    type: (cell: PriceCell, text: string, stored: number | null) => {
      const draft = { ...cell, was: stored, ...draftAt(cell), text };
      const others = drafts.filter((other) => !isCell(other, cell));
      setDrafts(text === priceText(stored) ? others : [...others, draft]);
    },
    /** Returns the first cell that can't be read, in which case nothing is sent. */
    save: (): PriceCell | undefined => {
      setChecked(true);
      if (!unread && drafts.length > 0 && !saving.isPending) saving.mutate(drafts);
      return unread;
    },
  };
}
