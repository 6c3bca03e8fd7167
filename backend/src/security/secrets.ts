import { createHash, randomBytes, randomInt } from "node:crypto";
import { CODE_DIGITS } from "@lhf/domain/memberApi";

/** What the database holds in place of a token, a code or an address that nobody has proven. */
export const digest = (secret: string) => createHash("sha256").update(secret).digest("hex");

export const newToken = () => randomBytes(32).toString("base64url");

export const newEmailCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
