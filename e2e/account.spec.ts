import { randomUUID } from "node:crypto";
import { plugInAuthenticator } from "./support/authenticator";
import { expectAccessible } from "./support/axe";
import {
  button,
  firstVisit,
  onServer,
  signIn,
  startAsMember,
  writeAsMember,
} from "./support/member";
import { expect, test } from "./support/test";

test("registering can create a passkey on the way", async ({ page, standIn }) => {
  await plugInAuthenticator(page);
  await firstVisit(page, "/account");
  await page.getByLabel("E-mail", { exact: true }).fill("ana@example.mx");
  await button(page, "Send me a code").click();
  await page.getByRole("checkbox", { name: "Create a passkey for next time" }).click();
  await page.getByLabel("6-digit code").fill(await standIn.codeFor("ana@example.mx"));
  await button(page, "Sign in").click();
  await page.getByRole("button", { name: /^Remove the passkey/ }).click();
  await expect.poll(() => onServer(page, "passkeys")).toEqual([]);
});

test("Acceptance check 12: Account deletion", async ({ page, standIn }) => {
  await plugInAuthenticator(page);
  await startAsMember(page, standIn);
  await page.request.post("/api/v1/me/favourites", {
    headers: { origin: standIn.url },
    data: { id: randomUUID(), roomId: "luna-jacuzzi" },
  });
  await button(page, "Add a passkey").click();
  await expect(page.getByText("Passkey added")).toBeVisible();
  await button(page, "Sign out").click();
  await button(page, "Sign in with a passkey").click();
  await expect(page.getByText("ana@example.mx")).toBeVisible();
  await page.goto("/favourites");
  await expect(button(page, "Remove Suite Luna")).toBeVisible();

  await page.goto("/account");
  await button(page, "Delete account").click();
  await button(page, "Delete").click();
  await button(page, "Sign in with a passkey").click();
  await expect(page.getByText(/^That passkey was not accepted/)).toBeVisible();
  await page.goto("/favourites");
  await expect(page.getByText("No favourites yet")).toBeVisible();
  const stored = await page.evaluate(() => Object.keys(localStorage).join());
  expect(stored).not.toMatch(/member\/(account|copy|change)/);
});

test("a bad phone is refused at its field, and an old-style one is tidied", async ({
  page,
  standIn,
}) => {
  await startAsMember(page, standIn);
  const phone = page.getByLabel("Phone (optional)");
  await phone.fill("55 12");
  await button(page, "Save phone").click();
  await expect(page.getByText(/^Enter 10 digits/)).toBeVisible();
  await expect(phone).toHaveValue("55 12");
  await phone.fill("+52 1 55 1234 5678");
  await button(page, "Save phone").click();
  await expect(phone).toHaveValue("+525512345678");
});

test("a guest's layout becomes the new account's", async ({ page, standIn }) => {
  await firstVisit(page, "/settings");
  await page.getByRole("radio", { name: "Grid" }).click();
  await button(page, "Sign in").click();
  await signIn(page, standIn);
  await page.getByRole("slider").fill("5");
  await expect
    .poll(() => onServer(page, "preferences"))
    .toMatchObject({ distanceKm: 5, layout: "grid" });
});

test("a guest's tap on Plan goes on after sign-in; the visit reads without a server", async ({
  page,
  standIn,
}) => {
  await firstVisit(page, "/agenda");
  await button(page, "Plan a visit").click();
  await signIn(page, standIn);
  await expect(page.getByRole("heading", { name: "Choose a favourite" })).toBeVisible();

  await page.goto("/plan?roomId=alba-sencilla&date=2027-03-17");
  await expect(page.getByText(/^The venue is closed at that time/)).toBeVisible();
  await page.getByLabel("Time").fill("12:30");
  await page.getByLabel("Note (optional)").fill("<b>Flowers</b>");
  await button(page, "Add to agenda").click();
  await expect
    .poll(() => onServer(page, "agenda"))
    .toMatchObject([{ plannedAt: "2027-03-17T18:30:00.000Z" }]);

  await standIn.fault({ path: "/api/v1/", fail: "drop" });
  await page.goto("/agenda");
  await expect(page.getByRole("heading", { name: "Wed 17 Mar" })).toBeVisible();
  await expect(page.getByText("<b>Flowers</b>")).toBeVisible();
});

test("a reload while fetching the code keeps the code's step and the guest's action", async ({
  page,
  standIn,
}) => {
  async function signInWithReload(email) {
    await page.getByLabel("E-mail", { exact: true }).fill(email);
    await button(page, "Send me a code").click();
    await page.getByLabel("6-digit code").waitFor();
    await page.reload();
    await page.getByLabel("6-digit code").fill(await standIn.codeFor(email));
    await button(page, "Sign in").click();
  }
  const heart = page.getByRole("checkbox", { name: "Favourite Suite Luna" });
  await firstVisit(page, "/results?desires=jacuzzi");
  await heart.click();
  await signInWithReload("ana@example.mx");
  await expect(heart).toBeChecked();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toMatch(/ana@|luna/);

  await page.goto("/account");
  await button(page, "Sign out").click();
  await button(page, "Send me a code").waitFor();
  await page.goto("/room/luna-neon");
  await button(page, "Rate").click();
  await signInWithReload("bea@example.mx");
  await expect(page.getByText("You can rate after a visit")).toBeVisible();
  await button(page, "Cancel").click();
  await expect(page).toHaveURL(/room\/luna-neon$/);
});

test("member screens pass axe, as a guest and with records", async ({ page, standIn }) => {
  await firstVisit(page, "/account");
  await button(page, "Send me a code").waitFor();
  await expectAccessible(page);
  await signIn(page, standIn);
  for (const roomId of ["luna-jacuzzi", "luna-neon"]) {
    const record = { id: randomUUID(), roomId };
    await writeAsMember(page, "POST", "/me/favourites", record);
    await writeAsMember(page, "POST", "/me/agenda", {
      ...record,
      plannedAt: "2027-03-17T05:00:00Z",
      state: "visited",
    });
  }
  await writeAsMember(page, "PUT", "/rooms/luna-neon/rating", { id: randomUUID(), stars: 4 });
  for (const [path, text] of Object.entries({
    "/account": "ana@example.mx",
    "/favourites": "Suite Luna",
    "/agenda": "Suite Luna",
    "/plan?roomId=luna-jacuzzi": "Suite Luna",
    "/ratings": "Very good",
    "/": "How was your last visit?",
    "/settings": "Sign out",
    "/privacy": "Privacy",
  })) {
    await page.goto(path);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await expectAccessible(page);
  }
});
