import { thumbHashToDataURL } from "thumbhash";
import type { PhotoProps } from "./Photo.types";

/** Long enough for a cached photo to arrive, so that a tap never waits for a blur to be worked out. */
const BLUR_AFTER_MS = 80;

const FITS = { cover: "bg-cover object-cover", contain: "bg-contain object-contain" };

function blurWhileLoading(image: HTMLImageElement | null, thumbHash: string | undefined) {
  if (!image || !thumbHash) return;
  const timer = setTimeout(() => {
    if (image.complete) return;
    const bytes = Uint8Array.from(atob(thumbHash), (letter) => letter.charCodeAt(0));
    image.style.backgroundImage = `url(${thumbHashToDataURL(bytes)})`;
  }, BLUR_AFTER_MS);
  return () => clearTimeout(timer);
}

/** Fills its parent. A plain image: expo-image's web version was a fifth of a card's cost. */
export function Photo({ url, thumbHash, fit, onRatio, onError }: PhotoProps) {
  return (
    <img
      // A recycled card must not go on showing its last room's photo.
      key={url}
      ref={(image) => blurWhileLoading(image, thumbHash)}
      alt=""
      src={url}
      decoding="async"
      draggable={false}
      className={`absolute inset-0 h-full w-full bg-center bg-no-repeat ${FITS[fit]}`}
      onLoad={
        onRatio && (({ currentTarget: image }) => onRatio(image.naturalWidth / image.naturalHeight))
      }
      onError={onError}
    />
  );
}

/** A page cannot reach into the browser's cache. */
export async function forgetPhotos() {}
