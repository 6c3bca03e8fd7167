import { Platform, Pressable, type PressableProps } from "react-native";

type Props = Omit<PressableProps, "onPress"> & { onPress: () => void };

/** The base of every control: a button unless told otherwise, dimmed while pressed. */
export function Touchable({ role = "button", className = "", onPress, ...props }: Props) {
  // react-native-web answers the space bar on buttons only.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== " " || event.repeat) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={() => onPress()}
      {...(spaceBar as object)}
      {...props}
    />
  );
}
