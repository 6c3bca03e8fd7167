import { randomUUID } from "node:crypto";
import { expectAccessible } from "./support/axe";
import {
  button,
  firstVisit,
  onServer,
  signIn,
  startAsMember,
  writeAsMember,
} from "./support/member";
import { cardNames, cardSentences } from "./support/results";
import { expect, test } from "./support/test";

const ROOM = "luna-neon";
const PLANNED_AT = "2027-03-16T05:00:00Z";
const REFUSAL = "You can rate after a visit";

const sheet = (page) => page.getByRole("dialog");
const star = (page, stars) => page.getByRole("radio", { name: new RegExp(`^${stars} of 5`) });
const comment = (page) => page.getByLabel("Comment (optional)");
const average = (page, figure) => page.getByRole("img", { name: `${figure} out of 5` });

async function plan(page, fields = {}) {
  const entry = { id: randomUUID(), roomId: ROOM, plannedAt: PLANNED_AT, note: "", ...fields };
  await writeAsMember(page, "POST", "/me/agenda", entry);
  return entry.id;
}

async function rate(page, stars, text = undefined) {
  await star(page, stars).click();
  if (text) await comment(page).fill(text);
  await button(page, "Submit").click();
  await expect(sheet(page)).toBeHidden();
}

test("Acceptance check 8: Rating gate", async ({ page, standIn }) => {
  await firstVisit(page, `/room/${ROOM}`);
  await button(page, "Rate").click();
  await signIn(page, standIn);
  await expect(page.getByText("Your agenda has no visit to this room.")).toBeVisible();
  await expectAccessible(page);

  await plan(page);
  await page.goto("/agenda");
  await button(page, "I went").click();
  await rate(page, 4, "<b>limpio</b>");
  await expect.poll(() => onServer(page, "ratings")).toHaveLength(1);
  const [{ id }] = await onServer(page, "ratings");

  await page.goto(`/room/${ROOM}`);
  await button(page, "Edit rating").click();
  await expect(star(page, 4)).toBeChecked();
  await expectAccessible(page);
  await rate(page, 2);
  await expect(average(page, "2.0")).toBeVisible();
  await expect(page.getByText("<b>limpio</b>")).toBeVisible();
  expect(await onServer(page, "ratings")).toMatchObject([
    { id, stars: 2, comment: "<b>limpio</b>" },
  ]);
});

test("the gate opens at the planned time, and never through a cancelled entry", async ({
  page,
  standIn,
  setTime,
}) => {
  await startAsMember(page, standIn);
  await plan(page);
  await plan(page, { roomId: "luna-jacuzzi", state: "cancelled" });
  await setTime("2027-03-16T04:59:00Z");
  await page.goto(`/rate/${ROOM}`);
  await expect(page.getByText("Your visit to this room is still to come.")).toBeVisible();

  await setTime("2027-03-16T05:01:00Z");
  await page.goto("/agenda");
  await button(page, "Rate this room").click();
  await rate(page, 5);
  await expect.poll(() => onServer(page, "ratings")).toMatchObject([{ roomId: ROOM, stars: 5 }]);
  await page.goto("/rate/luna-jacuzzi");
  await expect(page.getByText("Your visit to this room was cancelled.")).toBeVisible();
});

test("offline: add, “I went” and rate all land the next day", async ({
  page,
  context,
  standIn,
  setTime,
}) => {
  await startAsMember(page, standIn);
  await page.goto(`/room/${ROOM}`);
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await button(page, "Add to agenda").click();
  await page.getByLabel("Note (optional)").fill("Flowers");
  await button(page, "Add to agenda").click();
  await button(page, "Rate").click();
  await button(page, "I went").click();
  await rate(page, 3, "No signal in here");
  await expect(page.getByText("Waiting to be sent", { exact: true })).toBeVisible();

  await setTime("2027-03-17T02:00:00Z");
  await context.setOffline(false);
  await expect(average(page, "3.0")).toBeVisible();
  await expect(page.getByText(/waiting to be sent/i)).toHaveCount(0);
  expect(await onServer(page, "agenda")).toMatchObject([{ state: "visited", note: "Flowers" }]);
  expect(await onServer(page, "ratings")).toMatchObject([{ comment: "No signal in here" }]);
});

