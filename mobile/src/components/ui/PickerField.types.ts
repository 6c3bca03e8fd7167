import type { FieldProps } from "./Field";

/** Values are the city's wall clock: `YYYY-MM-DD` for a date, `HH:MM` for a time. */
export type PickerFieldProps = FieldProps & {
  mode: "date" | "time";
  value: string;
  /** A browser also reports what is half typed, or `""`: check the value before using it. */
  onChange: (value: string) => void;
  /** The earliest date on offer. */
  min?: string;
};
