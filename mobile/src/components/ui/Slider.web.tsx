import type { SliderProps } from "./Slider.types";

export function Slider({ label, valueText, onChange, ...range }: SliderProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      className="h-11 w-full accent-primary"
      onChange={(event) => onChange(event.target.valueAsNumber)}
      {...range}
    />
  );
}
