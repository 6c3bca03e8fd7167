import type { CityDate } from "@lhf/domain/catalogue";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { clearPicks, COMPARED, unpickRoom, useCompareStore } from "@/store/compareStore";

type Props = { date: CityDate | undefined };

/** The picked rooms and the way to Compare, under the results. Nothing while none is picked. */
export function CompareBar({ date }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const picked = useCompareStore((compare) => compare.picked);
  if (picked.length === 0) return null;
  const rooms = picked.map(({ id }) => id).join(",");
  return (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-column flex-row flex-wrap items-center gap-1 self-center py-2 pl-3 pr-1">
        {picked.map(({ id, name, photos, coverHash }) => (
          <Touchable
            key={id}
            aria-label={t("compare.remove", { name })}
            className="h-11 w-11 justify-end rounded-lg"
            onPress={() => unpickRoom(id)}
          >
            <RoomPhoto url={photos[0]} thumbHash={coverHash} className="h-10 w-10 rounded-lg" />
            <View className="absolute right-0 top-0 h-4 w-4 items-center justify-center rounded-full bg-ink">
              <Icon name="close" size={12} tone="surface" />
            </View>
          </Touchable>
        ))}
        <View className="min-h-12 grow flex-row items-center pl-1">
          {picked.length < COMPARED.min ? (
            <AppText role="status" tone="muted" className="flex-1">
              {t("compare.pickMore")}
            </AppText>
          ) : (
            <Button
              label={t("compare.title")}
              className="grow"
              onPress={() =>
                router.push({ pathname: "/compare", params: date ? { rooms, date } : { rooms } })
              }
            />
          )}
          <IconButton icon="close" label={t("compare.clear")} onPress={clearPicks} />
        </View>
      </View>
    </View>
  );
}
