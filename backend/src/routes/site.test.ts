import { hash } from "node:crypto";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { temporaryFolder } from "../testing/temporaryFolder";
import { createTestApp } from "../testing/testApp";

const EDITOR_PAGE = '<script src="/a.js"></script><script>start()</script>';
const SCRIPT = "_expo/static/js/web/entry-1.js";

async function site(env = {}) {
  const root = temporaryFolder({
    "web/index.html": "the app",
    [`web/${SCRIPT}`]: "code",
    [`web/${SCRIPT}.br`]: brotliCompressSync("code"),
    "web/sw.js": "the service worker",
    "office/404.html": "no such page",
    "office/index.html": "the overview",
    "office/rooms/index.html": EDITOR_PAGE,
    "office/rooms/index.html.br": brotliCompressSync(EDITOR_PAGE),
    "data/photos/00ff-thumb.webp": "a photo",
    "data/server.json": "private",
  });
  const t = await createTestApp({
    env: {
      WEB_APP_DIR: join(root, "web"),
      BACK_OFFICE_DIR: join(root, "office"),
      DATA_DIR: join(root, "data"),
      ...env,
    },
  });
  onTestFinished(t.close);
  return (url: string, headers = {}) => t.app.inject({ url, headers });
}

test("screens get their page, and missing files get 404", async () => {
  const get = await site();
  for (const url of ["/", "/results?desires=pool", "/room/luna-neon"]) {
    expect(await get(url)).toMatchObject({
      body: "the app",
      headers: { "cache-control": "no-cache" },
    });
  }
  expect((await get("/room/suite.2", { accept: "text/html,*/*" })).body).toBe("the app");
  expect((await get("/editor")).headers.location).toBe("/editor/");
  expect((await get("/editor/")).body).toBe("the overview");
  expect((await get("/editor/rooms")).body).toBe(EDITOR_PAGE);
  expect(await get("/editor/gone/")).toMatchObject({ statusCode: 404, body: "no such page" });
  for (const url of [
    "/gone.js",
    "/editor/gone.js",
    "/photos/0000-full.webp",
    "/photos/..%2Fserver.json",
    "/api/v2/rooms",
  ]) {
    const answer = await get(url);
    expect([url, answer.statusCode, answer.headers["cache-control"]]).toEqual([
      url,
      404,
      "no-store",
    ]);
  }
});

test("files named by their content are kept for ever, and sent precompressed", async () => {
  const get = await site();
  const forEver = { "cache-control": "public, max-age=31536000, immutable" };
  expect((await get(`/${SCRIPT}`, { "accept-encoding": "br" })).headers).toMatchObject({
    ...forEver,
    "content-encoding": "br",
    "content-type": expect.stringContaining("javascript"),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect((await get("/photos/00ff-thumb.webp")).headers).toMatchObject({
    ...forEver,
    "content-type": "image/webp",
  });
});

test("the service worker may fetch from this site alone, and is never kept unchecked", async () => {
  const get = await site();
  expect((await get("/sw.js")).headers).toMatchObject({
    "content-security-policy": "default-src 'self'",
    "cache-control": "no-cache",
  });
});

test("a page may run its own inline scripts and no others", async () => {
  const get = await site({
    PUBLIC_URL: "https://rooms.example.com",
    SMTP_URL: "smtp://127.0.0.1:1",
  });
  expect((await get("/editor/rooms/", { "accept-encoding": "br" })).headers).toMatchObject({
    "content-security-policy": expect.stringContaining(
      `script-src 'self' 'sha256-${hash("sha256", "start()", "base64")}';`,
    ),
    "referrer-policy": "no-referrer",
    "strict-transport-security": "max-age=31536000",
  });
});
