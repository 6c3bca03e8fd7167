import { expect, test } from "vitest";
import { setDemo } from "../src/repositories/catalogueWrites";
import { runCli } from "../src/testing/processes";
import { furnish, inside, newSettings, serving } from "./installation";

test("with the demo, following the terminal leads into the back office", async () => {
  const settings = await newSettings();
  await furnish(settings);
  await inside(settings, ({ db }) => setDemo(db, true));
  const server = await serving(settings);

  const command = (await server.saying(/(?<=`npm run -s cli -- )[^`]+(?=`)/)).split(" ");
  expect(await runCli(command, settings)).toMatchObject({ status: 0 });
  const email = command.at(-1);
  await server.call("POST", "/auth/email-code", {}, { email });
  const code = await server.saying(/(?<=code.*)\b\d{6}\b/i);
  const ageConfirmedAt = new Date().toISOString();
  const { body } = await server.call(
    "POST",
    "/auth/email-code",
    {},
    { email, code, ageConfirmedAt },
  );
  expect(
    await server.get("/editor/overview", { authorization: `Bearer ${body.token}` }),
  ).toMatchObject({ demo: true });
});
