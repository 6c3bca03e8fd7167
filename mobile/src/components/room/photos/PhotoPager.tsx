import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type GestureType } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const TURN = { duration: 220 };
/** A swipe is judged by where it would have got to this much later. */
const FLING_SECONDS = 0.2;

type Props = {
  count: number;
  at: number;
  onTurn: (at: number) => void;
  renderPhoto: (index: number) => ReactNode;
  onTap?: () => void;
  /** On the whole screen: gestures that run beside the swipe, which stops while zoomed. */
  zoom?: { gestures: GestureType[]; isZoomed: boolean };
};

/** Photos side by side that follow a swipe. Only the neighbours of the one shown are loaded. */
export function PhotoPager({ count, at, onTurn, renderPhoto, onTap, zoom }: Props) {
  const width = useSharedValue(0);
  const position = useSharedValue(at);
  useEffect(() => {
    const isNeighbour = Math.abs(position.get() - at) <= 1;
    if (position.get() !== at) position.set(isNeighbour ? withTiming(at, TURN) : at);
  }, [at, position]);

  const first = Math.max(0, at - 1);
  const last = Math.min(count - 1, at + 1);
  const swipe = Gesture.Pan()
    .withTestId(zoom ? "viewer-swipe" : "carousel-swipe")
    .enabled(count > 1 && !zoom?.isZoomed)
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      position.set(Math.min(Math.max(at - translationX / width.get(), first), last));
    })
    .onEnd(({ translationX, velocityX }, isDone) => {
      const reach = isDone ? (translationX + velocityX * FLING_SECONDS) / width.get() : 0;
      const next = Math.min(Math.max(Math.round(at - reach), first), last);
      position.set(withTiming(next, TURN));
      if (next !== at) scheduleOnRN(onTurn, next);
    });
  const tap = Gesture.Tap()
    .withTestId("carousel-tap")
    .maxDistance(8)
    .runOnJS(true)
    .onEnd((_, isDone) => isDone && onTap?.());
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width.get() }],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(swipe, ...(zoom?.gestures ?? [tap]))}
      touchAction={zoom ? "none" : "pan-y"}
    >
      <View
        testID="photo-pager"
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.track, slid]}>
          {Array.from({ length: last - first + 1 }, (_, step) => first + step).map((index) => (
            <View key={index} style={[styles.slide, { left: `${100 * index}%` }]}>
              {renderPhoto(index)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  track: { flex: 1 },
  slide: {
    position: "absolute",
    width: "100%",
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
