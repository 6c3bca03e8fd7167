import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO } from "./support/results";
import { expect, test } from "./support/test";

test.use({ ...AT_THE_ZOCALO, scenario: { catalogue: "demo" } });

for (const layout of ["List", "Grid"]) {
  test(`${layout}: few cards are mounted, and coming back from a room restores the place`, async ({
    page,
  }) => {
    await firstVisit(page, "/results?desires=jacuzzi");
    await button(page, "Sort by: Distance").waitFor();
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
