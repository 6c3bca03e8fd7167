import { expectAccessible } from "./support/axe";
import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardNames, chip } from "./support/results";
import { expect, test } from "./support/test";

test.use(AT_THE_ZOCALO);

for (const colorScheme of ["light", "dark"]) {
  test(`axe passes the way from the age gate to every layout, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto("/");
    for (const step of ["Yes", "Continue"]) {
      await button(page, step).waitFor();
      await expectAccessible(page);
      await button(page, step).click();
    }
    await chip(page, "Jacuzzi").click();
    await expectAccessible(page);
    await page.getByRole("button", { name: /^Search/ }).click();
    for (const [layout, part] of [
      ["Map", "map-pin"],
      ["Grid", "results-grid"],
      ["List", "results-list"],
    ]) {
      await page.getByRole("radio", { name: layout }).click();
      await page.getByTestId(part).first().waitFor();
      await expectAccessible(page);
    }
    for (const sheet of [/^Add a desire/, /^Day/, /^Sort by/, /^Distance limit/, /^Top price/]) {
      await page.getByRole("button", { name: sheet }).click();
      await page.getByRole("dialog").waitFor();
      await expectAccessible(page);
      await page.keyboard.press("Escape");
    }
    await page.goto("/results?desires=themed,jacuzzi");
    await page.getByText(/^Nothing matches/).waitFor();
    await expectAccessible(page);
  });
}

test("a keyboard alone searches, and the count is announced", async ({ page }) => {
  async function tabTo(control, key) {
    await control.waitFor();
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 60 && !(await hasFocus()); presses++) {
      await page.keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }
  await page.goto("/");
  await tabTo(button(page, "Yes"), "Enter");
  await tabTo(button(page, "Continue"), "Enter");
  await tabTo(chip(page, "Jacuzzi"), "Space");
  await tabTo(page.getByRole("button", { name: /^Search/ }), "Enter");
  await tabTo(button(page, "Add a desire"), "Enter");
  await tabTo(chip(page, "South"), "Space");
  await expect(page.getByRole("heading", { name: "2 rooms" })).toHaveAttribute("aria-live");
  await tabTo(page.getByRole("radio", { name: "Grid" }), "Space");
  await expect.poll(() => cardNames(page)).toEqual(["Villa Jacuzzi", "Villa Alberca"]);
  await tabTo(page.getByRole("link", { name: /^Villa Alberca/ }), "Enter");
  await expect(page).toHaveURL(/\/room\//);
});

for (const [width, fontSize] of [
  [320, 16],
  [320, 32],
  [1024, 16],
]) {
  test(`cards keep their text inside them at ${width} px with ${fontSize} px text`, async ({
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    const devtools = await context.newCDPSession(page);
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
    await firstVisit(page, "/results");
    for (const layout of ["List", "Grid"]) {
      await page.getByRole("radio", { name: layout }).click();
      const cards = page.getByTestId(`results-${layout.toLowerCase()}`).getByTestId("room-card");
      await expect(cards.first()).toBeInViewport();
      const spilled = await cards.evaluateAll((all) =>
        all
          .filter(
            (card) =>
              card.previousElementSibling.scrollWidth > card.clientWidth ||
              card.getBoundingClientRect().right > innerWidth,
          )
          .map((card) => card.ariaLabel),
      );
      expect(spilled).toEqual([]);
    }
  });
}
