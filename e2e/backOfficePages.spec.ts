import { accessProblems, DESKTOP, field, openAsEditor, shownInApp } from "./support/backOffice";
import { expect, test } from "./support/test";

test.use(DESKTOP);

const ROOM = "?id=mirador-presidencial";

/** Each page, and what to press there for a dialog or for the fields' problems. */
const VIEWS = [
  [""],
  ["venues/"],
  ["venues/edit/?id=buho"],
  [`rooms/edit/${ROOM}`, "[aria-haspopup=dialog]"],
  ["rooms/edit/", "[type=submit]"],
  [`rooms/prices/${ROOM}`, "[type=submit]"],
  ["desires/", "tbody button"],
  ["files/"],
];

for (const [colorScheme, width, locale] of [
  ["light", 1280, "en-US"],
  ["dark", 320, "es-MX"],
] as const) {
  test.describe(() => {
    test.use({ colorScheme, locale, viewport: { width, height: 800 } });

    test(`every page is accessible and fits: ${colorScheme}, ${width} px, ${locale}`, async ({
      page,
      standIn,
    }) => {
      test.slow();
      async function check(view) {
        await expect(page.locator("h1")).toBeVisible();
        await expect(page.locator("[role=progressbar]")).toHaveCount(0);
        await page.evaluate(() =>
          Promise.allSettled(document.getAnimations().map((one) => one.finished)),
        );
        expect(await accessProblems(page), view).toEqual([]);
        expect(await page.evaluate(() => document.documentElement.scrollWidth), view).toBe(width);
      }
      await page.goto("/editor/");
      await check("sign-in");
      await openAsEditor(page, standIn);
      for (const [path, control] of VIEWS) {
        await page.goto(`/editor/${path}`);
        await check(path);
        if (!control) continue;
        await page.locator(control).first().press("Enter");
        await expect(page.locator("[role=dialog], main [role=alert]").first()).toBeVisible();
        await check(`${path} after ${control}`);
      }
    });
  });
}

test("a room is found, moved, tagged and priced with the keyboard alone", async ({
  page,
  standIn,
}) => {
  const { keyboard } = page;
  async function tabTo(role, name) {
    const target = page.getByRole(role, { name, exact: true }).first();
    await target.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS("outline-style", "solid");
    await expect(target).toBeInViewport();
  }
  async function use(role, name, keys = "\n") {
    await tabTo(role, name);
    await keyboard.type(keys);
  }

  await openAsEditor(page, standIn);
  await use("searchbox", "Search by room or venue", "suite luna");
  await use("link", "Suite Luna");
  await use("button", "Venue Hotel Luna");
  await keyboard.type("buho");
  await use("button", /^Motel Búho/);
  await expect(page.getByRole("button", { name: "Venue Motel Búho" })).toBeFocused();
  await use("checkbox", "Swing", " ");
  await use("button", "Save");
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  await use("link", "Prices");
  await use("textbox", "Mon 15 Mar, 4 h", "640\n");
  await expect(page.getByText("Unsaved changes")).toBeHidden();
  await expect(field(page, "Mon 15 Mar, 4 h")).toBeFocused();

  expect((await shownInApp(page, "/rooms/luna-jacuzzi")).room).toMatchObject({
    venueId: "buho",
    attractions: expect.arrayContaining(["swing"]),
    prices: [{ stayHours: 4, amountCents: 640_00 }, { stayHours: 12 }],
  });
});

test("a mistyped address leads back to the rooms", async ({ page, standIn, watchdog }) => {
  watchdog.allow(/\/editor\/nope\//);
  await openAsEditor(page, standIn, "nope/");
  await expect(
    page.getByRole("heading", { name: "There is nothing at this address." }),
  ).toBeVisible();
  await page.getByRole("main").getByRole("link", { name: "Rooms" }).click();
  await expect(page.getByRole("row", { name: "Suite Luna" })).toBeVisible();
});
