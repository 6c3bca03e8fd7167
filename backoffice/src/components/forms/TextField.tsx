import { useId, type ComponentProps } from "react";
import { useFormContext } from "react-hook-form";
import { FieldProblem, useFieldProblem } from "./FieldProblem";

type TextFieldProps = ComponentProps<"input"> & { name: string; label: string; hint?: string };

export function TextField({ name, label, hint, className, ...input }: TextFieldProps) {
  const id = useId();
  const { register } = useFormContext();
  const problem = useFieldProblem(name);
  return (
    <div className={`min-w-0 ${className ?? ""}`}>
      <label htmlFor={id} className="mb-1 block font-semibold">
        {label}
      </label>
      <input
        id={id}
        autoComplete="off"
        aria-invalid={!!problem}
        aria-describedby={problem || hint ? `${id}-note` : undefined}
        className="control"
        {...input}
        {...register(name)}
      />
      <FieldProblem id={`${id}-note`} code={problem} />
      {hint && !problem && (
        <p id={`${id}-note`} className="mt-1 text-xs text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}
