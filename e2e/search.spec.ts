import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardNames, cardSentences, chip } from "./support/results";
import { expect, test } from "./support/test";

const SOUTH_JACUZZIS = "/results?desires=jacuzzi,south";
const savedRows = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("cache.day/")));

test("Acceptance check 1: Fresh install, age gate", async ({ page }) => {
  await page.goto("/");
  await button(page, "Exit").click();
  await expect(page.getByRole("heading", { name: "This app is for adults only" })).toBeVisible();
  await expect(page.getByRole("button")).toHaveCount(0);
  await page.goto(SOUTH_JACUZZIS);
  await expect(page.getByText("Are you 18 or older?")).toBeVisible();
});

test("Acceptance check 2: Desire limit", async ({ page }) => {
  await firstVisit(page, "/");
  for (const label of ["Romantic", "South", "Jacuzzi", "Pool"]) await chip(page, label).click();
  await expect(page.getByText("You can combine up to 3 desires")).toBeVisible();
  await expect(page.getByText("3/3 selected")).toBeVisible();
  await expect(chip(page, "Pool")).not.toBeChecked();
});

test("Acceptance check 5: Location denied", async ({ page }) => {
  await firstVisit(page, SOUTH_JACUZZIS);
  await expect
    .poll(() => cardNames(page))
    .toEqual(["Villa Alberca", "Villa Jacuzzi", "Cabaña del Bosque"]);
  await expect(button(page, "Sort by: Rating")).toBeVisible();
  await expect(page.getByText(/\d\skm/)).toHaveCount(0);
});

test.describe("with a position", () => {
  test.use(AT_THE_ZOCALO);

  test("Acceptance check 3: Combined search, with no signal", async ({ page, context }) => {
    await firstVisit(page, "/");
    await expect(page.getByText("Closest open venue: 1.2 km")).toBeVisible();
    await context.setOffline(true);
    const searches = [];
    page.on(
      "request",
      (request) => request.url().includes("desires=") && searches.push(request.url()),
    );
    await chip(page, "Jacuzzi").click();
    await chip(page, "South").click();
    await button(page, "Search · 2 rooms").click();
    await expect
      .poll(() => cardSentences(page))
      .toEqual([
        "Villa Jacuzzi, Motel Jardín, South, $850 MXN for 4 hours, rated 4.7 from 3 ratings, 4.0\u00a0km, Open 24 h",
        "Villa Alberca, Motel Jardín, South, $2,400 MXN for 4 hours, rated 5.0 from 1 rating, 4.0\u00a0km, Open 24 h",
      ]);
    await expect(page.getByText("Offline – showing saved results").last()).toBeVisible();
    expect(searches).toEqual([]);
  });

  test("order and day change in place, and survive a reload with the layout", async ({ page }) => {
    await firstVisit(page, SOUTH_JACUZZIS);
    await button(page, "Sort by: Distance").click();
    await page.getByRole("radio", { name: "Rating" }).click();
    await button(page, "Day: Today").click();
    await page.getByRole("radio", { name: "Tomorrow" }).click();
    await page.getByRole("radio", { name: "Grid" }).click();
    await expect(page).toHaveURL(/date=2027-03-16/);
    await page.reload();
    await expect(page.getByRole("radio", { name: "Grid" })).toBeChecked();
    await expect
      .poll(() => cardSentences(page))
      .toEqual([
        expect.stringMatching(/^Villa Alberca.*Price not available for this day/),
        expect.stringMatching(/^Villa Jacuzzi.*\$860/),
      ]);
  });

  test("with no match, one change brings rooms back", async ({ page }) => {
    await firstVisit(page, "/results?desires=themed,jacuzzi");
    await expect(button(page, "Without Jacuzzi, 1 room")).toBeVisible();
    await button(page, "Widen to 19 km, 1 room").click();
    await expect.poll(() => cardNames(page)).toEqual(["Cabaña del Bosque"]);
  });

  test("a link's unknown desire is dropped, and the app says so", async ({ page }) => {
    await firstVisit(page, "/results?desires=pole-dance,dungeon");
    await expect(page.getByText("We removed a desire that can't be used")).toBeVisible();
    await expect(page).toHaveURL(/desires=pole-dance$/);
    await expect.poll(() => cardNames(page)).toEqual(["Cabina Neón"]);
  });

  test("the saved days serve past midnight without the server, for 24 hours", async ({
    page,
    standIn,
    setTime,
  }) => {
    await firstVisit(page, SOUTH_JACUZZIS);
    await expect.poll(() => savedRows(page)).toHaveLength(2);
    await standIn.fault({ path: "/rooms", fail: "drop" });
    await setTime("2027-03-16T07:30:00Z");
    await page.reload();
    await expect
      .poll(() => cardSentences(page))
      .toContainEqual(expect.stringMatching(/^Villa Jacuzzi.*\$860/));
    await setTime("2027-03-17T04:00:00Z");
    await page.reload();
    await expect(button(page, "Retry")).toBeVisible();
    await standIn.clearFaults();
    await button(page, "Retry").click();
    await expect.poll(() => cardNames(page)).toContain("Villa Jacuzzi");
  });

  test("a corrupt saved day is dropped", async ({ page }) => {
    await firstVisit(page, SOUTH_JACUZZIS);
    await expect.poll(() => savedRows(page)).toHaveLength(2);
    await page.evaluate(
      ([first, second]) => {
        localStorage.setItem(first, '{"date":"2027-03-15","venues":[],"rooms":[null]}');
        localStorage.setItem(second, '{"da');
      },
      (await savedRows(page)).sort(),
    );
    await page.reload();
    await expect.poll(() => cardNames(page)).toEqual(["Villa Jacuzzi", "Villa Alberca"]);
  });
});
