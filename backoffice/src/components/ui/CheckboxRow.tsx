import type { ComponentProps } from "react";

type CheckboxRowProps = ComponentProps<"input"> & { label: string; hint: string };

export function CheckboxRow({ label, hint, ...input }: CheckboxRowProps) {
  return (
    <label className="flex min-h-11 cursor-pointer items-start gap-3">
      <input {...input} type="checkbox" className="mt-0.5 size-5 shrink-0" />
      <span>
        <span className="block font-semibold">{label}</span>
        <span className="text-muted">{hint}</span>
      </span>
    </label>
  );
}
