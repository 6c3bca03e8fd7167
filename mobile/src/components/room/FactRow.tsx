import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";

type Props = { name: string; value: string; isStressed: boolean };

export function FactRow({ name, value, isStressed }: Props) {
  const tone = isStressed ? "ink" : "muted";
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <AppText tone={tone} className="shrink">
        {name}
      </AppText>
      <AppText tone={tone} strong={isStressed} className="shrink">
        {value}
      </AppText>
    </View>
  );
}
