import { widerLimit } from "@lhf/domain/waysOut";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Strip } from "@/components/ui/Strip";
import { setLimit } from "@/hooks/useReach";
import type { Found } from "@/hooks/useResults";
import { WayOutRow } from "./WayOutRow";

const FEW_ROOMS = 5;

type Props = { found: Found; look: "footer" | "strip" };

/** How many matches the limit hides: at the end of a list, or above a map that has few. */
export function BeyondLimit({ found: { index, query, beyondLimit, listings }, look }: Props) {
  const { t } = useTranslation();
  const way = widerLimit(index, query);
  if (!way || (look === "strip" && listings.length > FEW_ROOMS)) return null;
  const message = t("results.beyond", { count: beyondLimit.count, km: query.limitKm });
  const widen = () => setLimit(way.change.limitKm ?? null);
  if (look === "strip") {
    const label = t(`results.ways.${way.kind}`, { km: way.change.limitKm });
    return <Strip icon="locate-outline" message={message} action={{ label, onPress: widen }} />;
  }
  return (
    <View className="w-full max-w-column gap-3 self-center px-1.5 pt-4">
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
      <WayOutRow way={way} onTake={widen} />
    </View>
  );
}
