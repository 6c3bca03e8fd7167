import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** An SMTP server on loopback that keeps what it is sent, and ends at the latest with the test. */
export async function startMailServer() {
  const received: string[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => done(null, void received.push(mail))),
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const stop = () => new Promise<void>((closed) => server.close(closed));
  onTestFinished(stop);
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    received,
    stop,
  };
}
