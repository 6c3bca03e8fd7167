import { Pressable } from "react-native";
import type { TouchableProps } from "./Touchable.types";

/** The base of every control: a button unless told otherwise, dimmed while pressed. */
export function Touchable({ role = "button", className = "", onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={() => onPress()}
      {...props}
    />
  );
}
