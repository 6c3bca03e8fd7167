import type { ReactNode } from "react";

export const TONE_CLASSES = {
  neutral: "bg-tint text-ink",
  good: "bg-open-fill text-open",
  warning: "bg-warning-fill text-warning",
  danger: "bg-danger-fill text-danger",
};

type BadgeProps = { tone: keyof typeof TONE_CLASSES; children: ReactNode };

export function Badge({ tone, children }: BadgeProps) {
  return (
    <span
      className={`inline-block rounded-xl px-2.5 py-1 text-xs font-semibold sm:whitespace-nowrap ${TONE_CLASSES[tone]}`}
    >
      {children}
    </span>
  );
}
