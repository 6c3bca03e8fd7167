import { randomUUID } from "node:crypto";
import { button, firstVisit, onServer, signIn, startAsMember } from "./support/member";
import { expect, test } from "./support/test";

async function plugInAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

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
