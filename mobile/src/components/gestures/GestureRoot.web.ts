// A browser's gestures need no root view, and importing one would load the whole library.
export { View as GestureRoot } from "react-native";
