import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { runCli } from "../src/testing/processes";
import { lines } from "../src/testing/sheets";
import { temporaryFolder } from "../src/testing/temporaryFolder";
import { newSettings, serving } from "./installation";

const EXAMPLES = join(import.meta.dirname, "../../docs/examples");

test("the commands import the examples and export them, without a server and through one", async () => {
  const settings = await newSettings();
  const folder = temporaryFolder({
    "negative.csv": lines("room_id,date,stay_hours,amount", "penon-neon,2027-03-20,4,-5"),
    "phones.csv": lines("id,phone", "ambar,"),
    // Enough prices for the workbook to be written and read in another thread.
    "years.csv": lines(
      "room_id,date,until,stay_hours,amount",
      ...[30, 32, 34, 36, 38, 40, 42, 44, 46, 48, 50, 52].map(
        (year) => `penon-neon,20${year}-01-01,20${year + 1}-12-31,4,777`,
      ),
    ),
  });
  const cli = (...args) => runCli(args, settings, folder);

  expect(await cli("import", EXAMPLES)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining("Prices: 143 added"),
  });

  const server = await serving(settings);
  expect(await cli("import", "years.csv", "negative.csv")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      "negative.csv, row 2, column amount: The price “-5” is negative.",
    ),
  });
  expect(await cli("import", "phones.csv", "--dry-run")).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/“ambar” loses “55 5555 0101”[^]*add --allow-clear/),
  });
  expect(await cli("import", "years.csv", "phones.csv", "--allow-clear")).toMatchObject({
    status: 0,
  });
  await expect
    .poll(async () => (await server.get("/rooms/penon-neon?date=2031-05-05")).room.prices)
    .toEqual([{ stayHours: 4, amountCents: 777_00 }]);

  expect(await cli("export", "out", "--format", "xlsx")).toMatchObject({ status: 0 });
  expect(readdirSync(join(folder, "out"))).toContain("prices.xlsx");
  expect(await cli("export", "out")).toMatchObject({ status: 1 });
  const { stdout } = await cli("import", "out");
  expect(stdout.match(/(?<=: 0 added, 0 changed, )\d+/g)).toEqual(["22", "3", "4", "8909"]);
});
