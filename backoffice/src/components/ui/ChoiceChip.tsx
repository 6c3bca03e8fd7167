import { Check } from "lucide-react";
import type { ComponentProps } from "react";

type ChoiceChipProps = ComponentProps<"input"> & { type: "checkbox" | "radio"; label: string };

export function ChoiceChip({ label, ...input }: ChoiceChipProps) {
  return (
    <label className="relative inline-flex">
      <input
        {...input}
        className="peer absolute inset-0 size-full cursor-pointer appearance-none rounded-full"
      />
      <span className="inline-flex min-h-11 items-center gap-1.5 rounded-full border bg-surface px-4 transition peer-checked:border-primary peer-checked:bg-primary peer-checked:text-on-primary peer-hover:border-primary peer-checked:[&>svg]:block">
        {input.type === "checkbox" && <Check size={14} className="hidden" />}
        {label}
      </span>
    </label>
  );
}
