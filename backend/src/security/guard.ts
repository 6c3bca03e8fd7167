import rateLimit from "@fastify/rate-limit";
import { MEMBER_ID_HEADER, SERVER_TIME_HEADER } from "@lhf/domain/memberApi";
import type { FastifyRequest } from "fastify";
import type { Routes } from "../routes/api";
import { resumeSession, type Session } from "../services/auth/sessions";
import { Refusal } from "../services/refusals";
import { isCrossSite } from "./sameSite";
import { cookieToken } from "./sessionCookie";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every private route but the sign-ins. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** The route is open to guests, because it is how they sign in. */
    signsIn?: boolean;
  }
}

const EDITOR_ROUTES = "/api/v1/editor";

const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

/** Every route in this scope needs a member, and an editor if it lies under /editor. */
export const guardRoutes: Routes = async (api, context) => {
  const { config, clock } = context;
  await api.register(rateLimit, { global: false });
  const countSignIn = api.createRateLimit({
    max: config.rateLimits.signIn,
    timeWindow: "1 minute",
  });
  const countWrite = api.createRateLimit({ max: config.rateLimits.write, timeWindow: "1 minute" });

  async function admitWrite(request: FastifyRequest) {
    // Another site can make a browser send its cookie, but not a header.
    if (!bearerToken(request) && isCrossSite(config, request)) throw new Refusal("cross_site");
    const usage = await (request.routeOptions.config.signsIn ? countSignIn : countWrite)(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Refusal("rate_limited", {
        message: `A network address may send ${usage.max} such requests a minute.`,
        retryInSeconds: usage.ttlInSeconds,
      });
    }
  }

  async function sessionOf(request: FastifyRequest) {
    const token = bearerToken(request) ?? cookieToken(request);
    const session = token && (await resumeSession(context, token));
    if (!session) throw new Refusal("unauthenticated");
    const meantFor = request.headers[MEMBER_ID_HEADER.toLowerCase()];
    if (meantFor && meantFor !== session.account.id) throw new Refusal("unauthenticated");
    return session;
  }

  api.decorateRequest("session");

  // Tells the API's documentation where to send a token.
  api.addHook("onRoute", (route) => {
    if (!route.config?.signsIn) route.schema = { ...route.schema, security: [{ session: [] }] };
  });

  api.addHook("onRequest", async (request, reply) => {
    reply.header(SERVER_TIME_HEADER, new Date(clock.now()).toISOString());
    if (request.method !== "GET" && request.method !== "HEAD") await admitWrite(request);
    const { url, config: route } = request.routeOptions;
    if (route.signsIn) return;
    request.session = await sessionOf(request);
    if (url?.startsWith(EDITOR_ROUTES) && !request.session.account.isEditor) {
      throw new Refusal("not_editor");
    }
  });

  api.addHook("onError", async (_request, reply, error) => {
    if (error instanceof Refusal && error.retryInSeconds) {
      reply.header("retry-after", error.retryInSeconds);
    }
  });
};
