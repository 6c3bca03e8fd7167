import { expectAccessible } from "./support/axe";
import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO } from "./support/results";
import { expect, test } from "./support/test";

test.use({ ...AT_THE_ZOCALO, viewport: { width: 320, height: 844 } });

const pick = (page, name) => page.getByRole("checkbox", { name: `Compare ${name}` });
const prices = (page) => page.getByRole("cell", { name: /^Price/ });

test("rooms picked in each layout stand side by side at 320 px", async ({ page }) => {
  await firstVisit(page, "/results?desires=jacuzzi");
  await pick(page, "Villa Alberca").click();
  await page.getByRole("radio", { name: "Grid" }).click();
  await pick(page, "Suite Vapor").click();
  await page.getByRole("radio", { name: "Map" }).click();
  await page.getByRole("button", { name: /\$900/ }).click();
  await pick(page, "Suite Luna").click();
  await page.getByRole("radio", { name: "List" }).click();
  await pick(page, "Villa Jacuzzi").click();
  await expect(page.getByText("You can compare up to 3 rooms")).toBeVisible();

  await button(page, "Compare").click();
  await expect(prices(page)).toHaveText(["$2,400", "$1,250.50", "$900"]);
  for (const cell of await page.getByRole("cell").all()) {
    const { x, width } = await cell.boundingBox();
    expect(x + width).toBeLessThanOrEqual(320);
    expect(await cell.evaluate((box) => box.scrollWidth <= box.clientWidth)).toBe(true);
  }
  await expectAccessible(page);

  await button(page, "Remove Suite Vapor from the comparison").click();
  await button(page, "Day: Today").click();
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await expect(prices(page)).toHaveText(["Price not available for this day", "$910"]);
  await page.reload();
  await page.getByRole("link", { name: /^Suite Luna/ }).click();
  await expect(page.getByText("$910 MXN", { exact: true })).toBeVisible();
});
