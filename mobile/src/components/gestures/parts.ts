/**
 * Everything built on Reanimated or Gesture Handler. In a browser they are a quarter of the app's
 * code and arrive after the first screen, so other files reach them only through `useGestures`.
 */
export { default as Swipeable } from "react-native-gesture-handler/ReanimatedSwipeable";
export { PhotoPager } from "@/components/room/photos/PhotoPager";
export { PhotoViewer } from "@/components/room/photos/PhotoViewer";
