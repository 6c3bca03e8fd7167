import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { roomQuery } from "@/api/catalogue";
import { queryClient } from "@/api/queryClient";
import { useDeviceStore } from "@/store/deviceStore";
import { usePreferencesStore } from "@/store/preferencesStore";
import { fakeApi } from "../../test/fakeApi";
import { fixedPlace } from "../../test/fixedLocation";
import { cards, openApp } from "../../test/openApp";
import firstRelease from "./samples/device-rows-v1.json";

// A sample is never edited. A new format adds a new one, and the old ones must still open.
async function openSample(url) {
  await AsyncStorage.multiSet(Object.entries(firstRelease));
  fakeApi.handle(() => Promise.reject(new Error("No signal")));
  await openApp(url, { firstLaunch: true });
}

test("the first release's settings, position and day open with no signal and no new fix", async () => {
  fixedPlace.point = null;
  await openSample("/results?desires=jacuzzi");
  expect(useDeviceStore.getState()).toMatchObject({
    ageConfirmedAt: "2027-01-06T20:00:00.000Z",
    locationExplained: true,
    language: "es",
  });
  expect(usePreferencesStore.getState()).toMatchObject({ distanceKm: 5, layout: "grid" });
  expect(cards()).toEqual([
    expect.stringMatching(/^Suite Ámbar.*(?=.*0\.5\u00a0km)(?=.*\$590)/),
    expect.stringMatching(/^Suite Espejo.*(?=.*1\.2\u00a0km)(?=.*\$780)/),
  ]);
  expect(fakeApi.calls.find(({ path }) => path === "/rooms").headers["If-None-Match"]).toBe(
    '"day-2027-01-06"',
  );
});

test("the first release's viewed room opens with no signal", async () => {
  await openSample("/room/espejo");
  expect(queryClient.getQueryData(roomQuery("espejo", "2027-01-06").queryKey)).toMatchObject({
    room: { name: "Suite Espejo" },
  });
  expect(screen.getAllByText("Suite Espejo")).not.toHaveLength(0);
});
