import { z } from "zod";
import type { Routes } from "./api";

const tags = ["Health"];

const health = z.object({ status: z.literal("ok"), database: z.enum(["up", "down"]) });

/** Healthy without its database too, since searches are still answered. */
export const healthRoutes: Routes = (api, { catalogue }) => {
  // Phones ask this to learn whether they are online.
  api.head("/health", { schema: { tags } }, (_request, reply) =>
    reply.code(204).header("cache-control", "no-store").send(),
  );
  api.get(
    "/health",
    { schema: { tags, summary: "Whether the database answers", response: { 200: health } } },
    (_, reply) => {
      reply
        .header("cache-control", "no-store")
        .send({ status: "ok", database: catalogue.following ? "up" : "down" });
    },
  );
};
