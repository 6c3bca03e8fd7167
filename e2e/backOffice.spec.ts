import {
  DESKTOP,
  EDITOR,
  field,
  link,
  openAsEditor,
  picture,
  save,
  shownInApp,
  signInAs,
} from "./support/backOffice";
import { button } from "./support/member";
import { expect, test } from "./support/test";

test.use(DESKTOP);

async function saveElsewhere(page, path, changes) {
  const url = `/api/v1/editor${path}`;
  const data = { ...(await (await page.request.get(url)).json()), ...changes };
  await expect(
    await page.request.put(url, { data, headers: { origin: new URL(page.url()).origin } }),
  ).toBeOK();
}

test("rooms are searched and filtered, and Back returns to the same rows", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn);
  await field(page, "Prices running out · 2").click();
  await expect(page.getByRole("row", { name: "Cuarto Columpio" })).toContainText("No price today");
  await page.getByRole("searchbox").pressSequentially("jardin");
  await expect(page.locator("tbody tr")).toHaveText([/Villa Alberca.*No price on Tue 16 Mar/]);
  await link(page, "Villa Alberca").click();
  await expect(field(page, "Name")).toHaveValue("Villa Alberca");
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("jardin");
  await expect(page.locator("tbody tr")).toHaveCount(1);

  await button(page, "Sign out").click();
  await expect(field(page, "E-mail")).toBeVisible();
});

test("a desire, a venue and its room are added by hand", async ({ page, standIn }) => {
  await openAsEditor(page, standIn, "desires/");
  await button(page, "Add attraction").click();
  await page.keyboard.type("Sauna");
  await page.keyboard.press("Tab");
  await page.keyboard.type("Sauna seco\n");
  await expect(page.getByRole("row", { name: "Sauna seco" })).toBeVisible();

  await link(page, "Venues").click();
  await link(page, "Add venue").click();
  await field(page, "Name").fill("Motel Peñón");
  await field(page, "Latitude").fill("-99.15");
  await field(page, "Longitude").fill("19,3");
  await field(page, "Monday").selectOption("Set hours");
  await field(page, "Monday: opens").fill("20:00");
  await button(page, "Save").click();
  await expect(field(page, "Latitude")).toHaveAccessibleDescription(
    "Latitude and longitude are swapped.",
  );
  await expect(page.getByText("Give two different times.")).toBeVisible();
  await field(page, "Latitude").fill("19,3");
  await field(page, "Longitude").fill("-99.15");
  await expect(field(page, "South")).toBeChecked();
  await field(page, "Monday: closes").fill("04:00");
  await button(page, "Copy Monday to all").click();
  await expect(page.getByRole("main").getByRole("alert")).toHaveCount(0);
  await save(page);

  await link(page, "Add room").click();
  await expect(page.getByRole("heading", { name: "Add room" })).toBeVisible();
  await field(page, "Name").fill("Suite Roca");
  await field(page, "Sauna").check();
  await button(page, "Save and add prices").click();
  await field(page, "Mon 15 Mar, 4 h").fill("$1,250.50");
  await save(page);

  const { venues, rooms } = await shownInApp(page, "/rooms?desires=sauna,south");
  expect(rooms).toMatchObject([
    { name: "Suite Roca", prices: [{ stayHours: 4, amountCents: 1250_50 }] },
  ]);
  expect(venues[0].openHours).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: "20:00", close: "04:00", is24h: false })),
  );
});

test("photos are uploaded, ordered and removed, and a non-image is named", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "rooms/edit/?id=alba-sencilla");
  const pictures = await Promise.all(
    ["red", "green", "blue"].map((colour) => picture(page, colour)),
  );
  const notes = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  await page.locator("input[type=file]").setInputFiles([notes, ...pictures]);
  await expect(page.getByText("notes.jpg: This is not a JPEG")).toBeVisible();
  const images = page.getByRole("img", { name: /^Photo/ });
  await expect(images).toHaveCount(3);
  const [, green, blue] = await images.evaluateAll((all) =>
    all.map((image) => new URL(image.src).pathname.replace("thumb", "full")),
  );
  await button(page, "Move photo 3 earlier").click();
  await button(page, "Remove photo 1").click();
  await save(page);
  expect((await shownInApp(page, "/rooms/alba-sencilla")).room.photos).toEqual([blue, green]);
});

test("a room moves to another venue, and loses a priced stay only after a question", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "rooms/edit/?id=luna-neon");
  await button(page, "Venue Hotel Luna").click();
  await page.keyboard.type("buho");
  await page.getByRole("button", { name: "Motel Búho" }).click();
  await button(page, "Remove stay").last().click();
  await button(page, "Save").click();
  await button(page, "Delete and save").click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  expect((await shownInApp(page, "/rooms/luna-neon")).room).toMatchObject({
    venueId: "buho",
    stayOptions: [{ hours: 4 }],
  });
});

