import { View, type ViewProps } from "react-native";

/** FlashList's cell. Only the browser's needs more than a view. */
export function ListCell(props: ViewProps & { index: number }) {
  return <View {...props} />;
}
