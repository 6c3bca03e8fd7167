import type { SwipeableProps } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useGestures } from "./useGestures";

/** The row shows at once, and can be swiped as soon as the gestures are in. */
export function Swipeable(props: SwipeableProps) {
  const gestures = useGestures();
  return gestures ? <gestures.Swipeable {...props} /> : props.children;
}
