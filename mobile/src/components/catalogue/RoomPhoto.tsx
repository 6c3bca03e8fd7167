import { resizedPhotoUrl, type PhotoSize } from "@lhf/domain/photos";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Photo } from "@/components/ui/Photo";
import type { PhotoProps } from "@/components/ui/Photo.types";
import { serverUrl } from "@/lib/serverUrl";
import { useFailedPhotos } from "./useFailedPhotos";

type Props = {
  url: string | undefined;
  /** Blurred in until the photo arrives. */
  thumbHash?: string;
  size?: PhotoSize;
  fit?: PhotoProps["fit"];
  /** Gives the frame its size and corners. */
  className: string;
};

export function RoomPhoto({ url, thumbHash, size = "thumb", fit = "cover", className }: Props) {
  const [failed, noteFailure] = useFailedPhotos();
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-tint ${className}`}
    >
      {url && !failed.includes(url) ? (
        <Photo
          url={serverUrl(resizedPhotoUrl(url, size))}
          thumbHash={thumbHash}
          fit={fit}
          onError={() => noteFailure(url)}
        />
      ) : (
        <View testID="photo-placeholder">
          <Icon name="bed-outline" size={32} tone="muted" />
        </View>
      )}
    </View>
  );
}
