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
  expect(cards()).toContainEqual(expect.stringMatching(/^Suite Jade.*0\.6 km/));
});
