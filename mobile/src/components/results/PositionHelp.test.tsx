import { act, screen } from "expo-router/testing-library";
import { AppState, Linking, Platform } from "react-native";
import { fixedPlace, resetPlace } from "../../../test/fixedLocation";
import { cards, openApp, pass, tap } from "../../../test/openApp";

const button = (name) => screen.getByRole("button", { name });
const expectTitle = (name) => expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
const expectDistances = () => expect(cards()[0]).toContain("1.2\u00a0km");

async function returnToApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener("active")));
  await pass();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.sendIntent).mockResolvedValue();
});

test("denied: settings open, and returning with permission shows the nearest rooms", async () => {
  fixedPlace.permission = "denied";
  await openApp("/results");
  expectTitle("Location is not allowed");
  await tap(button("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  resetPlace();
  await returnToApp();
  expectDistances();

  fixedPlace.permission = "denied";
  await returnToApp();
  expect(cards().join()).not.toContain("km");
});

test("switched off: the device's switch is named, also where that reads as denied", async () => {
  Object.assign(fixedPlace, { switchedOn: false, permission: "denied" });
  await openApp("/results");
  expectTitle("Location is switched off");
  await tap(button("Open settings"));
  if (Platform.OS === "ios") expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  else expect(Linking.sendIntent.mock.lastCall[0]).toMatch(/LOCATION_SOURCE_SETTINGS$/);

  // Quick settings: the app is never left.
  resetPlace();
  await pass(2000);
  await pass();
  expectDistances();
});

test("a fix that never comes: after 10 s there is Try again, or browsing by rating", async () => {
  fixedPlace.point = null;
  await openApp("/results");
  await pass(9000);
  expect(screen.queryByText("Your position wasn't found")).toBeNull();
  await pass(1000);
  expectTitle("Your position wasn't found");
  expect(button("Browse by rating instead")).toBeOnTheScreen();
  resetPlace();
  await tap(button("Try again"));
  expectDistances();
});
