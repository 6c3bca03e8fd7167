import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { moved, scaled, WHOLE, type Spot, type Stage, type Zoom } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;
const GLIDE = { duration: 180 };

/** Pinch, double tap and drag on a photo, and the same moves for buttons and keys. */
export function useZoom(stage: Stage) {
  // Moves build on `goal`, so one made during a glide loses nothing.
  const goal = useSharedValue(WHOLE);
  const shown = useSharedValue(WHOLE);
  const [scale, setScale] = useState(1);
  const { width, height } = stage.frame;

  const follow = (zoom: Zoom) => {
    "worklet";
    goal.set(zoom);
    shown.set(zoom);
  };
  const glide = (zoom: Zoom) => {
    "worklet";
    goal.set(zoom);
    shown.set(withTiming(zoom, GLIDE));
    scheduleOnRN(setScale, zoom.scale);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const around = { x: focalX - width / 2, y: focalY - height / 2 };
      follow(scaled(goal.get(), scaleChange, around, stage));
    })
    .onEnd(() => scheduleOnRN(setScale, goal.get().scale));
  const drag = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      follow(moved(goal.get(), { x: changeX, y: changeY }, stage)),
    );
  const doubleTap = Gesture.Tap()
    .withTestId("photo-double-tap")
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, isDone) => {
      if (!isDone) return;
      const around = { x: x - width / 2, y: y - height / 2 };
      glide(goal.get().scale > 1 ? WHOLE : scaled(WHOLE, DOUBLE_TAP_SCALE, around, stage));
    });

  const style = useAnimatedStyle(() => {
    const zoom = shown.get();
    return { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] };
  });

  return {
    scale,
    style,
    gestures: [pinch, drag, doubleTap],
    scaleBy: (factor: number) => glide(scaled(goal.get(), factor, { x: 0, y: 0 }, stage)),
    moveBy: (by: Spot) => glide(moved(goal.get(), by, stage)),
    reset: () => glide(WHOLE),
  };
}
