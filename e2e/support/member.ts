import { expect, type Page } from "@playwright/test";
import type { StandIn } from "./standIn";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

/** Opens `path` in a browser that has never seen the app. */
export async function firstVisit(page: Page, path: string) {
  await page.goto(path);
  await button(page, "Yes").click();
  await button(page, "Continue").click();
}

/** Signs in on the Account screen, which must be showing. */
export async function signIn(page: Page, standIn: StandIn, email = "ana@example.mx") {
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await button(page, "Send me a code").click();
  const field = page.getByLabel("6-digit code");
  await field.waitFor();
  await field.fill((await standIn.codeFor(email.trim().toLowerCase())) ?? "");
  await button(page, "Sign in").click();
  await expect(field).toBeHidden();
}

/** Starts on Account, signed in. */
export async function startAsMember(page: Page, standIn: StandIn, email?: string) {
  await firstVisit(page, "/account");
  await signIn(page, standIn, email);
  // A new account's first change is the device's preferences, which no test means to count.
  await page.waitForFunction(() => !Object.keys(localStorage).join().includes("member/change/"));
}

/** What the server holds for the browser's member. */
export const onServer = async (page: Page, list: string): Promise<unknown> =>
  (await page.request.get(`/api/v1/me/${list}`)).json();

/** Writes as the browser's member would from another device. */
export async function writeAsMember(page: Page, method: string, path: string, data?: object) {
  const headers = { origin: new URL(page.url()).origin };
  await expect(await page.request.fetch(`/api/v1${path}`, { method, headers, data })).toBeOK();
}
