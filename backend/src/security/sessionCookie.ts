import type { FastifyReply, FastifyRequest } from "fastify";
import type { Config } from "../config/config";

const NAME = "sid";
/** The longest that browsers allow. The server decides when the session really ends. */
const MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

/** The path keeps it off photos and pages. */
const attributes = (config: Config) =>
  ({
    path: "/api/v1",
    httpOnly: true,
    sameSite: "strict",
    secure: config.publicUrl?.startsWith("https:"),
  }) as const;

export const cookieToken = (request: FastifyRequest) => request.cookies[NAME];

export const setSessionCookie = (config: Config, reply: FastifyReply, token: string) =>
  reply.setCookie(NAME, token, { ...attributes(config), maxAge: MAX_AGE_SECONDS });

export const clearSessionCookie = (config: Config, reply: FastifyReply) =>
  reply.clearCookie(NAME, attributes(config));
