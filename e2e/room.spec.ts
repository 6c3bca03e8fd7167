import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardSentences } from "./support/results";
import { expect, test } from "./support/test";

test.use(AT_THE_ZOCALO);

test("Acceptance check 4: Distance limit", async ({ page }) => {
  await firstVisit(page, "/results");
  await button(page, "Distance limit: Within 10 km").click();
  await page.getByRole("radio", { name: "5 km", exact: true }).click();
  await button(page, "Done").click();
  const distances = async () =>
    (await cardSentences(page)).map((card) => parseFloat(/[\d.]+ km/.exec(card)[0]));
  await expect.poll(distances).toEqual([1.2, 1.2, 4, 4, 4, 0.4]);
});

test("Acceptance check 6: Price by date", async ({ page }) => {
  await firstVisit(page, "/room/jardin-alberca");
  await expect(page.getByText("$2,400 MXN", { exact: true })).toBeVisible();
  await button(page, "Day: Today").click();
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await expect(page.getByText("Price not available for this day")).toBeVisible();
  await page.goto("/room/jardin-jacuzzi?date=2027-03-16");
  await expect(page.getByText("$860 MXN", { exact: true })).toBeVisible();
  await page.goto("/room/luna-cerrada");
  await expect(page.getByText("No longer available")).toBeVisible();
});

test("Acceptance check 10: Route without the navigation app", async ({ page }) => {
  await firstVisit(page, "/room/luna-jacuzzi");
  const opened = [];
  await page.exposeFunction("noteLink", (link) => void opened.push(link));
  await page.evaluate("window.open = window.noteLink; undefined");
  await button(page, "Route").click();
  await button(page, "Ride").click();
  await expect.poll(() => opened.length).toBe(2);
  expect(opened[0]).toBe("https://waze.com/ul?ll=19.4326%2C-99.1446&navigate=yes");
  expect(JSON.parse(new URL(opened[1]).searchParams.get("drop[0]")).addressLine1).toBe(
    "Peña & Niño #45, Col. Juárez",
  );
});
