export const PHOTO_WIDTHS = { thumb: 400, medium: 800, full: 1600 } as const;
export type PhotoSize = keyof typeof PHOTO_WIDTHS;

export const photoUrl = (photoId: string, size: PhotoSize = "full") =>
  `/photos/${photoId}-${size}.webp`;

export const resizedPhotoUrl = (url: string, size: PhotoSize) =>
  url.replace(/-\w+\.webp$/, `-${size}.webp`);
