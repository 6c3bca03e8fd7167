import { button, firstVisit, onServer, signIn, startAsMember } from "./support/member";
import { expect, test } from "./support/test";

const RESULTS = "/results?desires=jacuzzi";
const heart = (page, room = "Suite Luna") =>
  page.getByRole("checkbox", { name: `Favourite ${room}` });

async function openResults(page) {
  await page.goto(RESULTS);
  await heart(page).waitFor();
}

test("Acceptance check 7: Guest saving", async ({ page, standIn }) => {
  await firstVisit(page, RESULTS);
  await heart(page).click();
  await expect(page.getByRole("heading", { name: "Account" })).toBeVisible();
  await signIn(page, standIn);
  await expect(heart(page)).toBeChecked();
  await page.goto("/favourites");
  await expect(button(page, "Remove Suite Luna")).toBeVisible();
});

test("Acceptance check 9: Offline favourite", async ({
  page,
  context,
  browser,
  standIn,
  watchdog,
}) => {
  await startAsMember(page, standIn);
  await openResults(page);
  await context.setOffline(true);
  await heart(page).click();
  await expect(heart(page)).toBeChecked();
  await expect(page.getByText("1 change waiting to be sent")).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => onServer(page, "favourites")).toMatchObject([{ roomId: "luna-jacuzzi" }]);
  await page.reload();
  await expect(heart(page)).toBeChecked();

  const fresh = await browser.newContext({ baseURL: standIn.url });
  watchdog.watch(fresh);
  const other = await fresh.newPage();
  await startAsMember(other, standIn, "ANA@example.mx ");
  await other.goto("/favourites");
  await expect(button(other, "Remove Suite Luna")).toBeVisible();
  await fresh.close();
});

test("a 401 opens Account, and the heart lands after sign-in", async ({
  page,
  context,
  standIn,
}) => {
  await startAsMember(page, standIn);
  await openResults(page);
  await page.waitForLoadState("networkidle");
  await context.clearCookies();
  await heart(page).click();
  await expect(page.getByText(/session ended with 1 change unsent/)).toBeVisible();
  await signIn(page, standIn);
  await expect(heart(page)).toBeChecked();
  expect(await onServer(page, "favourites")).toHaveLength(1);
});

test("two tabs share one queue through a 503, and one sign-out", async ({
  page,
  context,
  standIn,
}) => {
  await startAsMember(page, standIn);
  const tab = await context.newPage();
  await Promise.all([openResults(page), openResults(tab)]);
  await standIn.fault({ path: "/me/favourites", method: "POST", fail: 503 });
  await heart(page).click();
  await heart(tab, "Villa Jacuzzi").click();
  await expect(heart(tab)).toBeChecked();
  await expect(page.getByText("2 changes waiting to be sent")).toBeVisible();
  await standIn.clearFaults();
  await expect.poll(() => onServer(page, "favourites")).toHaveLength(2);
  await expect(tab.getByText(/waiting to be sent/)).toBeHidden();

  await page.goto("/settings");
  await button(page, "Sign out").click();
  await expect(heart(tab)).not.toBeChecked();
});

test("a swipe removes a favourite, and Undo brings it back", async ({ page, standIn }) => {
  await startAsMember(page, standIn);
  await openResults(page);
  await heart(page).click();
  await page.goto("/favourites");
  // The row is drawn again once the gestures' code is in.
  await page.waitForLoadState("networkidle");
  const { x, y } = await page.getByText("Suite Luna").boundingBox();
  await page.mouse.move(x + 140, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 60, y + 10, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText("No favourites yet")).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Remove Suite Luna")).toBeVisible();
});
