import type { ComponentProps } from "react";
import { View } from "react-native";
import { Chip } from "./Chip";

type Look = Omit<ComponentProps<typeof Chip>, "onPress" | "role" | "chosen">;

type Props<Value> = {
  label: string;
  values: readonly Value[];
  chosen: Value;
  lookOf: (value: Value) => Look;
  onPick: (value: Value) => void;
  centred?: boolean;
};

/** One choice among a few values, as chips that wrap. */
export function ChipChoice<Value extends string | number | null>({
  label,
  values,
  chosen,
  lookOf,
  onPick,
  centred,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap gap-x-2 ${centred ? "justify-center" : ""}`}
    >
      {values.map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          {...lookOf(value)}
          chosen={value === chosen}
          onPress={() => onPick(value)}
        />
      ))}
    </View>
  );
}
