import type { ComponentProps } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LOOKS = {
  bare: { disc: "", tone: "primary", size: 22 },
  tinted: { disc: "bg-tint", tone: "primary", size: 18 },
  solid: { disc: "bg-primary", tone: "on-primary", size: 18 },
  onPhoto: { disc: "bg-black/50", tone: "on-hero", size: 20 },
} as const;

export type IconButtonLook = keyof typeof LOOKS;

type Props = ComponentProps<typeof Touchable> & {
  icon: IconName;
  label: string;
  look?: IconButtonLook;
};

/** A 44-point target around a smaller disc. */
export function IconButton({ icon, label, look = "bare", className = "", ...props }: Props) {
  const { disc, tone, size } = LOOKS[look];
  const glyph = <Icon name={icon} size={size} tone={tone} />;
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      {...props}
    >
      {disc ? (
        <View className={`h-9 w-9 items-center justify-center rounded-full ${disc}`}>{glyph}</View>
      ) : (
        glyph
      )}
    </Touchable>
  );
}
