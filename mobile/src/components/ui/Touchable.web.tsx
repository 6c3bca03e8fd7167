import type { KeyboardEvent, MouseEvent } from "react";
import { View } from "react-native";
import type { TouchableProps } from "./Touchable.types";

/** A browser tracks hover and press by itself, which Pressable does again for every control. */
export function Touchable({
  role = "button",
  className = "",
  onPress,
  disabled,
  ...props
}: TouchableProps) {
  const events = {
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress();
    },
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      // A button turns these keys into a click by itself.
      if (role === "button" || event.repeat || ![" ", "Enter"].includes(event.key)) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      className={`touch-manipulation ${disabled ? "" : "cursor-pointer active:opacity-70"} ${className}`}
      {...(events as object)}
      {...props}
    />
  );
}
