import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import path from "node:path";
import { queryClient } from "@/api/queryClient";
import { clearPicks } from "@/store/compareStore";
import { useDeviceStore } from "@/store/deviceStore";
import { usePositionStore } from "@/store/positionStore";
import { usePreferencesStore } from "@/store/preferencesStore";
import { useSearchStore } from "@/store/searchStore";
import { NOW } from "./catalogue";
import { fakeApi } from "./fakeApi";
import { resetPlace } from "./fixedLocation";

function forgetMemory() {
  queryClient.clear();
  clearPicks();
  for (const store of [useDeviceStore, usePositionStore, usePreferencesStore, useSearchStore]) {
    store.setState(store.getInitialState(), true);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  forgetMemory();
  fakeApi.reset();
  resetPlace();
  await AsyncStorage.clear();
});

const FRAME_MS = 20;
const LAST_FRAMES = 4;

/** Lets `ms` of the app's time pass. React draws only between two `act`s, so the end goes by frames. */
export async function pass(ms = 200) {
  const frames = Math.min(LAST_FRAMES, Math.floor(ms / FRAME_MS));
  for (const step of [ms - frames * FRAME_MS, ...Array(frames).fill(FRAME_MS)]) {
    await act(() => jest.advanceTimersByTimeAsync(step));
  }
}

/** Launches the whole app at `url`, past the first-launch steps unless `firstLaunch`. */
export async function openApp(url = "/", { firstLaunch = false } = {}) {
  const now = Date.now();
  if (!firstLaunch)
    useDeviceStore.setState({
      ageConfirmedAt: new Date(NOW).toISOString(),
      locationExplained: true,
    });
  renderRouter(path.join(__dirname, "../app"), { initialUrl: url });
  jest.setSystemTime(now);
  await pass(0);
  await pass(0);
  await pass();
}

/** Closes the app and launches it again `after` ms later, with only what it saved. */
export async function restartApp(url = "/", { after = 0 } = {}) {
  await pass();
  screen.unmount();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  forgetMemory();
  await AsyncStorage.multiSet(saved);
  jest.setSystemTime(Date.now() + after);
  await openApp(url, { firstLaunch: true });
}

/** What each mounted card reads aloud. */
export const cards = () =>
  screen.queryAllByTestId("room-card").map((card) => card.props.accessibilityLabel);

export const roomNames = () => cards().map((sentence) => sentence.split(",")[0]);

export async function tap(element) {
  fireEvent.press(element);
  await pass();
}
