import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { runCli } from "../src/testing/processes";

const SHEETS = {
  venues:
    "id;name;zone;lat;lon;address;mon\r\npena;Hotel Peñón Ámbar;Sur;19,35;-99,15;=Tlalpan 8;20:00-4:00\r\n",
  rooms: "id,venue_id,name,moods,attractions,stay_hours\nsuite,pena,Suite,romantic,alberca,4\n",
  prices: 'room_id,date,stay_hours,amount\nsuite,25/12/2030,4,"$1,250.50"\n',
  negative: "room_id,date,stay_hours,amount\nsuite,2030-12-25,4,700\nsuite,2030-12-26,4,-5\n",
};

test(
  "sheets as Excel saves them import, a bad one writes nothing, and an export reads back unchanged",
  { timeout: 300_000 },
  async () => {
    const folder = await mkdtemp(join(tmpdir(), "lhf-sheets-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    const cli = (...args) => runCli(args, { DATA_DIR: join(folder, "data") });
    const sheetsIn = (inside) =>
      ["venues", "rooms", "prices"].map((name) => join(inside, `${name}.csv`));
    for (const [name, text] of Object.entries(SHEETS))
      await writeFile(join(folder, `${name}.csv`), text, "latin1");

    expect(await cli("import", ...sheetsIn(folder))).toMatchObject({ status: 0 });
    const refused = await cli("import", join(folder, "negative.csv"));
    expect(refused.status).not.toBe(0);
    expect(refused.stdout + refused.stderr).toMatch(/row 3, column amount/);

    await cli("export", join(folder, "out"));
    const exported = sheetsIn(join(folder, "out"));
    const [venues, rooms, prices] = await Promise.all(
      exported.map((file) => readFile(file, "utf8")),
    );
    expect(venues).toMatch(/Hotel Peñón Ámbar.*south.*20:00-04:00/);
    expect(venues).not.toMatch(/,"?=/);
    expect(rooms).toContain("pool");
    expect(prices).toMatch(/2030-12-25,4,1250\.5\s/);
    expect(
      (await cli("import", ...exported)).stdout.match(/0 added, 0 changed, 1 unchanged/g),
    ).toHaveLength(3);
  },
);
