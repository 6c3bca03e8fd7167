import NativeSlider from "@react-native-community/slider";
import { useColours } from "@/hooks/useColours";
import type { SliderProps } from "./Slider.types";

export function Slider({ label, value, valueText, min, max, onChange }: SliderProps) {
  const colours = useColours();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={{ height: 44 }}
      step={1}
      value={value}
      minimumValue={min}
      maximumValue={max}
      minimumTrackTintColor={colours.primary}
      maximumTrackTintColor={colours.muted}
      thumbTintColor={colours.primary}
      onValueChange={onChange}
    />
  );
}
