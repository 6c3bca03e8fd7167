import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { beMember, loseSignal, serveMember } from "../../../test/member";
import { openApp, pass, restartApp, tap } from "../../../test/openApp";
import { askForCode, button, enterCode } from "../../../test/signIn";

const heart = () => screen.getByRole("checkbox", { name: "Favourite Suite Espejo" });

test("a guest's heart completes by itself after sign-in", async () => {
  const server = serveMember();
  await openApp("/results?desires=love-chair");
  await tap(heart());
  expect(screen.getByRole("heading", { name: "Account" })).toBeOnTheScreen();
  await askForCode(" Ana@Example.com ");
  await enterCode("Your code: 004 217");
  expect(screen).toHavePathname("/results");
  expect(heart()).toBeChecked();
  expect(server.favourites).toMatchObject([{ roomId: "espejo" }]);
});

test("going back from Account abandons the action", async () => {
  const server = serveMember();
  await openApp("/results?desires=love-chair");
  await tap(heart());
  await tap(button("Back"));
  await restartApp("/account");
  await askForCode();
  await enterCode();
  expect(screen.getByText("ana@example.com")).toBeOnTheScreen();
  expect(server.favourites).toEqual([]);
});

test("without signal a heart fills, survives a restart and is sent later", async () => {
  const server = await beMember();
  await openApp("/results?desires=love-chair");
  const regainSignal = loseSignal();
  await tap(heart());
  expect(heart()).toBeChecked();
  await restartApp("/favourites");
  expect(button("Remove Suite Espejo")).toBeOnTheScreen();
  expect(screen.getByText("1 change waiting to be sent")).toBeOnTheScreen();
  regainSignal();
  await pass(60_000);
  expect(server.favourites).toMatchObject([{ roomId: "espejo" }]);
  expect(screen.queryByText(/waiting/i)).toBeNull();
});

test("a heart that cannot be stored empties again and says why", async () => {
  await beMember();
  await openApp("/results?desires=love-chair");
  const store = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error("Disk full"));
  await tap(heart());
  AsyncStorage.multiSet.mockImplementation(store);
  expect(heart()).not.toBeChecked();
  expect(screen.getByText("Not saved: this device is out of space.")).toBeOnTheScreen();
});
