/** Deletes the photos that no room shows. Files that this database never held are left alone. */
import { rm, stat } from "node:fs/promises";
import { DAY_MS, HOUR_MS } from "@lhf/domain/cityTime";
import type { Context } from "../../context";
import { lockCatalogue } from "../../repositories/catalogueWrites";
import * as stored from "../../repositories/photoDisposal";
import { photoPath, photoPaths } from "../photos";
import { editCatalogue, UNSHOWN_PHOTOS } from "./editCatalogue";

/** How long an upload may wait in a form that is not saved yet. */
const UPLOAD_KEPT_MS = DAY_MS;
/** An import, export or backup that began while the photo was there may still need its files. */
const FILES_KEPT_MS = HOUR_MS;
const PHOTOS_A_SWEEP = 5_000;

/** Storing a photo again, by upload, import or restore, writes its files anew. */
async function notWrittenSince(time: number, dataDir: string, ids: string[]) {
  const old: string[] = [];
  for (const id of ids) {
    const file = await stat(photoPath(dataDir, id)).catch(() => undefined);
    if (file && file.mtimeMs < time) old.push(id);
  }
  return old;
}

/** `now` is real time, as files' times are. */
export async function sweepPhotos(context: Context, now: number) {
  const { db, config } = context;
  const { dataDir } = config;

  await db.transaction(async (tx) => {
    await lockCatalogue(tx);
    const due = now - FILES_KEPT_MS;
    const discarded = await stored.takeDiscardedPhotos(tx, new Date(due));
    for (const id of await notWrittenSince(due, dataDir, discarded)) {
      await Promise.all(photoPaths(dataDir, id).map((file) => rm(file, { force: true })));
    }
  });

  await editCatalogue(
    context,
    async (tx) => {
      const unused = await stored.readUnusedPhotos(tx);
      const abandoned = await notWrittenSince(now - UPLOAD_KEPT_MS, dataDir, unused);
      if (abandoned.length > 0) await stored.discardPhotos(tx, abandoned.slice(0, PHOTOS_A_SWEEP));
    },
    () => UNSHOWN_PHOTOS,
  );
}
