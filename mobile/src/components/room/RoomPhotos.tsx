import type { Room } from "@lhf/domain/catalogue";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";

export function RoomPhotos({ room: { photos, coverHash } }: { room: Room }) {
  const { t } = useTranslation();
  const [at, setAt] = useState(0);
  const step = (by: number) => setAt((at + by + photos.length) % photos.length);
  return (
    <View className="justify-center">
      <RoomPhoto
        url={photos[at]}
        thumbHash={at === 0 ? coverHash : undefined}
        size="medium"
        className="aspect-[4/3] w-full rounded-2xl"
      />
      {photos.length > 1 && (
        <>
          <IconButton
            icon="chevron-back"
            look="onPhoto"
            label={t("room.previous")}
            className="absolute left-1"
            onPress={() => step(-1)}
          />
          <IconButton
            icon="chevron-forward"
            look="onPhoto"
            label={t("room.next")}
            className="absolute right-1"
            onPress={() => step(1)}
          />
          <Badge label={`${at + 1}/${photos.length}`} className="absolute bottom-2 right-2" />
        </>
      )}
    </View>
  );
}
