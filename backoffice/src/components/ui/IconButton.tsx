import type { LucideIcon } from "lucide-react";
import type { ComponentProps } from "react";

type IconButtonProps = Omit<ComponentProps<"button">, "className" | "children"> & {
  icon: LucideIcon;
  label: string;
};

export function IconButton({ icon: Icon, label, disabled, onClick, ...rest }: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      // Stays focusable, so reaching the end of a pager or list does not lose the keyboard's place.
      aria-disabled={disabled}
      onClick={disabled ? undefined : onClick}
      className="inline-flex size-11 shrink-0 items-center justify-center rounded-lg text-muted transition hover:bg-tint hover:text-ink active:brightness-95 aria-disabled:pointer-events-none aria-disabled:opacity-30"
      {...rest}
    >
      <Icon size={18} />
    </button>
  );
}
