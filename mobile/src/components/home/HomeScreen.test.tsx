import { screen } from "expo-router/testing-library";
import { fakeApi } from "../../../test/fakeApi";
import { fixedPlace } from "../../../test/fixedLocation";
import { cards, openApp, restartApp, roomNames, tap } from "../../../test/openApp";

const chip = (name) => screen.getByRole("checkbox", { name });
const button = (name) => screen.getByRole("button", { name });

test("Exit blocks the app until the next launch, which asks again", async () => {
  await openApp("/results?desires=jacuzzi", { firstLaunch: true });
  await tap(button("Exit"));
  expect(screen.getByRole("heading", { name: "This app is for adults only" })).toBeOnTheScreen();
  expect(screen.queryAllByRole("button")).toEqual([]);
  await restartApp();
  expect(screen.getByText("Are you 18 or older?")).toBeOnTheScreen();
});

test("a link keeps its target through the first-launch steps", async () => {
  await openApp("/results?desires=love-chair", { firstLaunch: true });
  await tap(button("Yes"));
  await tap(button("Continue"));
  expect(roomNames()).toEqual(["Suite Espejo"]);
});

test("a fourth desire is refused", async () => {
  await openApp();
  for (const name of [/^Romantic/, /^South/, /^Jacuzzi/, /^Pool/]) await tap(chip(name));
  expect(screen.getByText("You can combine up to 3 desires")).toBeOnTheScreen();
  expect(screen.getByText("3/3 selected")).toBeOnTheScreen();
  expect(chip(/^Pool/)).not.toBeChecked();
});

test("chips count what Results shows, and a search makes no request", async () => {
  await openApp();
  expect(button("Search")).toBeDisabled();
  expect(button("Nearest now, Closest open venue: 1.2 km")).toBeOnTheScreen();
  const callsBefore = fakeApi.calls.length;
  await tap(chip("Jacuzzi, 3 rooms"));
  await tap(chip("South, 2 rooms"));
  expect(chip("Centre, 1 more room")).toBeOnTheScreen();
  await tap(button("Search · 2 rooms"));
  expect(cards()).toEqual([
    "Suite Ámbar, Hotel Copal, South, $590 MXN for 4 hours, New, 0.5\u00a0km, Opens 18:00",
    "Suite Espejo, Hotel Luna Roja, South, $780 MXN for 4 hours, rated 4.7 from 128 ratings, 1.2\u00a0km, Open 24 h",
  ]);
  expect(fakeApi.calls).toHaveLength(callsBefore);
});

test("with location denied there is no distance, and the order is by rating", async () => {
  fixedPlace.permission = "denied";
  await openApp("/results?desires=jacuzzi");
  expect(roomNames()).toEqual(["Suite Jade", "Suite Espejo", "Suite Ámbar"]);
  expect(screen.queryByText(/\skm/)).toBeNull();
});
