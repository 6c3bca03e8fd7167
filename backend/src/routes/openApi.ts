import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Api } from "./api";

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
  await app.register(swaggerUi, {
    routePrefix: "/api/docs",
    staticCSP:
      "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'",
  });
}