test("a save over someone else's edit is refused, and keeps both editors' work", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "venues/edit/?id=luna");
  await field(page, "Name").fill("Hotel Luna Llena");
  await saveElsewhere(page, "/venues/luna", { addressText: "Reforma 1" });
  await button(page, "Save").click();
  await expect(page.getByText("They changed: Address.")).toBeVisible();
  expect((await shownInApp(page, "/rooms/luna-neon")).venue.name).toBe("Hotel Luna");
  await expect(field(page, "Name")).toHaveValue("Hotel Luna Llena");
  await expect(field(page, "Address")).toHaveValue("Reforma 1");
  await save(page);
  expect((await shownInApp(page, "/rooms/luna-neon")).venue).toMatchObject({
    name: "Hotel Luna Llena",
    addressText: "Reforma 1",
  });
});

test("a price typed over someone else's is refused once, showing theirs", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "rooms/prices/?id=luna-neon");
  await field(page, "Mon 15 Mar, 4 h").fill("-5");
  await button(page, "Save").click();
  await expect(page.getByText("A price can't be negative.")).toBeVisible();
  await field(page, "Mon 15 Mar, 4 h").fill("777");
  // A range filled meanwhile stands for the other editor.
  await field(page, "4 h (MXN)").fill("999");
  await button(page, "Fill prices").click();
  await expect(field(page, "Tue 16 Mar, 4 h")).toHaveValue("999");
  await button(page, "Save").click();
  await expect(page.getByText("They saved $999")).toBeVisible();
  await save(page);
  expect((await shownInApp(page, "/rooms/luna-neon")).room.prices[0].amountCents).toBe(777_00);
});

test("a range is not filled over prices that someone else changed, until they are shown", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "rooms/prices/?id=luna-neon");
  await field(page, "4 h (MXN)").fill("999");
  const other = await page.context().newPage();
  await other.goto(page.url());
  await field(other, "Mon 15 Mar, 4 h").fill("777");
  await save(other);

  await button(page, "Fill prices").click();
  await expect(page.getByText("Their prices are now shown below.")).toBeVisible();
  await expect(field(page, "Mon 15 Mar, 4 h")).toHaveValue("777");
  await button(page, "Fill prices").click();
  await expect(field(page, "Mon 15 Mar, 4 h")).toHaveValue("999");
});

test("a new room whose answer was lost is saved again, and exists once", async ({
  page,
  standIn,
}) => {
  await openAsEditor(page, standIn, "rooms/edit/?venueId=luna");
  await field(page, "Name").fill("Suite Eco");
  await standIn.fault({ path: "/editor/rooms", method: "POST", fail: "drop", afterCommit: true });
  await button(page, "Save and add prices").click();
  await expect(page.getByText("The server can't be reached.")).toBeVisible();
  await standIn.clearFaults();
  await button(page, "Save and add prices").click();
  await expect(page.getByRole("heading", { name: "Suite Eco" })).toBeVisible();
  const { rooms } = await shownInApp(page, "/rooms");
  expect(rooms.filter(({ name }) => name === "Suite Eco")).toHaveLength(1);
});

test("typed text outlasts links, Back, a failed save and the end of the session", async ({
  page,
  standIn,
  context,
}) => {
  await openAsEditor(page, standIn);
  await link(page, "Suite Luna").click();
  await field(page, "Name").fill("Suite Eclipse");
  await link(page, "Venues").click();
  await button(page, "Keep editing").click();
  await page.evaluate(() => history.back());
  await button(page, "Keep editing").click();

  await standIn.fault({ path: "/editor/rooms", method: "PUT", fail: "drop" });
  await button(page, "Save").click();
  await expect(page.getByText("The server can't be reached.")).toBeVisible();
  await standIn.clearFaults();
  await context.clearCookies();
  await button(page, "Save").click();
  await signInAs(page, standIn, EDITOR);
  await expect(field(page, "Name")).toHaveValue("Suite Eclipse");

  await page.evaluate(() => history.back());
  await button(page, "Discard").click();
  await expect(link(page, "Suite Luna")).toBeVisible();
});

test.describe("in a Spanish browser", () => {
  test.use({ locale: "es-MX" });

  test("pages, desires, dates and problems are in Spanish, until English is chosen", async ({
    page,
    standIn,
  }) => {
    await openAsEditor(page, standIn);
    await expect(page.getByRole("row", { name: "Villa Alberca" })).toContainText(
      /Sur.*Sin precio el mar 16 de mar/,
    );
    await link(page, "Agregar habitación").click();
    await expect(field(page, "Potro del amor")).toBeVisible();
    await button(page, "Guardar y poner precios").click();
    await expect(field(page, "Nombre")).toHaveAccessibleDescription("Llena este campo.");
    await expect(page.locator("html")).toHaveAttribute("lang", "es");
    await button(page, "English").click();
    await page.reload();
    await expect(page.getByRole("heading", { name: "Add room" })).toBeVisible();
  });
});
