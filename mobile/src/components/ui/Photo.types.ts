export type PhotoProps = {
  url: string;
  /** Blurred in until the photo arrives. */
  thumbHash: string | undefined;
  fit: "cover" | "contain";
  /** Keeps every pixel, where a phone would scale the photo down to its frame. */
  isZoomable?: boolean;
  onRatio?: (widthToHeight: number) => void;
  onError: () => void;
};
