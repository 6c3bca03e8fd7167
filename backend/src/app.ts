import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import Fastify, { LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Context } from "./context";
import { AppError } from "./errors";
import { PRIVATE_ROUTES, PUBLIC_ROUTES, SITE_ROUTES } from "./routes";
import type { Api, Routes } from "./routes/api";
import { sendError } from "./routes/errorHandler";
import { describeApi } from "./routes/openApi";
import { guardRoutes } from "./security/guard";
import { securityHeaders } from "./security/headers";

const API = { prefix: "/api/v1" };
const JSON_BODY_LIMIT = 64 * 1024;

/** `before` may add hooks that every route inherits. */
export async function buildApp(context: Context, before?: Routes): Promise<Api> {
  const app: Api = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_LIMIT,
    // A passkey's id can be this long.
    routerOptions: { maxParamLength: 1400 },
    trustProxy: context.config.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new AppError(404, "not_found", "There is nothing at this address.");
  });
  await securityHeaders(app, context);
  await before?.(app, context);
  await describeApi(app);

  const mount = (parent: Api, list: Routes[]) => {
    for (const routes of list) parent.register(async (scope: Api) => routes(scope, context));
  };
  app.register(async (scope: Api) => mount(scope, PUBLIC_ROUTES), API);
  app.register(async (scope: Api) => {
    await scope.register(cookie);
    // Each answer under way has an encoder of its own, and one for brotli takes megabytes.
    await scope.register(compress, { globalDecompression: false, encodings: ["gzip"] });
    scope.addHook("onRequest", async ({ headers }, reply) => {
      reply.header("cache-control", "no-store");
      // Many clients name JSON on every call, and Fastify would refuse one that has no body.
      const hasBody = headers["transfer-encoding"] || Number(headers["content-length"]) > 0;
      if (!hasBody) delete headers["content-type"];
    });
    await guardRoutes(scope, context);
    mount(scope, PRIVATE_ROUTES);
  }, API);
  mount(app, SITE_ROUTES);

  await app.ready();
  return app;
}
