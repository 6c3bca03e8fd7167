import { plugInAuthenticator } from "./support/authenticator";
import {
  DESKTOP,
  EDITOR,
  field,
  link,
  openAsEditor,
  save,
  shownInApp,
  signInAs,
} from "./support/backOffice";
import { button, startAsMember } from "./support/member";
import { expect, test } from "./support/test";

test.use(DESKTOP);

test("a member who is no editor is told so, and sees no catalogue", async ({ page, standIn }) => {
  await page.goto("/editor");
  await signInAs(page, standIn, "member@example.com");
  await expect(page.getByText("This account is not an editor's.")).toBeVisible();
  await expect(page.getByRole("navigation")).toBeHidden();
  await expect(page).toHaveTitle("Editor");
});

test("an editor signs in with the passkey that they added in the app", async ({
  page,
  standIn,
}) => {
  await plugInAuthenticator(page);
  await standIn.command("editor", "add", EDITOR);
  await startAsMember(page, standIn, EDITOR);
  await button(page, "Add a passkey").click();
  await expect(page.getByText("Passkey added")).toBeVisible();

  await page.goto("/editor/");
  await button(page, "Sign out").click();
  await button(page, "Use a passkey").click();
  await expect(link(page, "Suite Luna")).toBeVisible();
});

test("a role taken away stops the next save", async ({ page, standIn }) => {
  await openAsEditor(page, standIn, "rooms/edit/?id=luna-neon");
  const { name } = (await shownInApp(page, "/rooms/luna-neon")).room;
  await field(page, "Name").fill("Suite Ajena");
  await standIn.command("editor", "remove", EDITOR);
  await button(page, "Save").click();
  await expect(page.getByRole("status")).toContainText("This account is not an editor's.");
  await expect(field(page, "Name")).toBeHidden();
  expect((await shownInApp(page, "/rooms/luna-neon")).room.name).toBe(name);
});

test.describe("with the demo", () => {
  test.use({ scenario: { catalogue: "demo", rooms: 30 } });

  test("a real venue is added only once the demo is removed", async ({ page, standIn }) => {
    await openAsEditor(page, standIn, "venues/edit/");
    await expect(page.getByText("Real venues never mix with the demo.")).toBeVisible();
    await button(page, "Remove the demo").click();
    await page.getByRole("dialog").getByRole("button", { name: "Remove the demo" }).click();
    await expect(page.getByText("No venues yet")).toBeVisible();
    await expect(page.getByText("The demo is loaded")).toBeHidden();
    expect(await shownInApp(page, "/rooms")).toMatchObject({ demo: false, venues: [], rooms: [] });

    await link(page, "Add venue").click();
    await field(page, "Name").fill("Motel Real");
    await field(page, "Latitude").fill("19.3");
    await field(page, "Longitude").fill("-99.15");
    await save(page);
    await expect(page.getByRole("heading", { name: "Motel Real" })).toBeVisible();
  });
});
