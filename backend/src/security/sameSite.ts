import type { FastifyRequest } from "fastify";
import type { Config } from "../config/config";
import { AppError } from "../errors";

/** The site's own origin. Outside production it is whichever one the request was sent to. */
export function siteOrigin(config: Config, request: FastifyRequest) {
  const address = config.publicUrl ?? `${request.protocol}://${request.host}`;
  if (!URL.canParse(address)) throw new AppError(400, "bad_request", "The Host is not valid.");
  return new URL(address).origin;
}

/** Browsers say where a request comes from. Apps and scripts do not, and hold nobody's cookies. */
export function isCrossSite(config: Config, request: FastifyRequest) {
  const { origin, "sec-fetch-site": fetchSite } = request.headers;
  if (fetchSite) return fetchSite !== "same-origin" && fetchSite !== "none";
  return origin !== undefined && origin !== siteOrigin(config, request);
}
