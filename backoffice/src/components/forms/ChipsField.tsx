import { useController } from "react-hook-form";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { FieldProblem } from "./FieldProblem";

type Value = string | number;

type ChipsFieldProps = { name: string; label: string; options: { value: Value; label: string }[] };

/** Picks one value, or any number of them when the field holds a list. */
export function ChipsField({ name, label, options }: ChipsFieldProps) {
  const { field, fieldState } = useController<Record<string, Value | Value[]>>({ name });
  const held = field.value;
  const isList = Array.isArray(held);
  const chosen = [held].flat();
  const toggled = (value: Value) =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <fieldset>
      <legend className="mb-2 font-semibold">{label}</legend>
      <div className="flex flex-wrap gap-2">
        {options.map((option, position) => (
          <ChoiceChip
            key={option.value}
            ref={position === 0 ? field.ref : undefined}
            type={isList ? "checkbox" : "radio"}
            name={name}
            label={option.label}
            checked={chosen.includes(option.value)}
            onChange={() => field.onChange(isList ? toggled(option.value) : option.value)}
          />
        ))}
      </div>
      <FieldProblem code={fieldState.error?.type} />
    </fieldset>
  );
}
