import { createHash } from "node:crypto";
import { PHOTO_WIDTHS, type PhotoSize } from "@lhf/domain/photos";
import type { Metadata } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { AppError } from "../errors";

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 50_000_000;

const REFUSALS = {
  photo_too_large: [413, "The photo is larger than 20 MB."],
  photo_too_many_pixels: [413, "The photo has more than 50 megapixels."],
  photo_heic: [415, "HEIC photos cannot be read. Save the photo as JPEG first."],
  photo_not_an_image: [415, "The file is not a JPEG, PNG, WebP, AVIF, GIF or TIFF image."],
  photo_damaged: [400, "The photo is damaged or incomplete."],
} as const;

export class PhotoRefusal extends AppError {
  constructor(override readonly code: keyof typeof REFUSALS) {
    const [status, message] = REFUSALS[code];
    super(status, code, message);
  }
}

export type StoredPhoto = { id: string; thumbHash: string };
export type EncodedPhoto = StoredPhoto & { sizes: Record<PhotoSize, Buffer> };

const RASTER_FORMATS = ["jpeg", "png", "webp", "heif", "gif", "tiff"];
const HEIC_BRAND = /^ftyp(hei[cxms]|hev[cxms])/;
const WEBP = { quality: 82, effort: 2 };

// On first use, since most server processes are never sent a photo.
const loadSharp = async () => (await import("sharp")).default;

async function inspect(bytes: Buffer): Promise<Metadata> {
  if (bytes.length > MAX_PHOTO_BYTES) throw new PhotoRefusal("photo_too_large");
  if (HEIC_BRAND.test(bytes.toString("latin1", 4, 12))) throw new PhotoRefusal("photo_heic");
  const sharp = await loadSharp();
  let header: Metadata;
  try {
    header = await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    throw new PhotoRefusal("photo_not_an_image");
  }
  if (!RASTER_FORMATS.includes(header.format)) throw new PhotoRefusal("photo_not_an_image");
  if (header.compression === "hevc") throw new PhotoRefusal("photo_heic");
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new PhotoRefusal("photo_too_many_pixels");
  }
  return header;
}

/** A WebP file that fits and holds one lossy frame and nothing else, so it carries no metadata. */
const isFullSize = (bytes: Buffer, { width, height }: Metadata) =>
  bytes.toString("latin1", 8, 16) === "WEBPVP8 " &&
  bytes.readUInt32LE(16) === bytes.length - 20 &&
  Math.max(width, height) <= PHOTO_WIDTHS.full;

const fitted = async (bytes: Buffer, width: number, height?: number) =>
  (await loadSharp())(bytes, { autoOrient: true, failOn: "error" }).resize(width, height, {
    fit: "inside",
    withoutEnlargement: true,
  });

async function thumbHashOf(image: Buffer) {
  const { data, info } = await (
    await fitted(image, 48, 48)
  )
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

/**
 * Checks an image and makes its sizes, writing nothing. Everything derives from the full size,
 * which passes through untouched, so an exported photo comes back with the same id and bytes.
 */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  const header = await inspect(bytes);
  try {
    const full = isFullSize(bytes, header)
      ? bytes
      : await (
          await fitted(bytes, PHOTO_WIDTHS.full, PHOTO_WIDTHS.full)
        )
          .flatten({ background: "white" })
          .webp(WEBP)
          .toBuffer();
    const [medium, thumb] = await Promise.all([
      (await fitted(full, PHOTO_WIDTHS.medium)).webp(WEBP).toBuffer(),
      (await fitted(full, PHOTO_WIDTHS.thumb)).webp(WEBP).toBuffer(),
    ]);
    const id = createHash("sha256").update(full).digest("hex").slice(0, 16);
    return { id, thumbHash: await thumbHashOf(thumb), sizes: { thumb, medium, full } };
  } catch {
    throw new PhotoRefusal("photo_damaged");
  }
}
