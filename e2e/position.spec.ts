import { expectAccessible } from "./support/axe";
import { firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardSentences } from "./support/results";
import { expect, test } from "./support/test";

test.use({ geolocation: AT_THE_ZOCALO.geolocation, permissions: [] });

test("Nearest now starts by itself once the site's settings allow location", async ({
  page,
  context,
}) => {
  await firstVisit(page, "/results");
  await expect(page.getByRole("heading", { name: "Location is not allowed" })).toBeVisible();
  await expectAccessible(page);
  await context.grantPermissions(["geolocation"]);
  await expect.poll(async () => (await cardSentences(page))[0]).toContain("1.2\u00a0km");
});
