import { screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import { openApp, tap } from "../../../test/openApp";

const DEVICE_MAPS = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0";
const button = (name) => screen.getByRole("button", { name });

test.each([
  ["Route", ["waze://", "https://waze.com/ul", DEVICE_MAPS]],
  ["Ride", ["uber://riderequest", "https://m.uber.com/looking"]],
])("%s tries each link until one opens, and else shows the address", async (name, chain) => {
  await openApp("/room/espejo");
  expect(screen.getByText("$1,170 MXN")).toBeOnTheScreen();
  for (const opens of [...chain, undefined]) {
    const tried = [];
    jest.mocked(Linking.openURL).mockImplementation(async (link) => {
      tried.push(link.split("?")[0]);
      if (tried.at(-1) !== opens) throw new Error("No such app");
    });
    await tap(button(name));
    expect(tried).toEqual(opens ? chain.slice(0, chain.indexOf(opens) + 1) : chain);
  }
  expect(screen.getByText(/The address is Calzada de Tlalpan 100/)).toBeOnTheScreen();
});
