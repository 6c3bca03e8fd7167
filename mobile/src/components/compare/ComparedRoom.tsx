import type { CityDate } from "@lhf/domain/catalogue";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import type { RoomOnScreen } from "@/hooks/useRoom";
import { openRoom } from "@/lib/navigation";

type Props = { shown: RoomOnScreen; date: CityDate | undefined; onRemove: () => void };

/** The head of a column: the room, which opens, and the way to remove it. */
export function ComparedRoom({ shown: { id, listing, absence }, date, onRemove }: Props) {
  const { t } = useTranslation();
  const name = listing
    ? listing.room.name
    : t(absence === "loading" ? "common.loading" : `room.${absence}.title`);
  return (
    <View role="columnheader" className="flex-1">
      <Touchable role="link" className="rounded-lg" onPress={() => openRoom(id, date)}>
        <RoomPhoto
          url={listing?.room.photos[0]}
          thumbHash={listing?.room.coverHash}
          className="mb-1.5 aspect-[5/4] max-h-40 w-full rounded-lg"
        />
        <AppText strong numberOfLines={3}>
          {name}
        </AppText>
        <AppText size="hint" tone="muted" numberOfLines={2}>
          {listing?.venue.name}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        look="onPhoto"
        label={t("compare.remove", { name })}
        className="absolute -right-0.5 -top-0.5"
        onPress={onRemove}
      />
    </View>
  );
}
