import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DayButton } from "@/components/room/DayButton";
import { DayStrips } from "@/components/room/DayStrips";
import { useChosenDay } from "@/components/room/useChosenDay";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { Button } from "@/components/ui/Button";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import { Strip } from "@/components/ui/Strip";
import { useRooms } from "@/hooks/useRoom";
import { goBack } from "@/lib/navigation";
import { textOf } from "@/lib/resultsRoute";
import { COMPARED, unpickRoom } from "@/store/compareStore";
import { CompareTable } from "./CompareTable";

/** The rooms are named in the route, so that a reload keeps them. */
export function CompareScreen() {
  const { t } = useTranslation();
  const day = useChosenDay();
  const asked = [...new Set(textOf(useLocalSearchParams().rooms).split(",").filter(Boolean))];
  const ids = asked.slice(0, COMPARED.max);
  const rooms = useRooms(ids, day.shown);

  const remove = (removed: string) => {
    unpickRoom(removed);
    router.setParams({ rooms: ids.filter((id) => id !== removed).join(",") });
  };
  return (
    <Screen title={t("compare.title")} leading="back">
      <DayStrips day={day} lacksPrices={rooms.some(({ prices }) => prices === "unsaved")} />
      {asked.length > ids.length && (
        <Strip tone="warning" icon="git-compare-outline" message={t("compare.full", COMPARED)} />
      )}
      {rooms.length === 0 ? (
        <EmptyNotice
          icon="git-compare-outline"
          title={t("compare.empty")}
          message={t("compare.emptyHint")}
        >
          <Button label={t("compare.find")} onPress={goBack} />
        </EmptyNotice>
      ) : (
        <ScrollColumn>
          <View className="-my-2 items-start">
            <DayButton day={day} />
          </View>
          <CompareTable rooms={rooms} day={day} onRemove={remove} />
          {rooms.length < COMPARED.min && (
            <Button icon="add" label={t("compare.pickMore")} onPress={goBack} />
          )}
        </ScrollColumn>
      )}
    </Screen>
  );
}
