export type SliderProps = {
  label: string;
  value: number;
  /** The value as it is read aloud: `10 km`. */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
};
