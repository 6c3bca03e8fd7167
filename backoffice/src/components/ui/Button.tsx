import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ComponentProps } from "react";

const TONES = {
  solid: "bg-primary text-on-primary hover:brightness-110",
  outline: "border bg-surface text-ink hover:bg-tint",
  danger: "border border-danger bg-surface text-danger hover:bg-danger-fill",
};

export const buttonClasses = (tone: keyof typeof TONES) =>
  `inline-flex min-h-11 items-center justify-center gap-2 rounded-lg px-4 py-2 font-semibold transition active:brightness-95 disabled:pointer-events-none disabled:opacity-50 ${TONES[tone]}`;

type ButtonProps = Omit<ComponentProps<"button">, "className"> & {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  busy?: boolean;
};

export function Button({ tone = "outline", icon: Icon, busy, children, ...rest }: ButtonProps) {
  return (
    <button
      type="button"
      {...rest}
      className={buttonClasses(tone)}
      // Not `disabled`, which would drop the keyboard's focus.
      aria-disabled={busy}
      onClick={busy ? (event) => event.preventDefault() : rest.onClick}
    >
      {busy ? <LoaderCircle size={16} className="animate-spin" /> : Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
