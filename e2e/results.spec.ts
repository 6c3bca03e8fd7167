import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardSentences, waitForDistances } from "./support/results";
import { expect, test } from "./support/test";

test.use({ ...AT_THE_ZOCALO, scenario: { catalogue: "demo" } });

for (const layout of ["List", "Grid"]) {
  test(`${layout}: few cards are mounted, and coming back from a room restores the place`, async ({
    page,
  }) => {
    await firstVisit(page, "/results?desires=jacuzzi");
    await waitForDistances(page);
    await page.getByRole("radio", { name: layout }).click();
    await page.getByTestId("room-card").first().waitFor();
    const linkInView = () =>
      page.evaluate(
        () =>
          document.elementFromPoint(100, 500)?.closest("[role=link]")?.ariaLabel ??
          document.elementFromPoint(100, 530)?.closest("[role=link]")?.ariaLabel,
      );
    const atTheTop = await linkInView();

    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(2000);
    const scrolledTo = await linkInView();
    expect(scrolledTo).not.toBe(atTheTop);
    expect(await page.getByTestId("room-card").count()).toBeLessThan(40);

    await page.getByRole("link", { name: scrolledTo }).click();
    await expect(page).toHaveURL(/\/room\//);
    await page.goBack();
    await expect.poll(linkInView).toBe(scrolledTo);
  });
}

const pricesOf = (sentences) =>
  sentences.map((sentence) => Number(sentence.match(/\$([\d,.]+)/)[1].replace(",", "")));

async function sortByPrice(page) {
  await button(page, "Sort by: Distance").press("Enter");
  await page.getByRole("radio", { name: "Price" }).press("Space");
}

test("a new order starts at the top, and reaches the cards out of view", async ({ page }) => {
  await firstVisit(page, "/results?desires=jacuzzi");
  await page.getByTestId("room-card").first().hover();
  await page.mouse.wheel(0, 3000);
  await sortByPrice(page);
  await expect(page).toHaveURL(/order=price/);
  await expect(async () => {
    const prices = pricesOf(await cardSentences(page));
    expect(prices.length).toBeGreaterThan(8);
    expect(prices).toEqual([...prices].sort((a, b) => a - b));
  }).toPass();

  const [cheapest] = await cardSentences(page);
  await expect(page.getByRole("link", { name: cheapest })).toBeInViewport();
  await page.reload();
  await expect.poll(async () => (await cardSentences(page))[0]).toBe(cheapest);
});

test("the Tab key meets every card in the order shown, though cards are recycled", async ({
  page,
}) => {
  await firstVisit(page, "/results?desires=jacuzzi");
  await sortByPrice(page);
  await expect(page).toHaveURL(/order=price/);
  await page.getByRole("link", { name: (await cardSentences(page))[0] }).focus();

  const met = [];
  while (met.length < 25) {
    const { sentence, top } = await page.evaluate(() => ({
      sentence: document.activeElement.ariaLabel,
      top: document.activeElement.closest("[style*=top]").offsetTop,
    }));
    met.push({ sentence, top });
    // The card's link, heart, compare and route.
    for (let stop = 0; stop < 4; stop++) await page.keyboard.press("Tab", { delay: 20 });
  }
  const steps = met.slice(1).map(({ top }, at) => top - met[at].top);
  expect(steps.filter((step) => step < 100 || step > 250)).toEqual([]);
  const prices = pricesOf(met.map(({ sentence }) => sentence));
  expect(prices).toEqual([...prices].sort((a, b) => a - b));
  await page.keyboard.press("Enter");
  await expect(page).toHaveURL(/\/room\//);
});

test("list and grid hold the same rooms", async ({ page }) => {
  await firstVisit(page, "/results?desires=jacuzzi,party,centre");
  const heading = page.getByRole("heading", { name: /^\d+ rooms/ });
  await waitForDistances(page);
  await page.setViewportSize({ width: 390, height: 6000 });
  const count = parseInt(await heading.textContent());
  await expect(page.getByTestId("room-card")).toHaveCount(count);
  const listed = await cardSentences(page);
  await page.getByRole("radio", { name: "Grid" }).click();
  await expect(page.getByTestId("results-grid")).toBeVisible();
  await expect.poll(() => cardSentences(page)).toEqual(listed);
});

test("a change made just before opening a room stays out of the room's link", async ({ page }) => {
  await firstVisit(page, "/results?desires=jacuzzi");
  await page.getByTestId("room-card").first().waitFor();
  await page.getByRole("checkbox", { name: "Open now" }).evaluate(async (openNow) => {
    openNow.click();
    await new Promise(requestAnimationFrame);
    document.querySelector("[data-testid=room-card]").click();
  });
  await page.getByRole("heading", { name: "Prices" }).waitFor();
  await page.waitForTimeout(400);
  await expect(page).toHaveURL(/\/room\/[^?]+$/);
});

test("a late position does not move the rooms under the finger", async ({ page, context }) => {
  await firstVisit(page, "/results?desires=jacuzzi");
  await waitForDistances(page);
  await page.getByTestId("room-card").first().focus();
  const [nearest] = await cardSentences(page);

  await context.setGeolocation({ latitude: 19.3, longitude: -99.16 });
  await page.clock.fastForward("05:00");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  const offer = button(page, "Update results");
  await expect(offer).toBeVisible();
  expect((await cardSentences(page))[0]).toBe(nearest);
  await offer.click();
  await expect.poll(async () => (await cardSentences(page))[0]).not.toBe(nearest);
});

test("every layout shows a skeleton, then Retry, then the rooms", async ({ page, standIn }) => {
  const inEveryLayout = async (part) => {
    for (const layout of ["Grid", "Map", "List"]) {
      await page.getByRole("radio", { name: layout }).click();
      await expect(part).toBeVisible();
    }
  };
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route("**/api/v1/rooms*", (route) => held.then(() => route.continue()));
  await standIn.fault({ path: "/rooms", fail: 503 });
  await firstVisit(page, "/results?desires=jacuzzi");
  await inEveryLayout(page.getByRole("progressbar"));
  release();
  await inEveryLayout(button(page, "Retry"));
  await standIn.clearFaults();
  await button(page, "Retry").click();
  await inEveryLayout(page.getByTestId(/^(room-card|map-pin)$/).first());
});

test("a slow phone survives searches that shorten and lengthen a list being resized", async ({
  page,
  context,
}) => {
  await firstVisit(page, "/results?desires=pool,centre");
  await button(page, "Distance limit: Within 10 km").click();
  const devtools = await context.newCDPSession(page);
  await devtools.send("Emulation.setCPUThrottlingRate", { rate: 4 });

  // Each frame then brings a layout event for every cell, also while a search is being drawn.
  await page.addStyleTag({
    content: `@keyframes sway { to { margin-right: 40px } }
      [data-testid=results-list] { animation: sway 1s linear infinite alternate }`,
  });
  const mounted = () => page.getByTestId("room-card").count();
  for (let round = 0; round < 8; round++) {
    await page.getByRole("radio", { name: "2 km", exact: true }).dispatchEvent("click");
    await expect.poll(mounted).toBeLessThan(5);
    await page.getByRole("radio", { name: "20 km" }).dispatchEvent("click");
    await expect.poll(mounted).toBeGreaterThan(5);
  }
});

test("a photo that failed without signal loads when the signal is back", async ({
  page,
  context,
}) => {
  await page.route(/\/photos\//, (route) => route.abort());
  await firstVisit(page, "/results?desires=jacuzzi");
  const photos = page.getByTestId("results-list").locator("img");
  await page.getByTestId("photo-placeholder").first().waitFor();
  await page.waitForLoadState("networkidle");
  await expect(photos).toHaveCount(0);
  await context.setOffline(true);
  await page.getByText("Offline – showing saved results").last().waitFor();

  const body = '<svg xmlns="http://www.w3.org/2000/svg"/>';
  await page.route(/\/photos\//, (route) => route.fulfill({ contentType: "image/svg+xml", body }));
  await context.setOffline(false);
  // Not every card: a few of the demo's rooms have no photo.
  await expect.poll(() => photos.count()).toBeGreaterThan(4);
});
