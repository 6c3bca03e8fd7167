import { expect, test } from "vitest";
import { setDemo } from "../src/repositories/catalogueWrites";
import { runCli } from "../src/testing/processes";
import { furnish, inside, newSettings, serving } from "./installation";

test.for([
  { npm_package_name: "love-hotel-finder", prefix: "npm run -s cli --" },
  { npm_package_name: undefined, prefix: "love-hotel-finder" },
])("with the demo, $prefix from the terminal leads into the back office", async (start) => {
  const settings = { ...(await newSettings()), npm_package_name: start.npm_package_name };
  await furnish(settings);
  await inside(settings, ({ db }) => setDemo(db, true));
  const server = await serving(settings);

  const hint = await server.saying(/(?<=`)[^`]+(?=`)/);
  expect(hint).toMatch(new RegExp(`^${start.prefix} `));
  const command = hint.slice(start.prefix.length + 1).split(" ");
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
