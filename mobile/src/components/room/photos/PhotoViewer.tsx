import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { IconButton } from "@/components/ui/IconButton";
import { PhotoLayers } from "./PhotoLayers";
import { PhotoPager } from "./PhotoPager";
import { turned, TurnButtons } from "./TurnButtons";
import { useKeys } from "./useKeys";
import { useZoom } from "./useZoom";
import { fitted, MAX_SCALE } from "./zoom";

const USUAL_RATIO = 4 / 3;
const ZOOM_STEP = 2;
const KEY_STEP = 80;

type Props = {
  title: string;
  photos: string[];
  at: number;
  onTurn: (at: number) => void;
  onClose: () => void;
};

/** The photos on the whole screen: swipe, pinch, double tap, or the buttons and keys. */
export function PhotoViewer({ title, photos, at, onTurn, onClose }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [ratios, setRatios] = useState<Record<number, number>>({});
  const sizeOf = (index: number) => fitted(frame, ratios[index] ?? USUAL_RATIO);
  const zoom = useZoom({ frame, photo: sizeOf(at) });
  const isZoomed = zoom.scale > 1;
  const count = photos.length;

  const turnTo = (index: number) => {
    zoom.reset();
    onTurn(index);
  };
  const zoomIn = () => zoom.scaleBy(ZOOM_STEP);
  const zoomOut = () => zoom.scaleBy(1 / ZOOM_STEP);
  const sideways = (by: number) =>
    isZoomed ? zoom.moveBy({ x: -by * KEY_STEP, y: 0 }) : turnTo(turned(at, by, count));
  useKeys({
    "+": zoomIn,
    "=": zoomIn,
    "-": zoomOut,
    ArrowLeft: () => sideways(-1),
    ArrowRight: () => sideways(1),
    ArrowUp: () => zoom.moveBy({ x: 0, y: KEY_STEP }),
    ArrowDown: () => zoom.moveBy({ x: 0, y: -KEY_STEP }),
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={t("room.photosOf", { name: title })}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: "black" }}>
        <PhotoPager
          count={count}
          at={at}
          onTurn={onTurn}
          zoom={{ gestures: zoom.gestures, isZoomed }}
          renderPhoto={(index) => (
            <Animated.View
              testID={index === at ? "zoomed-photo" : undefined}
              style={[sizeOf(index), zoom.style]}
            >
              <RoomPhoto url={photos[index]} className="absolute inset-0" />
              <PhotoLayers
                url={photos[index]!}
                sizes={index === at ? ["medium", "full"] : ["medium"]}
                onRatio={(ratio) => setRatios((known) => ({ [index]: ratio, ...known }))}
              />
            </Animated.View>
          )}
        />
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className="absolute justify-between p-2"
          style={insets}
        >
          <IconButton icon="close" look="onPhoto" label={t("common.close")} onPress={onClose} />
          <View pointerEvents="box-none" className="flex-row items-center">
            <TurnButtons count={count} at={at} onTurn={turnTo} />
            <IconButton
              icon="remove"
              look="onPhoto"
              label={t("room.zoomOut")}
              className={`ml-auto ${isZoomed ? "opacity-100" : "opacity-40"}`}
              onPress={zoomOut}
            />
            <IconButton
              icon="add"
              look="onPhoto"
              label={t("room.zoomIn")}
              className={zoom.scale < MAX_SCALE ? "opacity-100" : "opacity-40"}
              onPress={zoomIn}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
