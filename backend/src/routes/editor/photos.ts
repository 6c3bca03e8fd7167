import multipart from "@fastify/multipart";
import { upsertPhotos } from "../../repositories/catalogueWrites";
import { editCatalogue, UNSHOWN_PHOTOS } from "../../services/editor/editCatalogue";
import { refuseProblems } from "../../services/editor/refusals";
import { MAX_PHOTO_BYTES, PhotoRefusal, storePhoto } from "../../services/photos";
import type { Routes } from "../api";
import { TAGS as tags } from "./schemas";

const refuseBroken = () => refuseProblems({ file: "invalid" });

export const editorPhotoRoutes: Routes = async (api, context) => {
  await api.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 },
    throwFileSizeLimit: false,
  });

  api.post(
    "/editor/photos",
    {
      schema: {
        tags,
        summary: "Upload one photo, to be named in a room's photoIds",
        consumes: ["multipart/form-data"],
      },
    },
    async (request, reply) => {
      const part = request.isMultipart() ? await request.file().catch(refuseBroken) : undefined;
      if (!part) return refuseProblems({ file: "required" });
      const bytes = await part.toBuffer().catch(() => undefined);
      if (!bytes) return refuseBroken();
      if (part.file.truncated) throw new PhotoRefusal("photo_too_large");
      const photo = await storePhoto(context.config.dataDir, bytes);
      await editCatalogue(
        context,
        (tx) => upsertPhotos(tx, [photo]),
        () => UNSHOWN_PHOTOS,
      );
      return reply.code(201).send({ id: photo.id });
    },
  );
};
