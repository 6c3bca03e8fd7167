/** Written out, because Tailwind only finds whole class names. */
export const TONE_CLASSES = {
  ink: "text-ink",
  muted: "text-muted",
  primary: "text-primary",
  "on-primary": "text-on-primary",
  "on-hero": "text-on-hero",
  surface: "text-surface",
  star: "text-star",
  open: "text-open",
  warning: "text-warning",
  danger: "text-danger",
} as const;

export type Tone = keyof typeof TONE_CLASSES;

/** A background for each tone of a badge or strip. */
export const FILL_CLASSES = {
  ink: "bg-tint",
  open: "bg-open-fill",
  warning: "bg-warning-fill",
  danger: "bg-danger-fill",
} as const;

export type FillTone = keyof typeof FILL_CLASSES;
