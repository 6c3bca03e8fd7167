import { resizedPhotoUrl, type PhotoSize } from "@lhf/domain/photos";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { serverUrl } from "@/lib/serverUrl";

type Props = {
  url: string;
  /** Smallest first. */
  sizes: PhotoSize[];
  onRatio?: (widthToHeight: number) => void;
};

/** Lays each size over the last as it arrives, so a weak signal never blanks a photo. */
export function PhotoLayers({ url, sizes, onRatio }: Props) {
  return sizes.map((size) => (
    <Image
      key={size}
      alt=""
      source={serverUrl(resizedPhotoUrl(url, size))}
      cachePolicy="memory-disk"
      // Scaled down to its frame, the largest would be no sharper when zoomed.
      allowDownscaling={size !== "full"}
      style={StyleSheet.absoluteFill}
      onLoad={({ source }) => onRatio?.(source.width / source.height)}
    />
  ));
}
