import { resizedPhotoUrl, type PhotoSize } from "@lhf/domain/photos";
import { useFailedPhotos } from "@/components/catalogue/useFailedPhotos";
import { Photo } from "@/components/ui/Photo";
import { serverUrl } from "@/lib/serverUrl";

type Props = {
  url: string;
  /** Smallest first. */
  sizes: PhotoSize[];
  onRatio?: (widthToHeight: number) => void;
};

/** Lays each size over the last as it arrives, so a weak signal never blanks a photo. */
export function PhotoLayers({ url, sizes, onRatio }: Props) {
  const [failed, noteFailure] = useFailedPhotos();
  return sizes
    .filter((size) => !failed.includes(resizedPhotoUrl(url, size)))
    .map((size) => (
      <Photo
        key={size}
        url={serverUrl(resizedPhotoUrl(url, size))}
        thumbHash={undefined}
        fit="cover"
        isZoomable={size === "full"}
        onRatio={onRatio}
        onError={() => noteFailure(resizedPhotoUrl(url, size))}
      />
    ));
}
