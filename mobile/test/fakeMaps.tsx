import { useEffect, useImperativeHandle, useState } from "react";
import { View } from "react-native";

/** Stands in for react-native-maps: it keeps a region, and reports moves as the real one does. */
export default function MapView({ ref, ...props }) {
  const [region, setRegion] = useState(props.initialRegion);
  const moveTo = (next) => {
    setRegion(next);
    props.onRegionChangeComplete(next);
  };
  useImperativeHandle(ref, () => ({ animateToRegion: moveTo }));
  const [onReady] = useState(() => props.onMapReady);
  useEffect(() => void onReady(), [onReady]);
  return <View {...props} shownRegion={region} onDragTo={moveTo} />;
}

export const Marker = View;
export const Circle = View;
