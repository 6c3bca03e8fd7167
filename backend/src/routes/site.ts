import { existsSync, readFileSync } from "node:fs";
import { basename, extname, join, posix } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyReply } from "fastify";
import { pageHeaders } from "../security/headers";
import { photosDir } from "../services/photos";
import type { Api, Routes } from "./api";

const FOREVER = "public, max-age=31536000, immutable";
const NAMED_BY_CONTENT = /_(expo|next)[\\/]static[\\/]|[0-9a-f]{32}[^\\/]*$/;
const PHOTO_FILE = /^[0-9a-f]+-[a-z]+\.webp$/;
const HIDDEN = { schema: { hide: true } };

type Wildcard = { Params: { "*": string } };

function setSiteHeaders(reply: FastifyReply, sentFile: string) {
  const file = sentFile.replace(/\.(br|gz)$/, "");
  reply.header("cache-control", NAMED_BY_CONTENT.test(file) ? FOREVER : "no-cache");
  if (file.endsWith(".html")) reply.headers(pageHeaders(readFileSync(file, "utf8")));
  // A service worker runs under the policy that came with its script.
  if (basename(file) === "sw.js") reply.header("content-security-policy", "default-src 'self'");
}

// No validators from a file's time and size: every release of a package carries the same time.
const sendFilesFrom = (scope: Api, root: string) =>
  scope.register(fastifyStatic, {
    root,
    serve: false,
    suppressWarning: true,
    preCompressed: true,
    etag: false,
    lastModified: false,
    cacheControl: false,
    setHeaders: setSiteHeaders,
  });

/** A single page: every address that is not a file's is one of the app's screens. */
export const webAppRoutes: Routes = async (app, { config }) => {
  await sendFilesFrom(app, config.webAppDir);
  app.get<Wildcard>("/*", HIDDEN, (request, reply) => {
    const path = request.params["*"];
    if (/^(api|photos|\.well-known)(\/|$)/.test(path)) return reply.callNotFound();
    // A room's id may hold a dot, so a browser that asks for a page gets one whatever the ending.
    const wantsPage = request.headers.accept?.includes("text/html") && extname(path) !== ".html";
    return reply.sendFile(extname(path) && !wantsPage ? path : "index.html");
  });
};

/** One exported page for each folder. */
export const backOfficeRoutes: Routes = async (app, { config }) => {
  await sendFilesFrom(app, config.backOfficeDir);
  app.get("/editor", HIDDEN, (_request, reply) => reply.redirect("/editor/"));
  app.get<Wildcard>("/editor/*", HIDDEN, (request, reply) => {
    const path = request.params["*"];
    if (extname(path)) return reply.sendFile(path);
    const page = posix.join("/", path, "index.html");
    if (existsSync(join(config.backOfficeDir, page))) return reply.sendFile(page);
    return reply.code(404).sendFile("404.html");
  });
};

export const photoRoutes: Routes = async (app, { config }) => {
  await app.register(fastifyStatic, {
    root: photosDir(config.dataDir),
    serve: false,
    suppressWarning: true,
    maxAge: "1y",
    immutable: true,
  });
  app.get<Wildcard>("/photos/*", HIDDEN, ({ params: { "*": file } }, reply) =>
    PHOTO_FILE.test(file) ? reply.sendFile(file) : reply.callNotFound(),
  );
};
