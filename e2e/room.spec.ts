import { expectAccessible } from "./support/axe";
import { button, firstVisit } from "./support/member";
import { AT_THE_ZOCALO, cardSentences } from "./support/results";
import { expect, test } from "./support/test";

test.use(AT_THE_ZOCALO);

const text = (page, words) => page.getByText(words, { exact: true });

/** Answers the outside apps' addresses inside the browser. Gives the requests made for them. */
async function interceptOutsideApps(context, watchdog) {
  const outside = /https:\/\/(waze\.com|m\.uber\.com)\//;
  const requests = [];
  watchdog.allow(outside);
  await context.route(outside, (route) => {
    if (route.request().isNavigationRequest()) requests.push(route.request());
    return route.fulfill({ contentType: "text/html", body: "" });
  });
  return requests;
}

test("Acceptance check 4: Distance limit", async ({ page }) => {
  await firstVisit(page, "/results");
  await button(page, "Distance limit: Within 10 km").click();
  await page.getByRole("radio", { name: "5 km", exact: true }).click();
  await button(page, "Done").click();
  const distances = async () =>
    (await cardSentences(page)).map((card) => parseFloat(/[\d.]+\u00a0km/.exec(card)[0]));
  await expect.poll(distances).toEqual([1.2, 1.2, 4, 4, 4, 0.4]);
});

test("Acceptance check 6: Price by date", async ({ page }) => {
  const pickTomorrow = async () => {
    await button(page, "Day: Today").click();
    await page.getByRole("radio", { name: "Tomorrow" }).click();
  };
  await firstVisit(page, "/room/jardin-jacuzzi");
  await expect(text(page, "$850 MXN")).toBeVisible();
  await pickTomorrow();
  await expect(text(page, "$860 MXN")).toBeVisible();
  await expect(text(page, "$1,160 MXN")).toBeVisible();

  await page.goto("/room/jardin-alberca");
  await expect(text(page, "$2,400 MXN")).toBeVisible();
  await pickTomorrow();
  await expect(text(page, "Price not available for this day")).toBeVisible();
  await expect(page.getByText("$")).toHaveCount(0);
});

test("Acceptance check 10: Route without the navigation app", async ({
  page,
  context,
  watchdog,
}) => {
  const requests = await interceptOutsideApps(context, watchdog);
  await firstVisit(page, "/room/luna-jacuzzi");
  await expect(page.getByText("1.2 km")).toBeVisible();
  await button(page, "Route").click();
  await expect.poll(() => requests.length).toBe(1);
  expect(requests[0].url()).toBe("https://waze.com/ul?ll=19.4326%2C-99.1446&navigate=yes");

  await button(page, "Ride").click();
  await expect.poll(() => requests.length).toBe(2);
  const ride = new URL(requests[1].url()).searchParams;
  expect(JSON.parse(ride.get("pickup"))).toEqual(AT_THE_ZOCALO.geolocation);
  expect(JSON.parse(ride.get("drop[0]"))).toEqual({
    latitude: 19.4326,
    longitude: -99.1446,
    addressLine1: "Peña & Niño #45, Col. Juárez",
  });
  for (const request of requests) expect(request.headers().referer ?? "").toBe("");
  await expect(page.getByText("No app opened")).toBeHidden();

  await page.evaluate("window.open = () => null; undefined");
  await button(page, "Route").click();
  await expect(page.getByText("The address is Peña & Niño #45, Col. Juárez")).toBeVisible();
});

for (const timezoneId of ["Asia/Tokyo", "Europe/Madrid", "America/New_York"]) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("prices and hours follow the city's clock", async ({ page, setTime }) => {
      // Monday 23:30 in the city; already Tuesday, the venue's closed day, on each device.
      await setTime("2027-03-16T05:30:00Z");
      await firstVisit(page, "/room/buho-vapor");
      await expect(text(page, "$1,250.50 MXN")).toBeVisible();
      await expect(text(page, "Closes 04:00")).toBeVisible();

      await setTime("2027-03-16T10:00:00Z");
      await page.goto("/compare?rooms=buho-vapor,alba-sencilla");
      for (const name of [
        "Price, MXN, Suite Vapor: $1,260.50",
        "Opening hours, Suite Vapor: Closed, Closed now",
        "Opening hours, Sencilla Alba: 08:00–20:00, Closed now",
      ])
        await expect(page.getByRole("cell", { name })).toBeVisible();
    });
  });
}

test("a room opens from the results with no connection", async ({ page, context }) => {
  await firstVisit(page, "/results");
  await page.getByRole("link", { name: /^Suite Luna/ }).waitFor();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await page.getByRole("link", { name: /^Suite Luna/ }).click();
  await expect(text(page, "$1,200 MXN")).toBeVisible();
  await expect(text(page, "Peña & Niño #45, Col. Juárez")).toBeVisible();
  await expect(button(page, "Call")).toBeVisible();
  await button(page, "Enlarge the photo").click();
  await expect(page.getByRole("dialog", { name: "Photos of Suite Luna" })).toBeVisible();
});

test("a bad link gets a clear screen", async ({ page }) => {
  await firstVisit(page, "/");
  for (const [path, message] of [
    ["/room/luna-cerrada", "No longer available"],
    ["/room/no%20such%2Froom", "This room isn't listed"],
    [`/room/${"x".repeat(300)}`, "This room isn't listed"],
    ["/room/luna-jacuzzi?date=15/03/2027", "That link's day isn't valid, so this is today"],
    ["/room/luna-jacuzzi?date=2999-12-31", "Price not available for this day"],
  ]) {
    await page.goto(path);
    await expect(text(page, message)).toBeVisible();
  }
});

test("Room detail and its photos are accessible, light and dark", async ({ page }) => {
  await firstVisit(page, "/room/buho-vapor");
  await expect(text(page, "Tuesday")).toBeVisible();
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectAccessible(page);
  await button(page, "Enlarge the photo").click();
  await expect(button(page, "Zoom in")).toBeVisible();
  await expectAccessible(page);
});

test("a hidden tab shows nothing, under a neutral title", async ({ page }) => {
  const setHidden = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "hidden", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await firstVisit(page, "/room/luna-jacuzzi");
  await button(page, "Day: Today").click();
  await expect(page).toHaveTitle("Cerca");
  await setHidden(true);
  await expect(page.locator("body")).toHaveCSS("opacity", "0");
  await setHidden(false);
  await expect(page.locator("body")).toHaveCSS("opacity", "1");
});

test("the bar turns solid though a tap covers the screen straight after a scroll", async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await firstVisit(page, "/room/luna-jacuzzi");
  const title = await page.getByRole("heading", { level: 1 }).textContent();
  await expect(text(page, title)).toHaveCount(1);
  await button(page, "Add to agenda").evaluate(async (add) => {
    let scroller = add;
    while (getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement;
    for (const top of [5, 400]) {
      scroller.scrollTop = top;
      await new Promise((resolve) => scroller.addEventListener("scroll", resolve, { once: true }));
      // The event's other listeners come first.
      await new Promise((resolve) => setTimeout(resolve));
    }
    add.click();
  });
  await page.getByLabel("E-mail", { exact: true }).waitFor();
  await page.waitForTimeout(300);
  await page.goBack();
  await expect(text(page, title)).toHaveCount(2);
});
