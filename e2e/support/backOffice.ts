import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { button } from "./member";
import type { StandIn } from "./standIn";
import { expect } from "./test";

export const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

export const EDITOR = "editor@example.com";

export const link = (page: Page, name: string) => page.getByRole("link", { name, exact: true });
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export const shownInApp = async (page: Page, path: string) =>
  (await page.request.get(`/api/v1${path}`)).json();

export async function save(page: Page) {
  await button(page, "Save").click();
  await expect(page.getByText("Unsaved changes")).toBeHidden();
}

/** Fills in the sign-in form that the page shows. */
export async function signInAs(page: Page, standIn: StandIn, email: string) {
  await page.getByLabel(/^(E-mail|Correo)$/).fill(email);
  await page.keyboard.press("Enter");
  const code = page.getByLabel(/^(Code|Código)$/);
  await expect(code).toBeFocused();
  await expect.poll(() => standIn.codeFor(email)).not.toBeNull();
  await code.fill((await standIn.codeFor(email))!);
  await page.keyboard.press("Enter");
  await expect(code).toBeHidden();
}

export async function openAsEditor(page: Page, standIn: StandIn, path = "") {
  await standIn.command("editor", "add", EDITOR);
  await page.goto(`/editor/${path}`);
  await signInAs(page, standIn, EDITOR);
}

export const sheet = (name: string, ...rows: string[]) => ({
  name,
  mimeType: "text/csv",
  buffer: Buffer.from(rows.join("\r\n")),
});

/** A plain picture, drawn by the browser. */
export async function picture(page: Page, colour: string) {
  const address = await page.evaluate((fill) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 800, height: 600 });
    Object.assign(canvas.getContext("2d")!, { fillStyle: fill }).fillRect(0, 0, 800, 600);
    return canvas.toDataURL("image/png");
  }, colour);
  return {
    name: `${colour}.png`,
    mimeType: "image/png",
    buffer: Buffer.from(address.split(",")[1]!, "base64"),
  };
}

export async function accessProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(" ")}`);
}
