import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import type { PhotoProps } from "./Photo.types";

/** Fills its parent. */
export function Photo({ url, thumbHash, fit, isZoomable, onRatio, onError }: PhotoProps) {
  return (
    <Image
      alt=""
      source={url}
      placeholder={thumbHash ? { thumbhash: thumbHash } : undefined}
      placeholderContentFit={fit}
      contentFit={fit}
      recyclingKey={url}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      allowDownscaling={!isZoomable}
      onLoad={onRatio && (({ source }) => onRatio(source.width / source.height))}
      onError={onError}
    />
  );
}

export async function forgetPhotos() {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
