export type PhotoProps = {
  url: string;
  /** Blurred in until the photo arrives. */
  thumbHash: string | undefined;
  fit: "cover" | "contain";
  onError: () => void;
};
