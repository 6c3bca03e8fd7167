import { resolve } from "node:path";
import { z } from "zod";
import { OperatorError } from "../errors";
import { signInConfig, signInSettings } from "./signInSettings";
import { BACK_OFFICE_DIR, WEB_APP_DIR } from "../paths";

const LOOPBACK_NAMES = ["localhost", "127.0.0.1", "[::1]"];
const PORT_RULE = "must be a whole number from 0 to 65535";

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}`, abort: true });

const publicUrl = address(/^https?$/, "https://rooms.example.com")
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === "https:" || LOOPBACK_NAMES.includes(url.hostname),
    "must start with https://",
  )
  .refine((url) => url.href === `${url.origin}/`, "must hold no path, query or password")
  .transform((url) => url.origin);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])],
  "must list addresses or ranges, such as 10.0.0.5,10.1.0.0/16",
);

const settings = z.object({
  ...signInSettings.shape,
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65_535, PORT_RULE)
    .default(8080),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: address(/^postgres(ql)?$/, "postgres://user:password@host/name").optional(),
  PUBLIC_URL: publicUrl.optional(),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@host").optional(),
  BASEMAP_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddress))
    .default(["loopback"]),
  WEB_APP_DIR: z.string().default(WEB_APP_DIR),
  BACK_OFFICE_DIR: z.string().default(BACK_OFFICE_DIR),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info")
    .default("warn"),
});

export const SETTING_NAMES = Object.keys(settings.shape);

export type Config = ReturnType<typeof readConfig>;

/** Checks the settings. An empty one counts as absent. */
export function readConfig(environment: Record<string, string | undefined>) {
  const given = SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]);
  const { data: env, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new OperatorError(problems.join(" "));
  }
  const production = env.PUBLIC_URL !== undefined;
  return {
    ...signInConfig(env),
    production,
    port: env.PORT,
    host: env.HOST ?? (production ? "0.0.0.0" : "localhost"),
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    /** An origin, with no final slash. */
    publicUrl: env.PUBLIC_URL,
    smtpUrl: env.SMTP_URL,
    basemapFile: env.BASEMAP_FILE && resolve(env.BASEMAP_FILE),
    trustedProxies: env.TRUSTED_PROXIES,
    webAppDir: resolve(env.WEB_APP_DIR),
    backOfficeDir: resolve(env.BACK_OFFICE_DIR),
    logLevel: env.LOG_LEVEL,
  };
}
