import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, useColorScheme, View } from "react-native";
import MapView, { Circle, type Region } from "react-native-maps";
import { useColours } from "@/hooks/useColours";
import { boundsSeen, isSameView, worldPixels, type Camera, type Size } from "./camera";
import type { MapCanvasProps, MapProblem } from "./MapCanvas.types";
import { PinMarker, StillMarker } from "./PinMarker";

const GLIDE_MS = 350;

/** Google's map ends the whole app when it is mounted without a key. */
export function useMapProblem(): { problem?: MapProblem; retry?: () => void } {
  const lacksKey = Platform.OS === "android" && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  return lacksKey ? { problem: "noKey" } : {};
}

/** The phones' maps are part of the app, so there is nothing to fetch ahead. */
export function useMapAhead(_isIdle: boolean) {}

function regionOf(camera: Camera, size: Size): Region {
  const { south, west, north, east } = boundsSeen(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

const cameraOf = (region: Region, { width }: Size): Camera => ({
  lat: region.latitude,
  lon: region.longitude,
  zoom: Math.log2((360 * width) / (region.longitudeDelta * worldPixels(0))),
});

function PlatformMap({ size, aim, markers, origin, limitKm, ...events }: MapCanvasProps) {
  const { t } = useTranslation();
  const colours = useColours();
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [opening] = useState(aim.camera);
  const showing = useRef(opening);

  const follow = useEffectEvent(() => {
    if (isSameView(aim.camera, showing.current)) return;
    showing.current = aim.camera;
    map.current?.animateToRegion(regionOf(aim.camera, size), aim.animated ? GLIDE_MS : 1);
  });
  useEffect(() => {
    if (isReady) follow();
  }, [aim, isReady]);

  const report = (region: Region) => {
    const camera = cameraOf(region, size);
    // A map that has no size yet reports an empty region.
    if (!isReady || !Number.isFinite(camera.zoom) || isSameView(camera, showing.current)) return;
    showing.current = camera;
    events.onMove(camera);
  };

  const here = origin && { latitude: origin.lat, longitude: origin.lon };
  return (
    <MapView
      ref={map}
      testID="platform-map"
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(aim.camera, size)}
      userInterfaceStyle={scheme}
      mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={report}
      onPress={({ nativeEvent }) => {
        // iOS tells the map of a marker's press as well.
        if (nativeEvent.action !== "marker-press") events.onBackgroundPress();
      }}
    >
      {here && limitKm !== null && (
        <Circle
          testID="limit-circle"
          center={here}
          radius={limitKm * 1000}
          strokeColor={colours.primary}
          strokeWidth={1.5}
          lineDashPattern={[5, 5]}
          fillColor={`${colours.primary}0d`}
        />
      )}
      {here && (
        <StillMarker coordinate={here} accessibilityLabel={t("map.you")} zIndex={0}>
          <View className="h-11 w-11 items-center justify-center">
            <View className="absolute h-11 w-11 rounded-full bg-position opacity-20" />
            <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-position" />
          </View>
        </StillMarker>
      )}
      {markers.map((marker) => (
        // A still marker is a snapshot, so one that looks different is a new one.
        <PinMarker
          key={`${marker.id} ${marker.text} ${marker.boxClass}`}
          marker={marker}
          onPress={() => events.onMarkerPress(marker)}
        />
      ))}
    </MapView>
  );
}

export function MapCanvas(props: MapCanvasProps) {
  // Android reads the colour scheme only when the map is created.
  return <PlatformMap key={useColorScheme()} {...props} />;
}
