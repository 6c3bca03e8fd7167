import type { Stored } from "@lhf/domain/editorApi";
import type { Problems } from "@lhf/domain/editorRules";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { hasCode } from "@/api/client";
import type { RecordCalls } from "@/api/records";
import { useUnsavedChanges } from "@/components/shell/LeaveGuardProvider";
import { rebase } from "@/lib/rebase";
import { useCheckedForm } from "./useCheckedForm";

/** How one kind of record is fetched, saved, checked, and turned into what its fields hold. */
export type RecordKind<Input, Values> = {
  calls: RecordCalls<Input>;
  toValues: (input: Input) => Values;
  toInput: (values: Values) => Input;
  problemsOf: (input: Input) => Problems;
};

export type SaveState = {
  isUnsaved: boolean;
  isSaving: boolean;
  hasProblems: boolean;
  error: Error | null;
  /** The fields that someone else changed, after a save was refused as stale. */
  theirChanges: string[] | null;
  discard: () => void;
};

export function useRecordForm<Input, Values extends FieldValues>(
  { calls, toValues, toInput, problemsOf }: RecordKind<Input, Values>,
  {
    record,
    blank,
    onSaved,
  }: {
    record?: Stored<NoInfer<Input>>;
    blank: NoInfer<Input>;
    onSaved?: (saved: Stored<Input>) => void;
  },
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [base, setBase] = useState(record);
  const [theirChanges, setTheirChanges] = useState<string[] | null>(null);
  const { form, showRefusal } = useCheckedForm(toValues(record ?? blank), (values) =>
    problemsOf(toInput(values)),
  );
  const { isDirty, errors } = form.formState;
  useUnsavedChanges(isDirty);

  /** Moves the form onto `latest`, keeping whatever was typed since it held `since`. */
  function continueFrom(latest: Stored<Input>, since: Values) {
    const outcome = rebase(since, form.getValues(), toValues(latest));
    setBase(latest);
    form.reset(toValues(latest));
    form.reset(outcome.merged, { keepDefaultValues: true });
    return outcome.theirChanges;
  }

  const saving = useMutation({
    mutationFn: async ({ values, extra }: { values: Values; extra?: Partial<Input> }) => {
      setTheirChanges(null);
      try {
        return await calls.save({ ...toInput(values), ...extra }, base);
      } catch (error) {
        if (base && hasCode(error, "stale")) {
          setTheirChanges(continueFrom(await calls.load(base.id), toValues(base)));
        }
        throw error;
      }
    },
    onSuccess: (saved, { values }) => {
      continueFrom(saved, values);
      void queryClient.invalidateQueries();
      toast.success(t("form.saved"));
      onSaved?.(saved);
    },
    onError: showRefusal,
  });

  const state: SaveState = {
    isUnsaved: isDirty,
    isSaving: saving.isPending,
    hasProblems: Object.keys(errors).length > 0,
    error: saving.error,
    theirChanges,
    discard: () => {
      form.reset();
      saving.reset();
      setTheirChanges(null);
    },
  };
  const submit = (extra?: Partial<Input>) =>
    form.handleSubmit((values) => {
      if (!saving.isPending) saving.mutate({ values: structuredClone(values), extra });
    });
  return { form, state, submit, dismissError: saving.reset };
}
