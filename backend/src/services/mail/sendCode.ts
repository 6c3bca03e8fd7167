import type { Language } from "@lhf/domain/memberApi";
import { NEUTRAL_NAME } from "../../config/signInSettings";
import type { Context } from "../../context";
import { Refusal } from "../refusals";
import { CODE_MESSAGES } from "./codeMessage";
import { writeToOutbox } from "./outbox";

/** Short enough that the app hears of a silent mail server before it gives up itself. */
const SMTP_TIMEOUTS = {
  dnsTimeout: 4_000,
  connectionTimeout: 4_000,
  greetingTimeout: 6_000,
  socketTimeout: 8_000,
};
/** The enhanced status codes for a mailbox or domain that does not exist. */
const NO_SUCH_ADDRESS = /^5\d\d[ -]5\.1\.[1-3]\b/;

type CodeMail = { to: string; code: string; language: Language; serial: number };

export async function sendCode({ config, clock, log }: Context, mail: CodeMail) {
  // On first use, to keep the server's start short.
  const { createTransport } = await import("nodemailer");
  const { hostname } = new URL(config.publicUrl ?? "http://localhost");
  const message = {
    from: { name: NEUTRAL_NAME, address: config.mailFrom ?? `no-reply@${hostname}` },
    to: mail.to,
    headers: { "Auto-Submitted": "auto-generated" },
    ...CODE_MESSAGES[mail.language](mail.code),
  };

  if (config.smtpUrl) {
    try {
      await createTransport({ url: config.smtpUrl, ...SMTP_TIMEOUTS }).sendMail(message);
    } catch (error) {
      if (NO_SUCH_ADDRESS.test((error as { response?: string }).response ?? "")) {
        throw new Refusal("invalid", {
          message: "The mail server knows no such address.",
          fields: { email: "invalid" },
        });
      }
      log.error({ err: error }, "The mail server at SMTP_URL did not take a sign-in code");
      throw new Refusal("mail_unavailable");
    }
  } else if (config.production) {
    throw new Refusal("mail_unavailable");
  } else {
    const composed = await createTransport({ streamTransport: true, buffer: true }).sendMail(
      message,
    );
    await writeToOutbox(config.dataDir, {
      ...mail,
      sentAt: clock.now(),
      message: composed.message as Buffer,
    });
    if (config.logLevel !== "silent") console.log(`Sign-in code: ${mail.code}`);
  }
}
