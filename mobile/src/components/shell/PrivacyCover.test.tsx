import { act, render, screen } from "@testing-library/react-native";
import { usePreventScreenCapture } from "expo-screen-capture";
import { AppState, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { PrivacyCover } from "./PrivacyCover";

jest.mock("expo-screen-capture");

if (Platform.OS === "ios") {
  test("the whole window is covered exactly while the app is not in front", () => {
    const listen = jest.spyOn(AppState, "addEventListener");
    render(<PrivacyCover />);
    const [, notify] = listen.mock.lastCall;
    const enter = (state) => notify((AppState.currentState = state));
    for (const state of ["inactive", "background"]) {
      act(() => enter(state));
      expect(screen.UNSAFE_getByType(FullWindowOverlay)).toBeTruthy();
      expect(screen.getByTestId("privacy-cover")).toBeOnTheScreen();
    }
    act(() => enter("active"));
    expect(screen.toJSON()).toBeNull();
  });
} else {
  test("the window is made secure from the start", () => {
    render(<PrivacyCover />);
    expect(usePreventScreenCapture).toHaveBeenCalled();
  });
}
