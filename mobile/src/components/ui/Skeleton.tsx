import { View } from "react-native";

/** A block that holds the place of what is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-lg bg-line ${className}`} />;
}
