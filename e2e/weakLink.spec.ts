import type { Page } from "@playwright/test";
import { startLink } from "./support/link";
import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardSentences } from "./support/results";
import { expect, test as base } from "./support/test";
import { Watchdog } from "./support/watchdog";
import { ENTRY_LIMIT_KB, entryKilobytes } from "./support/webBuild";

const SEARCH = "/results?desires=jacuzzi";

const test = base.extend<{ link: Awaited<ReturnType<typeof startLink>> }>({
  link: async ({ standIn }, use) => {
    const link = await startLink(standIn.url);
    await use(link);
    link.stop();
  },
  baseURL: ({ link }, use) => use(link.url),
  watchdog: async ({ link }, use) => {
    const watchdog = new Watchdog(link.url);
    await use(watchdog);
    expect(watchdog.problems).toEqual([]);
  },
});

test.use({ ...AT_THE_ZOCALO, serviceWorkers: "allow" });

/** Searches once with signal, and gives what the cards say. */
async function visitOnce(page: Page, link) {
  await firstVisit(page, SEARCH);
  await expect(page.getByTestId("room-card").first()).toHaveAccessibleName(
    /\$.*\u00a0km|\u00a0km.*\$/,
  );
  const workerState = async () => (await navigator.serviceWorker.getRegistration())?.active?.state;
  await expect.poll(() => page.evaluate(workerState)).toBe("activated");
  await link.quiet();
  return cardSentences(page);
}

test("the scripts before the first screen stay within their limit", () => {
  expect(entryKilobytes()).toBeGreaterThan(0);
  expect(entryKilobytes()).toBeLessThanOrEqual(ENTRY_LIMIT_KB);
});

test("a returning user sees results before any answer, and downloads nothing twice", async ({
  page,
  link,
}) => {
  const cards = await visitOnce(page, link);
  const paths = () => link.transfers.map(({ path }) => path);
  for (const kind of [/entry.*\.js$/, /icons.*\.woff2$/, /inter.*\.woff2$/, /^\/photos\//]) {
    expect(paths()).toContainEqual(expect.stringMatching(kind));
  }

  await page.reload();
  await link.quiet();
  expect(link.sentTwice()).toEqual([]);
  expect(paths().filter((path) => path.endsWith(".ttf"))).toEqual([]);

  link.setSignal("stalled");
  await page.reload();
  await expect.poll(() => cardSentences(page)).toEqual(cards);
});

test("with no signal at all the app opens, with its map, icons and a room", async ({
  page,
  context,
  link,
}) => {
  const cards = await visitOnce(page, link);
  link.setSignal("off");
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

  await page.goto("/");
  await page.getByText("Nearest now").waitFor();
  await page.goto(SEARCH);
  await expect.poll(() => cardSentences(page)).toEqual(cards);
  await expect(page.getByText("Offline – showing saved results")).toBeVisible();
  const fonts = () => [...document.fonts].map(({ family, status }) => `${family} ${status}`).sort();
  await expect
    .poll(() => page.evaluate(fonts))
    .toEqual([
      "Icons-All unloaded",
      "Icons-Used loaded",
      "Inter-Regular loaded",
      "Inter-SemiBold loaded",
    ]);

  await page.getByTestId("room-card").first().click();
  await expect(button(page, "Route")).toBeVisible();
  await page.goBack();
  await page.getByRole("radio", { name: "Map" }).click();
  await expect(page.locator(".leaflet-container")).toBeVisible();
});

test("the service worker keeps nothing of what was seen, and leaves the server's pages alone", async ({
  page,
  link,
}) => {
  await visitOnce(page, link);
  await page.reload();
  await page.getByTestId("room-card").first().click();
  await link.quiet();
  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/\.(js|css|woff2)$/.test(path))).toEqual(["/index.html"]);

  const answer = await page.goto("/api/v1/desires");
  expect(answer.fromServiceWorker()).toBe(false);
});

test("an icon that the build did not foresee comes from the whole font", async ({ page }) => {
  await page.goto("/");
  await button(page, "Yes").waitFor();
  const wholeFont = page.waitForResponse(/Ionicons.*\.ttf$/);
  await page
    .getByText(/^\p{Private_Use}$/u)
    .first()
    .evaluate((icon) => {
      icon.textContent = "\uf102"; // accessibility-sharp, which no screen uses
    });
  expect((await wholeFont).ok()).toBe(true);
});
