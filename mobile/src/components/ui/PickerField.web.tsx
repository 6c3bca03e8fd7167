import { Field, inputClasses } from "./Field";
import type { PickerFieldProps } from "./PickerField.types";

export function PickerField({ mode, value, onChange, min, ...field }: PickerFieldProps) {
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        className={`w-full ${inputClasses(field.error)}`}
        value={value}
        min={min}
        max={mode === "date" ? "2999-12-31" : undefined}
        onChange={(event) => onChange(event.target.value)}
      />
    </Field>
  );
}
