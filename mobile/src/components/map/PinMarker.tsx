import { useEffect, useState } from "react";
import { Text, View } from "react-native";
import { Marker, type MapMarkerProps } from "react-native-maps";
import { FLOATING } from "./floating";
import type { MapMarker } from "./markers";

const CENTRED = { x: 0.5, y: 0.5 };
/** Android's snapshot is blank when taken in the frame of the first layout. */
const SETTLE_MS = 300;

/** Stops being redrawn once its one child is laid out: redrawing every frame stalls the map. */
export function StillMarker({ children, ...props }: MapMarkerProps) {
  const [isLaidOut, setLaidOut] = useState(false);
  const [isStill, setStill] = useState(false);
  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => setStill(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);
  return (
    <Marker anchor={CENTRED} tracksViewChanges={!isStill} {...props}>
      <View testID="marker-face" collapsable={false} onLayout={() => setLaidOut(true)}>
        {children}
      </View>
    </Marker>
  );
}

type Props = { marker: MapMarker; onPress: () => void };

export function PinMarker({ marker, onPress }: Props) {
  const { lat, lon, text, label, isChosen, boxClass, textClass } = marker;
  return (
    <StillMarker
      testID="map-pin"
      coordinate={{ latitude: lat, longitude: lon }}
      zIndex={isChosen ? 2 : 1}
      stopPropagation
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
    >
      <View
        className="h-12 items-center justify-center"
        style={{ width: Math.max(52, 30 + text.length * 8) }}
      >
        <View className={boxClass} style={FLOATING}>
          <Text allowFontScaling={false} numberOfLines={1} className={textClass}>
            {text}
          </Text>
        </View>
      </View>
    </StillMarker>
  );
}
