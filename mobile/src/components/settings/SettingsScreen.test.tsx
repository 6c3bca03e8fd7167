import { act, screen } from "expo-router/testing-library";
import { memberState } from "@/store/memberStore";
import { usePreferencesStore } from "@/store/preferencesStore";
import { ACCOUNT, beMember, loseSignal } from "../../../test/member";
import { openApp, pass, tap } from "../../../test/openApp";

const choice = (name) => screen.getByRole("radio", { name });

test("an account's saved values win over the device's", async () => {
  usePreferencesStore.setState({ distanceKm: 5, layout: "map" });
  const preferences = { distanceKm: 25, layout: "grid", updatedAt: ACCOUNT.createdAt };
  const server = await beMember({ preferences });
  await openApp("/settings");
  expect(choice("Grid")).toBeChecked();
  expect(usePreferencesStore.getState().distanceKm).toBe(25);
  expect(server.preferences).toBe(preferences);
});

test("a new account takes the device's values, and later choices follow", async () => {
  usePreferencesStore.setState({ distanceKm: 5, layout: "map" });
  const server = await beMember();
  await openApp("/settings");
  expect(server.preferences).toMatchObject({ distanceKm: 5, layout: "map" });
  await tap(choice("Grid"));
  expect(server.preferences).toMatchObject({ distanceKm: 5, layout: "grid" });
});

test("a slider dragged without signal leaves one change waiting", async () => {
  await beMember();
  await openApp("/settings");
  loseSignal();
  for (const distanceKm of [11, 12, 13])
    act(() => void usePreferencesStore.setState({ distanceKm }));
  await pass();
  expect(memberState().pending).toMatchObject([{ payload: { distanceKm: 13 } }]);
});

test("the language changes at once", async () => {
  await openApp("/settings");
  await tap(choice("Español"));
  expect(screen.getByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
});
