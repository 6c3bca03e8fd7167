import { DESKTOP, field, link, openAsEditor, picture, save, sheet } from "./support/backOffice";
import { button, firstVisit } from "./support/member";
import { cardSentences, chip } from "./support/results";
import { expect, test } from "./support/test";

test.use({ ...DESKTOP, scenario: { catalogue: "empty" } });

test("from an empty database to a room found in the app by its desires", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn);
  await link(page, "Import spreadsheets").click();
  await page
    .locator("input[type=file]")
    .setInputFiles([
      sheet(
        "hoteles.csv",
        "id;nombre;zona;lat;lon;dirección",
        "penon;Motel Peñón;Sur;19,30;-99,15;Tlalpan 1",
        "vallejo;Hotel Vallejo;Norte;19,49;-99,16;Vallejo 2",
      ),
      sheet(
        "rooms.csv",
        "id,venue_id,name,moods,attractions,stay_hours",
        'roca,penon,Suite Roca,romantic,"alberca,jacuzzi","4,12"',
        "sencilla,penon,Sencilla,romantic,,4",
        "norte,vallejo,Suite Norte,romantic,alberca,4",
      ),
    ]);
  await button(page, "Apply import").click();
  await expect(page.getByText(/^Imported\./)).toBeVisible();

  await link(page, "Rooms").click();
  const row = page.getByRole("row", { name: "Suite Roca" });
  await expect(row).toContainText("No price today");
  await link(page, "Suite Roca").click();
  await field(page, "Name").waitFor();
  await page.locator("input[type=file]").setInputFiles(await picture(page, "teal"));
  const photo = await page.getByRole("img", { name: "Photo 1" }).getAttribute("src");
  await save(page);

  await link(page, "Prices").click();
  await field(page, "4 h (MXN)").fill("$1,250.50");
  await field(page, "12 h (MXN)").fill("1800");
  await button(page, "Fill prices").click();
  await expect(page.getByText("Filled 60 days")).toBeVisible();
  await link(page, "Rooms").first().click();
  await expect(row).toContainText("Up to date");

  await firstVisit(page, "/");
  for (const label of ["Romantic", "South", "Pool"]) await chip(page, label).click();
  await page.getByRole("button", { name: /^Search/ }).click();
  await expect
    .poll(() => cardSentences(page))
    .toEqual([expect.stringMatching(/^Suite Roca, .*Motel Peñón.*\$1,250\.50/)]);
  const cover = page.locator(`img[src*="${/[0-9a-f]{16}/.exec(photo)[0]}"]`).first();
  await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
