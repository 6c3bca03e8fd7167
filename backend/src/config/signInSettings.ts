import { z } from "zod";
import { OperatorError } from "../errors";

/** What mail and password managers call the service. It gives nothing away. */
export const NEUTRAL_NAME = "Cerca";

const FINGERPRINT = /^([\dA-F]{2}:){31}[\dA-F]{2}$/;

const perMinute = (usual: number) =>
  z
    .string()
    .regex(/^[1-9]\d*$/, "must be a whole number of requests a minute")
    .transform(Number)
    .default(usual);

export const signInSettings = z.object({
  MAIL_FROM: z.email("must be a bare address such as no-reply@example.com").optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, "must be a team id and bundle id: ABCDE12345.com.example.app")
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must be a package name such as com.example.app")
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(FINGERPRINT, "must list SHA-256 fingerprints as AB:CD:…")))
    .optional(),
  SIGN_IN_RATE_LIMIT: perMinute(600),
  WRITE_RATE_LIMIT: perMinute(12_000),
});

export function signInConfig(env: z.output<typeof signInSettings>) {
  const { ANDROID_PACKAGE: packageName, ANDROID_CERT_SHA256: fingerprints } = env;
  if (!packageName !== !fingerprints) {
    throw new OperatorError("ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together.");
  }
  return {
    mailFrom: env.MAIL_FROM,
    iosAppId: env.IOS_APP_ID,
    androidApp: packageName && fingerprints ? { packageName, fingerprints } : undefined,
    /** Requests a minute from one network address to one process. */
    rateLimits: { signIn: env.SIGN_IN_RATE_LIMIT, write: env.WRITE_RATE_LIMIT },
  };
}
