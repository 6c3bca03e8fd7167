import { mkdir } from "node:fs/promises";
import path from "node:path";
import { PHOTO_WIDTHS, photoUrl, type PhotoSize } from "@lhf/domain/photos";
import { syncFolder, writeWhole } from "../disk";
import { encodePhoto, type EncodedPhoto, type StoredPhoto } from "./photosEncoding";

export * from "./photosEncoding";

const SIZES = Object.keys(PHOTO_WIDTHS) as PhotoSize[];

export const photosDir = (dataDir: string) => path.join(dataDir, "photos");

export const photoPath = (dataDir: string, photoId: string, size: PhotoSize = "full") =>
  path.join(photosDir(dataDir), path.basename(photoUrl(photoId, size)));

export const photoPaths = (dataDir: string, photoId: string) =>
  SIZES.map((size) => photoPath(dataDir, photoId, size));

/** Resolves once every size is on disk, so a row may then refer to the photo. */
export async function savePhoto(dataDir: string, photo: EncodedPhoto): Promise<StoredPhoto> {
  const { id, thumbHash, sizes } = photo;
  const created = await mkdir(photosDir(dataDir), { recursive: true });
  await Promise.all(SIZES.map((size) => writeWhole(photoPath(dataDir, id, size), sizes[size])));
  await syncFolder(photosDir(dataDir));
  if (created) await syncFolder(dataDir);
  return { id, thumbHash };
}

/** Throws a `PhotoRefusal`, having written nothing, when `bytes` is no usable photo. */
export const storePhoto = async (dataDir: string, bytes: Buffer) =>
  savePhoto(dataDir, await encodePhoto(bytes));
