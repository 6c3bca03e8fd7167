import { screen, within } from "expo-router/testing-library";
import { beMember, loseSignal, ratingOf, summaryOf, visitTo } from "../../../test/member";
import { openApp, restartApp, tap } from "../../../test/openApp";
import { button } from "../../../test/signIn";

const PROMPT = "How was your last visit?";

test("My ratings lists the newest first, after the visits that wait for one", async () => {
  await beMember({
    agenda: [visitTo("laguna"), visitTo("jade"), visitTo("ambar", { state: "cancelled" })],
    ratings: [
      { ...ratingOf("jade", 2), updatedAt: "2026-12-25T03:00:00.000Z" },
      { ...ratingOf("espejo", 5, "<b>Clean</b>"), room: summaryOf("espejo", { active: false }) },
    ],
  });
  await openApp("/ratings");
  const [newest, oldest] = screen.getAllByTestId("own-rating").map((card) => within(card));
  expect(newest.getByText("<b>Clean</b>")).toBeOnTheScreen();
  expect(newest.getByText("No longer available")).toBeOnTheScreen();
  expect(oldest.getByLabelText("Your rating: 2 of 5")).toBeOnTheScreen();
  expect(oldest.getByText("24 Dec 2026")).toBeOnTheScreen();
  await tap(button(/Rate Master Laguna$/));
  expect(screen).toHavePathname("/rate/laguna");
});

test("a rating made without signal shows as waiting, and Home does not ask for a deleted one", async () => {
  await beMember({ ratings: [ratingOf("espejo", 5)], agenda: [visitTo("espejo")] });
  await openApp("/ratings");
  loseSignal();
  await tap(button("Edit your rating of Suite Espejo"));
  await tap(screen.getByRole("radio", { name: /^1 of 5/ }));
  await tap(button("Submit"));
  expect(screen.getByLabelText("Your rating: 1 of 5")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to be sent")).toBeOnTheScreen();

  await tap(button("Delete your rating of Suite Espejo"));
  await tap(button("Delete"));
  expect(screen.queryByTestId("own-rating")).toBeNull();
  await restartApp("/");
  expect(screen.queryByText(PROMPT)).toBeNull();
});

test("Home asks about the latest visit without naming it, and stays dismissed until the next", async () => {
  const held = await beMember({
    agenda: [visitTo("jade", { plannedAt: "2027-01-01T03:00:00.000Z" }), visitTo("espejo")],
  });
  await openApp("/");
  expect(screen.queryByText(/Espejo|Luna Roja/)).toBeNull();
  await tap(screen.getByText(PROMPT));
  expect(screen).toHavePathname("/rate/espejo");
  await tap(button("Cancel"));
  await tap(button("Don't ask about this visit"));
  await restartApp("/");
  expect(screen.queryByText(PROMPT)).toBeNull();

  held.agenda.push(visitTo("laguna", { plannedAt: new Date().toISOString() }));
  await restartApp("/");
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

test("without a rating or a visit, My ratings says how to get one", async () => {
  await beMember({ agenda: [visitTo("jade", { state: "cancelled" })] });
  await openApp("/ratings");
  expect(screen.getByText("No ratings yet")).toBeOnTheScreen();
  expect(button("Go to Home")).toBeOnTheScreen();
});
