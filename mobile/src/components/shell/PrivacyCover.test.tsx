import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { PrivacyCover } from "./PrivacyCover";

test("the app is covered exactly while it is not in front", () => {
  const listen = jest.spyOn(AppState, "addEventListener");
  render(<PrivacyCover />);
  const [, enter] = listen.mock.lastCall;
  for (const state of ["inactive", "background", "active"]) {
    act(() => enter(state));
    expect(screen.queryAllByTestId("privacy-cover")).toHaveLength(state === "active" ? 0 : 1);
  }
});
