import { fireEvent, screen } from "expo-router/testing-library";
import { fakeApi } from "../../../test/fakeApi";
import { COYOACAN, fixedPlace } from "../../../test/fixedLocation";
import { cards, openApp, pass, restartApp, roomNames, tap } from "../../../test/openApp";

const button = (name) => screen.getByRole("button", { name });
const loseSignal = () => fakeApi.handle(() => Promise.reject(new Error("No signal")));

test("Nearest now puts open venues first, within the limit", async () => {
  await openApp("/results");
  expect(roomNames()).toEqual(["Suite Espejo", "Sencilla", "Suite Jade", "Suite Ámbar"]);
  expect(screen.getByText("1 more room lies beyond 10 km")).toBeOnTheScreen();
});

test.each([
  [{ permission: "denied" }, "Location is not allowed"],
  [{ switchedOn: false }, "Location is switched off"],
  [{ point: null }, "Your position wasn't found"],
])("Nearest now with %j says why it has nothing, and offers to browse", async (place, title) => {
  Object.assign(fixedPlace, place);
  await openApp("/results");
  await pass(10_000);
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  await tap(button("Browse by rating instead"));
  expect(roomNames()[0]).toBe("Suite Jade");
});

test("a user outside the city can browse it without the limit", async () => {
  fixedPlace.point = { lat: 22, lon: -101 };
  await openApp("/results?desires=pool");
  expect(screen.getByText("You are outside Mexico City")).toBeOnTheScreen();
  await tap(button("Browse the whole city, 1 room"));
  expect(roomNames()).toEqual(["Master Laguna"]);
});

test("a catalogue that takes 10 s shows Retry", async () => {
  fakeApi.handle(() => new Promise(() => undefined));
  await openApp("/results?desires=jacuzzi");
  await pass(9_000);
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  await pass(1_500);
  fakeApi.reset();
  await tap(button("Retry"));
  expect(roomNames()).toHaveLength(3);
});

test("offline on a day that was never saved, rooms show without another day's price", async () => {
  await openApp();
  loseSignal();
  await restartApp("/results?desires=love-chair&date=2027-01-20");
  expect(cards()).toEqual([expect.stringContaining("Price not saved for this day")]);
});

test("a new position does not reorder rooms that the user has touched", async () => {
  await openApp("/results?desires=jacuzzi");
  fireEvent(screen.getByTestId("results-list"), "touchStart");
  fixedPlace.point = { ...COYOACAN, lat: COYOACAN.lat + 0.06 };
  await pass(61_000);
  expect(roomNames()[0]).toBe("Suite Ámbar");
  await tap(button("Update results"));
  expect(screen.queryByRole("button", { name: "Update results" })).toBeNull();
  expect(cards()).toContainEqual(expect.stringMatching(/^Suite Jade.*0\.6\u00a0km/));
});

test("a later day's cards give that day's hours, and today's say what is open now", async () => {
  const hours = () => cards().map((sentence) => sentence.split(", ").at(-1));
  await openApp("/results?desires=jacuzzi&date=2027-01-09");
  expect(hours()).toEqual(["Sat: 18:00–04:00", "Sat: 24 hours", "Sat: 24 hours"]);
  await restartApp("/results?desires=jacuzzi&date=2027-01-06");
  expect(hours()).toEqual(["Opens 18:00", "Open 24 h", "Open 24 h"]);
});

test.each([
  ["desires=pool", "Nothing matches within 10 km"],
  ["desires=jacuzzi&maxPrice=400", "Nothing matches"],
])("no match for %s blames the limit only if a wider one helps", async (search, title) => {
  await openApp(`/results?${search}`);
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});
