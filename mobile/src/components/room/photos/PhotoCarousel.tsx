import type { Room } from "@lhf/domain/catalogue";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { useGestures } from "@/components/gestures/useGestures";
import { IconButton } from "@/components/ui/IconButton";
import { PhotoLayers } from "./PhotoLayers";
import { TurnButtons } from "./TurnButtons";

/** Lies over the room's cover photo. Until a browser has the gestures, the buttons alone turn it. */
export function PhotoCarousel({ room: { name, photos } }: { room: Room }) {
  const { t } = useTranslation();
  const gestures = useGestures();
  const [at, setAt] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const place = { count: photos.length, at, onTurn: setAt };
  const enlarge = () => setIsEnlarged(true);
  // The cover shows through the first, which therefore never flickers.
  const renderPhoto = (index: number) => (
    <View key={index} className="absolute inset-0">
      {index > 0 && <RoomPhoto url={photos[index]} className="absolute inset-0" />}
      <PhotoLayers url={photos[index]!} sizes={index > 0 ? ["medium"] : ["thumb", "medium"]} />
    </View>
  );
  return (
    <>
      {gestures ? (
        <gestures.PhotoPager {...place} renderPhoto={renderPhoto} onTap={enlarge} />
      ) : (
        renderPhoto(at)
      )}
      <View className="absolute bottom-1 left-2">
        <TurnButtons {...place} />
      </View>
      {gestures && (
        <IconButton
          icon="expand-outline"
          look="onPhoto"
          label={t("room.enlarge")}
          className="absolute bottom-1 right-2"
          onPress={enlarge}
        />
      )}
      {gestures && isEnlarged && (
        <gestures.PhotoViewer
          title={name}
          photos={photos}
          at={at}
          onTurn={setAt}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}
