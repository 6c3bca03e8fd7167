import { expectAccessible } from "./support/axe";
import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, waitForDistances } from "./support/results";
import { expect, test } from "./support/test";

test.use(AT_THE_ZOCALO);

const CLUSTER = /venues, zoom in$/;
const SHARED_SPOT = "2 rooms in 2 venues on one spot";

const layout = (page, name) => page.getByRole("radio", { name });
const preview = (page) => page.getByTestId("pin-preview");

async function openResults(page, search = "order=price") {
  await firstVisit(page, `/results?${search}`);
  await waitForDistances(page);
}

async function openMap(page, search?) {
  await openResults(page, search);
  await layout(page, "Map").click();
}

const roomsOnPins = (page) =>
  page
    .getByTestId("map-pin")
    .evaluateAll((pins) =>
      pins.reduce((sum, pin) => sum + Number(/(\d+) room/.exec(pin.ariaLabel)[1]), 0),
    );

test("Acceptance check 11: Layout view", async ({ page }) => {
  await openMap(page);
  await expect(button(page, CLUSTER)).toBeInViewport();
  await expect(page.getByRole("img", { name: "You are here" })).toBeInViewport();

  await page.reload();
  await expect(layout(page, "Map")).toBeChecked();
  await expect(button(page, CLUSTER)).toBeInViewport();
});

test("a cluster parts, and the map is as it was left after visiting a room", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openMap(page);
  await button(page, CLUSTER).click();
  const luna = button(page, "Hotel Luna, 2 rooms from $700 MXN");
  await luna.click();
  await expect(preview(page)).toContainText("Cabina Neón");
  await button(page, "Next room").click();
  const before = await luna.boundingBox();

  await page.getByTestId("room-card").click();
  await expect(page).toHaveURL(/room\/luna-jacuzzi/);
  await page.goBack();

  await expect(preview(page)).toContainText("Suite Luna");
  await expect.poll(() => luna.boundingBox()).toEqual(before);
});

test("a keyboard reaches both venues on one spot, and returns to the pin", async ({ page }) => {
  await openMap(page, "desires=private-garage");
  await button(page, SHARED_SPOT).press("Enter");
  await expect(preview(page)).toBeFocused();
  await expect(preview(page)).toContainText("Motel Gemelo");
  await expectAccessible(page);
  await page.keyboard.press("ArrowRight");
  await expect(preview(page)).toContainText("Motel Jardín");
  await page.keyboard.press("Escape");
  await expect(button(page, SHARED_SPOT)).toBeFocused();
});

test("a swipe turns the preview's page, and does not open the room", async ({ page }) => {
  await openMap(page, "desires=private-garage");
  await button(page, SHARED_SPOT).click();
  await expect(preview(page)).toContainText("Motel Gemelo");
  const { x, y } = await preview(page).getByTestId("room-card").boundingBox();
  await page.mouse.move(x + 250, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 60, { steps: 8 });
  await page.mouse.up();
  await expect(preview(page)).toContainText("Motel Jardín");
  await expect(preview(page)).toBeVisible();
  await expect(page).toHaveURL(/\/results/);
});

test("dragging moves the map, and Recentre brings it back", async ({ page }) => {
  await openMap(page, "desires=private-garage");
  const offset = async () => (await button(page, SHARED_SPOT).boundingBox()).x;
  const opening = await offset();
  await page.mouse.move(200, 760);
  await page.mouse.down();
  await page.mouse.move(140, 760, { steps: 6 });
  await page.waitForTimeout(200);
  await page.mouse.up();
  await expect.poll(offset).toBeLessThan(opening - 40);
  await button(page, "Recentre the map").click();
  await expect.poll(async () => Math.abs((await offset()) - opening)).toBeLessThan(3);
});

test("opened for the first time offline, it still has its base and pins", async ({
  page,
  context,
  watchdog,
}) => {
  watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
  await page.route("**/api/v1/basemap", (route) => route.abort());
  const chunk = page.waitForEvent("requestfinished", (request) => /LeafletMap/.test(request.url()));
  await openResults(page);
  await chunk;
  await context.setOffline(true);
  await layout(page, "Map").click();

  await expect(button(page, CLUSTER)).toBeVisible();
  const colours = await page.getByTestId("basemap").evaluate((canvas) => {
    const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
    return new Set(new Uint32Array(data.buffer)).size;
  });
  expect(colours).toBeGreaterThan(100);
});

test("when the map's code cannot be fetched, the list stands in until Retry", async ({
  page,
  watchdog,
}) => {
  watchdog.allow(/LeafletMap|ERR_FAILED/);
  await page.route(/LeafletMap/, (route) => route.abort());
  await openMap(page);
  await expect(page.getByText("The map didn't load")).toBeVisible();
  await expect(page.getByTestId("room-card").first()).toBeVisible();
  await page.unroute(/LeafletMap/);
  await button(page, "Retry").click();
  await expect(button(page, CLUSTER)).toBeVisible();
});

test.describe("with the demo", () => {
  test.use({ scenario: { catalogue: "demo" } });

  test("the pins hold as many rooms as the list", async ({ page }) => {
    await openResults(page, "desires=jacuzzi");
    const count = parseInt(await page.getByRole("heading", { name: /\d+ rooms/ }).innerText());
    expect(count).toBeGreaterThan(100);
    await layout(page, "Map").click();
    await expect.poll(() => roomsOnPins(page)).toBe(count);
  });
});
