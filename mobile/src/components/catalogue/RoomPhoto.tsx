import { resizedPhotoUrl, type PhotoSize } from "@lhf/domain/photos";
import { Image, type ImageContentFit } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { serverUrl } from "@/lib/serverUrl";

type Props = {
  url: string | undefined;
  /** Blurred in until the photo arrives. */
  thumbHash?: string;
  size?: PhotoSize;
  fit?: ImageContentFit;
  /** Gives the frame its size and corners. */
  className: string;
};

export function RoomPhoto({ url, thumbHash, size = "thumb", fit = "cover", className }: Props) {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-tint ${className}`}
    >
      {url && url !== failedUrl ? (
        <Image
          alt=""
          source={serverUrl(resizedPhotoUrl(url, size))}
          placeholder={thumbHash ? { thumbhash: thumbHash } : undefined}
          placeholderContentFit="cover"
          contentFit={fit}
          recyclingKey={url}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <View testID="photo-placeholder">
          <Icon name="bed-outline" size={32} tone="muted" />
        </View>
      )}
    </View>
  );
}
