import { createHash } from "node:crypto";
import type { Routes } from "../routes/api";

/** On every answer. Pages replace the content policy with their own. */
export const securityHeaders: Routes = (app, { config }) => {
  const headers = {
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
    ...(config.publicUrl?.startsWith("https:") && {
      "strict-transport-security": "max-age=31536000",
    }),
  };
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
};

const INLINE_SCRIPT = /<script\b[^>]*>([^]*?)<\/script>/g;

/** Allows the page's own inline scripts by their hashes, and nothing from another host. */
export function pageHeaders(html: string) {
  const hashes = [...html.matchAll(INLINE_SCRIPT)]
    .filter(([, code]) => code)
    .map(([, code]) => `'sha256-${createHash("sha256").update(code!).digest("base64")}'`);
  return {
    "content-security-policy": [
      "default-src 'self'",
      ["script-src 'self'", ...new Set(hashes)].join(" "),
      // React Native for Web writes its styles at run time.
      "style-src 'self' 'unsafe-inline'",
      "img-src 'self' data: blob:",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'self'",
      "frame-ancestors 'none'",
    ].join("; "),
    "cross-origin-opener-policy": "same-origin",
    "permissions-policy": "camera=(), microphone=(), browsing-topics=()",
  };
}