test("a rating that the server refuses later keeps its text", async ({
  page,
  context,
  standIn,
}) => {
  await startAsMember(page, standIn);
  const entry = await plan(page, { state: "visited" });
  await page.goto("/ratings");
  await page.getByRole("button", { name: /^Your visit on/ }).click();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await rate(page, 4, "Worth keeping");
  await writeAsMember(page, "DELETE", `/me/agenda/${entry}`);
  await context.setOffline(false);

  await expect(page.getByText("1 change was not saved")).toBeVisible();
  await page.reload();
  await button(page, "Review").click();
  await expect(page.getByText("You can rate a room once you have visited it.")).toBeVisible();
  await button(page, "Edit").click();
  await expect(page.getByText(REFUSAL)).toBeVisible();
  await button(page, "Record a visit").click();
  await expect(comment(page)).toHaveValue("Worth keeping");
  await button(page, "Submit").click();
  await expect(page.getByText("1 change was not saved")).toBeHidden();
  await expect
    .poll(() => onServer(page, "ratings"))
    .toMatchObject([{ stars: 4, comment: "Worth keeping" }]);
});

test("cards, order and detail follow a rating and its deletion, also from the saved day", async ({
  page,
  standIn,
}) => {
  const RESULTS = "/results?desires=jacuzzi";
  const card = page.getByTestId("room-card").and(page.getByLabel(/^Suite Luna,/));
  const place = async () => (await cardNames(page)).indexOf("Suite Luna");
  await startAsMember(page, standIn);
  await plan(page, { roomId: "luna-jacuzzi", state: "visited" });
  await page.goto(RESULTS);
  await expect(card).toHaveAccessibleName(/4\.5/);
  await expect(page.getByTestId("room-card")).toHaveCount(6);
  const [before, placeBefore] = [await cardSentences(page), await place()];

  await card.click();
  await button(page, "Rate").click();
  await rate(page, 1);
  await expect(average(page, "3.3")).toBeVisible();
  await expect(page.getByRole("img", { name: "1 of 5: 1 rating" })).toBeVisible();
  await button(page, "Back").click();
  await expect(card).toHaveAccessibleName(/3\.3/);
  await expect.poll(place).toBeGreaterThan(placeBefore);
  await expect(page.getByTestId("room-card")).toHaveCount(6);
  const rated = await cardSentences(page);

  await standIn.fault({ path: "/api/v1/rooms?", fail: "drop" });
  await page.reload();
  await expect.poll(() => cardSentences(page)).toEqual(rated);
  await standIn.clearFaults();

  await card.click();
  await button(page, "Edit rating").click();
  await button(page, "Delete rating").click();
  await button(page, "Delete").click();
  await expect(average(page, "4.5")).toBeVisible();
  await button(page, "Back").click();
  await expect.poll(() => cardSentences(page)).toEqual(before);
});

test("a rating deleted on another device leaves this one's saved average", async ({
  page,
  standIn,
}) => {
  const countOnServer = async () =>
    (await (await page.request.get("/api/v1/rooms/luna-jacuzzi")).json()).room.ratingCount;
  await startAsMember(page, standIn);
  await plan(page, { roomId: "luna-jacuzzi", state: "visited" });
  await page.goto("/room/luna-jacuzzi");
  await button(page, "Rate").click();
  await rate(page, 1);
  await expect.poll(countOnServer).toBe(3);
  await writeAsMember(page, "DELETE", "/rooms/luna-jacuzzi/rating");
  await expect.poll(countOnServer).toBe(2);
  await page.reload();
  await expect(average(page, "4.5")).toBeVisible();
});

test("by keyboard: arrows choose, Tab stays inside, Escape keeps the draft and gives focus back", async ({
  page,
  standIn,
}) => {
  const { keyboard } = page;
  await startAsMember(page, standIn);
  await plan(page, { state: "visited" });
  await page.goto(`/room/${ROOM}`);
  await button(page, "Rate").press("Enter");
  await star(page, 1).waitFor();
  await keyboard.press("Tab");
  await keyboard.press("ArrowLeft");
  await keyboard.press("ArrowLeft");
  await expect(star(page, 4)).toBeFocused();
  await expect(star(page, 4)).toBeChecked();
  await keyboard.press("Tab");
  await keyboard.type("Typed");
  for (const key of [...Array(6).fill("Tab"), ...Array(6).fill("Shift+Tab")]) {
    await keyboard.press(key);
    await expect(sheet(page).locator(":focus")).toHaveCount(1);
  }
  await expect(comment(page)).toBeFocused();
  await keyboard.press("Escape");
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, "Rate")).toBeFocused();

  await page.reload();
  await button(page, "Rate").click();
  await expect(comment(page)).toHaveValue("Typed");
  // What an on-screen keyboard leaves of a small phone.
  await page.setViewportSize({ width: 320, height: 340 });
  for (const part of [comment(page), page.getByText("5/300"), button(page, "Submit")]) {
    await expect(part).toBeInViewport({ ratio: 0.9 });
  }
  await page.mouse.click(200, 10);
  await expect(sheet(page)).toBeHidden();
});
