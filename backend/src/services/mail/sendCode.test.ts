import { expect, onTestFinished, test } from "vitest";
import { startMailServer } from "../../../test/mailServer";
import { clientOf, codeIn } from "../../testing/members";
import { createTestApp } from "../../testing/testApp";

test("a code sent by SMTP signs in, and a mail server that is down gives a clear error", async () => {
  const server = await startMailServer();
  const mails = server.received;
  const backend = await createTestApp({ env: { SMTP_URL: server.url } });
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

  await server.stop();
  expect((await guest.post("/auth/email-code", { email })).json().code).toBe("mail_unavailable");
});
