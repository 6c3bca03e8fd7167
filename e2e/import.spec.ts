import { readFile } from "node:fs/promises";
import { expectAccessible } from "./support/axe";
import { DESKTOP, link, openAsEditor, picture, sheet, shownInApp } from "./support/backOffice";
import { button } from "./support/member";
import { expect, test } from "./support/test";

test.use({ ...DESKTOP, scenario: { catalogue: "empty" } });

const drop = (page, ...files) => page.locator("input[type=file]").setInputFiles(files);
const cellsOf = (page, table, row) =>
  page.getByRole("table", { name: table }).getByRole("row", { name: row }).getByRole("cell");

const VENUES = sheet("hoteles.csv", "id;nombre;latitud;longitud", "pena;Hotel Peñón;19,3;-99,15");
const rooms = (attraction) =>
  sheet(
    "rooms.csv",
    "id,venue_id,name,attractions,stay_hours,photos",
    `suite,pena,Suite Ámbar,${attraction},4,red.png`,
  );

test("files are checked, mended, applied with progress, and exported", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "files/");
  const years = Array.from({ length: 30 }, (_, at) => 2027 + at);
  const prices = sheet(
    "prices.csv",
    "room_id,date,until,stay_hours,amount",
    ...years.map((year) => `suite,${year}-01-01,${year}-12-31,4,"$1,250.50"`),
  );
  await drop(page, await picture(page, "red"), VENUES, rooms("tobogán"), prices);
  await expect(cellsOf(page, "Problems", "rooms.csv")).toHaveText([
    "rooms.csv",
    "2",
    "attractions",
    /“tobogán” is not a known desire/,
  ]);
  await expect(button(page, "Apply import")).toBeDisabled();
  await expectAccessible(page);

  await drop(page, rooms("alberca"));
  await expect(cellsOf(page, "Summary", "Prices")).toHaveText(["Prices", "10,958", "0", "0", "0"]);
  await page.getByText("Notes · 1").click();
  await expect(page.getByText("“Hotel Peñón” gets the zone “South”.")).toBeVisible();
  await expectAccessible(page);
  expect(await shownInApp(page, "/rooms/suite")).toMatchObject({ code: "not_found" });

  // Phases are recorded as they are drawn. Which ones last long enough depends on the machine.
  const phases = await page.evaluateHandle(() => {
    const seen = new Set();
    const note = () => seen.add(document.querySelector("label:has(progress)")?.textContent);
    const changes = { subtree: true, childList: true, characterData: true };
    new MutationObserver(note).observe(document.body, changes);
    return seen;
  });
  await button(page, "Apply import").click();
  await expect(page.getByText("Imported.")).toBeVisible();
  expect(await phases.evaluate((seen) => [...seen].join())).toMatch(/Reading|Comparing|Saving/);
  expect((await shownInApp(page, "/rooms/suite")).room).toMatchObject({
    photos: [expect.any(String)],
    prices: [{ stayHours: 4, amountCents: 1250_50 }],
  });

  const downloading = page.waitForEvent("download");
  await link(page, "Download CSV").click();
  const download = await downloading;
  const buffer = await readFile(await download.path());
  await drop(page, { name: download.suggestedFilename(), mimeType: "application/zip", buffer });
  await expect(page.getByText("The files are in order.")).toBeVisible();
  await expect(cellsOf(page, "Summary", "Prices")).toHaveText(["Prices", "0", "0", "0", "10,958"]);
});

test.describe("in Spanish, on a narrow dark screen, over the demo", () => {
  test.use({
    locale: "es-MX",
    colorScheme: "dark",
    viewport: { width: 360, height: 800 },
    scenario: { catalogue: "demo", rooms: 12 },
  });

  test("replacing the demo and emptying a value each need a tick", async ({ page, standIn }) => {
    await openAsEditor(page, standIn, "files/");
    const apply = button(page, "Aplicar importación");
    async function applyAfter(consent) {
      await expect(page.getByLabel(consent)).toBeVisible();
      await expect(apply).toBeDisabled();
      await expectAccessible(page);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
      await page.getByLabel(consent).check();
      await apply.click();
      await expect(page.getByText("Importado.")).toBeVisible();
    }

    await drop(page, sheet("hoteles.csv", "id,nombre,lat,lon", "pena,Peñón,-99.15,19.3"));
    await expect(page.getByText("La latitud y la longitud están invertidas")).toBeVisible();
    await drop(page, sheet("hoteles.csv", "id,nombre,lat,lon,lunes", "pena,Peñón,19.3,-99.15,24h"));
    await applyAfter("Reemplazar la demostración");
    expect((await shownInApp(page, "/rooms")).rooms).toEqual([]);

    await drop(page, sheet("horario.csv", "id,lunes", "pena,"));
    await expect(page.getByText("“pena” pierde “24h”.")).toBeVisible();
    await applyAfter("Permitir vaciar valores guardados");
  });
});
