import { SMTPServer } from "smtp-server";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { clientOf, codeIn } from "../../testing/members";
import { createTestApp } from "../../testing/testApp";

test("a code sent by SMTP signs in, and a mail server that is down gives a clear error", async () => {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => done(null, void mails.push(mail))),
  });
  await new Promise((listening) => server.listen(0, "127.0.0.1", listening));
  const backend = await createTestApp({
    env: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}` },
  });
  onTestFinished(() => backend.close());
  const guest = clientOf(backend.app);
  const email = "ana@example.mx";

  expect((await guest.post("/auth/email-code", { email })).statusCode).toBe(202);
  expect(mails[0]).not.toMatch(/love|hotel/i);
  const ageConfirmedAt = new Date(backend.clock.now()).toISOString();
  const signedIn = await guest.post("/auth/email-code", {
    email,
    code: codeIn(mails[0]),
    ageConfirmedAt,
  });
  expect(signedIn.json().user.email).toBe(email);

  await new Promise((closed) => server.close(closed));
  expect((await guest.post("/auth/email-code", { email })).json().code).toBe("mail_unavailable");
});
