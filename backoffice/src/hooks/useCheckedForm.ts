import { foundProblems, type Problems } from "@lhf/domain/editorRules";
import { useEffect } from "react";
import { set, useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import { ApiError } from "@/api/client";

/** A form checked by the domain's rules, whose errors are problem codes. */
export function useCheckedForm<Values extends FieldValues>(
  initial: Values,
  problemsOf: (values: Values) => Problems,
) {
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: (values) => {
      const problems = foundProblems(problemsOf(values));
      if (problems.length === 0) return { values, errors: {} };
      const errors = {};
      for (const [field, type] of problems) set(errors, field, { type });
      return { values: {}, errors };
    },
  });
  // One field's problem may be mended in another, as a latitude's is by the longitude.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === "change" && form.formState.submitCount > 0) void form.trigger();
        },
      }),
    [form],
  );
  const showRefusal = (error: Error) => {
    if (!(error instanceof ApiError)) return;
    for (const [field, type] of Object.entries(error.fields)) {
      form.setError(field as Path<Values>, { type }, { shouldFocus: true });
    }
  };
  return { form, showRefusal };
}
