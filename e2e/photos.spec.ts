import { button, firstVisit } from "./support/member";
import { expect, test } from "./support/test";

/** Moves each finger from its first point to its second, as a touch screen reports it. */
async function slide(page, ...fingers) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const pointsAt = (share) =>
    fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));
  await touch("touchStart", pointsAt(0));
  for (let step = 1; step <= 10; step++) await touch("touchMove", pointsAt(step / 10));
  await touch("touchEnd", []);
}

const viewer = (page) => page.getByRole("dialog");
const photoBox = (page) => page.getByTestId("zoomed-photo").boundingBox();
const expectPhoto = (page, box) =>
  expect
    .poll(async () => {
      const { x, width } = await photoBox(page);
      return { x: Math.round(x) + 0, width: Math.round(width) };
    })
    .toEqual(box);
const WHOLE = { x: 0, width: 390 };

test.beforeEach(async ({ page }) => {
  await firstVisit(page, "/room/luna-jacuzzi");
  await expect(page.getByText("1/2")).toBeVisible();
});

test("fingers swipe, enlarge, pinch, drag and double tap", async ({ page }) => {
  await slide(page, [340, 140, 40, 140]);
  await expect(page.getByText("2/2")).toBeVisible();
  await expect(viewer(page)).toBeHidden();

  await page.touchscreen.tap(195, 140);
  await expect(viewer(page).getByText("2/2")).toBeVisible();
  await expectPhoto(page, WHOLE);
  await slide(page, [40, 420, 340, 420]);
  await expect(viewer(page).getByText("1/2")).toBeVisible();
  await expectPhoto(page, WHOLE);

  await slide(page, [165, 420, 105, 420], [225, 420, 285, 420]);
  await expect.poll(async () => (await photoBox(page)).width).toBeGreaterThan(600);
  const { x } = await photoBox(page);
  await slide(page, [340, 420, 40, 420]);
  await expect.poll(async () => (await photoBox(page)).x).toBeLessThan(x - 50);
  await expect(viewer(page).getByText("1/2")).toBeVisible();

  await page.mouse.dblclick(195, 420);
  await expectPhoto(page, WHOLE);
  await page.mouse.dblclick(0, 420);
  await expectPhoto(page, { x: 0, width: 975 });

  await button(page, "Close").click();
  await slide(page, [195, 250, 195, 20]);
  await expect
    .poll(async () => (await page.getByTestId("photo-pager").boundingBox()).y)
    .toBeLessThan(-100);
});

test("buttons and keys do the same", async ({ page }) => {
  await button(page, "Previous photo").click();
  await expect(page.getByText("2/2")).toBeVisible();
  await button(page, "Enlarge the photo").press("Enter");
  await button(page, "Zoom in").click();
  await expectPhoto(page, { x: -195, width: 780 });
  await page.keyboard.press("ArrowLeft");
  await expectPhoto(page, { x: -115, width: 780 });
  await page.keyboard.press("-");
  await expectPhoto(page, WHOLE);
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.press("Escape");
  await expect(viewer(page)).toBeHidden();
  await expect(page.getByText("1/2")).toBeVisible();
  await expect(button(page, "Enlarge the photo")).toBeFocused();
});
