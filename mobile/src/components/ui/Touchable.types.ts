import type { ViewProps } from "react-native";

export type TouchableProps = ViewProps & { onPress: () => void; disabled?: boolean };
