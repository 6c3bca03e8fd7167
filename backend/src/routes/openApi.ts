import swagger, { type StaticDocumentSpec } from "@fastify/swagger";
import Fastify from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Api } from "./api";

const PAGES = "/api/docs";
const POLICY =
  "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";

/** An app of their own, made at the first visit: loading them was a tenth of the server's start. */
async function buildPages(app: Api) {
  const pages = Fastify();
  const document = app.swagger() as StaticDocumentSpec["document"];
  await pages.register(swagger, { mode: "static", specification: { document } });
  await pages.register(import("@fastify/swagger-ui"), { routePrefix: PAGES });
  return { inject: (url: string) => pages.inject(url) };
}

/** Describes the routes that are added after it. */
export async function describeApi(app: Api) {
  await app.register(swagger, {
    openapi: {
      info: {
        title: "Love Hotel Finder",
        version: "1",
        description: "Every refusal is `{code, message, fields?}`.",
      },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  let pages: ReturnType<typeof buildPages> | undefined;
  for (const path of [PAGES, `${PAGES}/*`]) {
    app.get(path, { schema: { hide: true } }, async ({ url }, reply) => {
      const page = await (await (pages ??= buildPages(app))).inject(url);
      if (page.statusCode >= 400) return reply.callNotFound();
      const { location, "content-type": type } = page.headers;
      if (location) return reply.redirect(location);
      return reply
        .headers({ "content-security-policy": POLICY, "content-type": type })
        .send(page.rawPayload);
    });
  }
}
