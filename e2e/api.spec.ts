import { expect, test, TEST_NOW } from "./support/test";

test("the API's documentation tries a call, with no other host", async ({ page }) => {
  await page.goto("/api/docs");
  await page.getByText("Active rooms that match the desires").click();
  await page.getByRole("button", { name: "Try it out" }).click();
  await page.getByRole("button", { name: "Execute" }).click();
  await expect(page.locator(".live-responses-table")).toContainText("Hotel Alba");
});

test("the browser and the stand-in share one clock", async ({ page, setTime }) => {
  await page.goto("/api/docs");
  const day = () => page.evaluate(async () => (await (await fetch("/api/v1/rooms")).json()).date);
  expect(await page.evaluate(() => Date.now())).toBeCloseTo(Date.parse(TEST_NOW), -6);
  expect(await day()).toBe("2027-03-15");
  await setTime("2027-03-16T00:00:00-06:00");
  expect(await day()).toBe("2027-03-16");
});

test("the stand-in fails and delays the calls that it is told to", async ({ request, standIn }) => {
  const status = async () => (await request.get("/api/v1/rooms")).status();
  await standIn.fault({ path: "/rooms", fail: 503, times: 1 });
  await standIn.fault({ path: "/rooms", fail: 502, afterCommit: true, times: 2 });
  expect([await status(), await status(), await status()]).toEqual([502, 502, 200]);

  await standIn.fault({ path: "/rooms", fail: "drop", times: 1 });
  await expect(status()).rejects.toThrow();
  await standIn.fault({ path: "/rooms", delayMs: 60_000 });
  await expect(request.get("/api/v1/rooms", { timeout: 500 })).rejects.toThrow(/Timeout/);
  await standIn.clearFaults();
  expect(await status()).toBe(200);
});

test("the watchdog notices console errors and other hosts", async ({ page, watchdog }) => {
  await page.goto("/api/docs");
  await page.evaluate(() => console.error("planted"));
  await page.goto("http://planted.invalid/").catch(() => {});
  expect(watchdog.problems).toEqual(
    expect.arrayContaining([
      expect.stringContaining("Console error: planted"),
      "Request to another host: http://planted.invalid/",
    ]),
  );
  watchdog.allow(/planted/);
});
