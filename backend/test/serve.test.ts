import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFileSync, statSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { setDemo } from "../src/repositories/catalogueWrites";
import { freePort } from "../src/testing/postgresCluster";
import { runCli } from "../src/testing/processes";
import { furnish, inside, newSettings, ON_POSTGRES, serving } from "./installation";

const refusal = (words: string) => ({
  status: 1,
  stdout: "",
  stderr: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)),
});

test("what stops a start is said in one line", async () => {
  const settings = await newSettings();
  const serve = (more: object) => runCli(["serve"], { ...settings, ...more });
  const production = { PUBLIC_URL: "https://rooms.example.com" };

  expect(await serve({ PORT: "http" })).toEqual(refusal("PORT must be"));
  expect(await serve(production)).toEqual(refusal("needs SMTP_URL"));
  expect(await serve({ DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/none` })).toEqual(
    refusal("Cannot connect to DATABASE_URL"),
  );
  await inside(settings, ({ db }) => setDemo(db, true));
  expect(await serve({ ...production, SMTP_URL: "smtp://127.0.0.1:1" })).toEqual(
    refusal("holds the demo"),
  );

  const other = await newSettings();
  const { port } = new URL((await serving(other)).url);
  expect(await serve({ PORT: port })).toEqual(refusal(`Port ${port} is in use`));
  if (!ON_POSTGRES) expect(await serve(other)).toEqual(refusal("in use by another process"));
});

test("the demo never joins a real catalogue, and the stand-in's controls are absent", async () => {
  const settings = await newSettings();
  await furnish(settings);
  const server = await serving(settings, "--demo");
  expect((await server.get("/rooms")).demo).toBe(false);
  expect((await fetch(`${server.url}/stand-in/reset`, { method: "POST" })).status).toBe(404);
});

test("a shutdown finishes the request under way", async () => {
  const settings = await newSettings();
  const [member] = await furnish(settings);
  const server = await serving(settings);
  const write = request(`${server.url}/api/v1/me/favourites`, {
    method: "POST",
    headers: { ...member, "content-type": "application/json", expect: "100-continue" },
  });
  await once(write, "continue");

  const ended = server.stop();
  await expect.poll(() => server.get("/health").catch(() => "closed")).toBe("closed");
  const [answer] = await once(
    write.end(JSON.stringify({ id: randomUUID(), roomId: "luna-neon" })),
    "response",
  );
  expect(answer.statusCode).toBe(200);
  expect(await ended).toMatchObject({ status: 0, stderr: "" });
});

describe.skipIf(ON_POSTGRES)("with the embedded database", () => {
  test("a command gives the same result through a server as by itself", async () => {
    const settings = await newSettings();
    const server = await serving(settings);
    expect((await runCli(["editor", "add", "eva@example.mx"], settings)).status).toBe(0);
    const listed = await runCli(["editor", "list"], settings);
    const refused = await runCli(["editor", "add", "nobody"], settings);
    expect(listed.stdout).toContain("eva@example.mx");
    expect(refused.status).not.toBe(0);

    const door = join(settings.DATA_DIR, "server.json");
    expect(statSync(door).mode & 0o077).toBe(0);
    const { port } = JSON.parse(readFileSync(door, "utf8"));
    expect((await fetch(`http://127.0.0.1:${port}`, { method: "POST" })).status).toBe(403);

    await server.stop("SIGKILL");
    expect(await runCli(["editor", "list"], settings)).toEqual(listed);
    expect(await runCli(["editor", "add", "nobody"], settings)).toEqual(refused);
  });
});
