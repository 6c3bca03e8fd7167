import { expectAccessible } from "./support/axe";
import { button, signIn } from "./support/member";
import { expect, test } from "./support/test";

test("the public page's steps delete an account", async ({ page, standIn }) => {
  await page.goto("/delete-account");
  await page.getByRole("link", { name: "Open Account" }).click();
  await button(page, "Yes").click();
  await button(page, "Continue").click();
  await signIn(page, standIn);
  await button(page, "Delete account").click();
  await button(page, "Delete").click();
  await expect(page.getByText("Your account was deleted")).toBeVisible();

  await page.goto("/delete-account");
  await expect(page).toHaveTitle("Delete your account · Cerca");
});

test.describe("in a Spanish browser", () => {
  test.use({ locale: "es-MX" });

  test("the page is in Spanish, offers English, and gives nothing away", async ({ page }) => {
    await page.goto("/delete-account");
    for (const [heading, colorScheme, other] of [
      ["Elimina tu cuenta", "dark", "English"],
      ["Delete your account", "light", "Español"],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByRole("heading", { level: 1 })).toHaveText(heading);
      expect(await page.content()).not.toMatch(/hotel|motel|love|room|habitaci/i);
      await expectAccessible(page);
      await page.getByRole("link", { name: other }).click();
    }
  });
});
