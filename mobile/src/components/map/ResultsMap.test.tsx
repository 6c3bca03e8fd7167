import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { usePreferencesStore } from "@/store/preferencesStore";
import { dayOf, ROOMS, VENUES } from "../../../test/catalogue";
import { fakeApi } from "../../../test/fakeApi";
import { COYOACAN, fixedPlace } from "../../../test/fixedLocation";
import { openApp, pass, restartApp, roomNames, tap } from "../../../test/openApp";

beforeEach(() => {
  process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY = "a-key";
});

const CLUSTER = "3 rooms in 2 venues, zoom in";
const LUNA = "Hotel Luna Roja, 2 rooms from $780 MXN";
const CENOTE = "Hotel Cenote, 1 room from $840 MXN";
const [copal, luna, cenote] = VENUES;

const button = (name) => screen.getByRole("button", { name });
const map = () => screen.getByTestId("platform-map");
const region = () => map().props.shownRegion;
const pins = () => screen.queryAllByTestId("map-pin").map((pin) => pin.props.accessibilityLabel);
const isInView = ({ lat, lon }) =>
  Math.abs(lat - region().latitude) < region().latitudeDelta / 2 &&
  Math.abs(lon - region().longitude) < region().longitudeDelta / 2;

async function layOut() {
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getByTestId("results-map"), "layout", { nativeEvent: { layout } });
  await pass();
}

async function openMap(url = "/results?desires=jacuzzi") {
  await openApp(url);
  await tap(screen.getByRole("radio", { name: "Map" }));
  await layOut();
}

const EVERYTHING = "/results?order=price";

test("opens fitted to the results, with clustered pins, the user and the limit", async () => {
  await openMap(EVERYTHING);
  expect(pins()).toEqual([CENOTE, CLUSTER]);
  expect([copal, luna, cenote, COYOACAN].every(isInView)).toBe(true);
  expect(region().latitudeDelta).toBeLessThan(1.3 * (cenote.lat - luna.lat));
  expect(screen.getByLabelText("You are here").props.coordinate.latitude).toBe(COYOACAN.lat);
  expect(screen.getByTestId("limit-circle").props.radius).toBe(10_000);

  await restartApp(EVERYTHING);
  await layOut();
  expect(pins()).toEqual([CENOTE, CLUSTER]);
});

test("without a position it shows neither the user nor a limit", async () => {
  fixedPlace.permission = "denied";
  await openMap(EVERYTHING);
  expect(VENUES.every(isInView)).toBe(true);
  expect(screen.queryByLabelText("You are here")).toBeNull();
  expect(screen.queryByTestId("limit-circle")).toBeNull();
});

test("a cluster zooms to its venues, and Recentre returns", async () => {
  await openMap(EVERYTHING);
  const opening = region();
  await tap(button(CLUSTER));
  expect(pins()).toEqual(["Hotel Copal, 1 room from $590 MXN", LUNA]);
  expect([copal, luna, cenote].map(isInView)).toEqual([true, true, false]);
  await tap(button("Recentre the map"));
  expect(region()).toEqual(opening);
});

test("a pin previews its rooms, and the map is as it was left after visiting one", async () => {
  await openMap(EVERYTHING);
  await tap(button(CLUSTER));
  await tap(button(LUNA));
  expect(button(LUNA)).toBeSelected();
  expect(roomNames()).toEqual(["Suite Espejo"]);
  await tap(button("Next room"));
  expect(screen.getByText("2 of 2 rooms here")).toBeOnTheScreen();
  const dragged = { ...region(), longitude: region().longitude + 0.004 };
  fireEvent(map(), "dragTo", dragged);

  await tap(screen.getByTestId("room-card"));
  expect(screen).toHavePathname("/room/sencilla");
  act(() => router.back());
  await pass();

  expect(region()).toEqual(dragged);
  expect(roomNames()).toEqual(["Sencilla"]);
  fireEvent(map(), "press", { nativeEvent: { action: "marker-press" } });
  expect(roomNames()).toEqual(["Sencilla"]);
  fireEvent(map(), "press", { nativeEvent: {} });
  expect(roomNames()).toEqual([]);
});

test("two venues on one coordinate are both reachable", async () => {
  const venues = [{ ...copal, lat: luna.lat }, luna];
  fakeApi.handle(({ path }) => path === "/rooms" && { data: { ...dayOf(), venues } });
  await openMap();
  await tap(button("2 rooms in 2 venues on one spot"));
  expect(roomNames()).toEqual(["Suite Ámbar"]);
  await tap(button("Previous room"));
  expect(roomNames()).toEqual(["Suite Espejo"]);
});

test("a refresh or a new order leaves the map alone, and a new search fits it again", async () => {
  await openMap(EVERYTHING);
  await tap(button(CLUSTER));
  const zoomedIn = region();
  const rooms = ROOMS.filter((room) => room.id !== "ambar");
  fakeApi.handle(({ path }) => path === "/rooms" && { data: { ...dayOf(), rooms } });
  await tap(button("Refresh"));
  act(() => router.setParams({ order: "rating" }));
  await pass();
  expect(pins()).toEqual([LUNA]);
  expect(region()).toEqual(zoomedIn);

  act(() => void usePreferencesStore.setState({ distanceKm: 20 }));
  await pass();
  expect(VENUES.every(isInView)).toBe(true);
});

test("list, grid and map hold the same rooms", async () => {
  await openApp(EVERYTHING);
  const listed = roomNames().sort();
  expect(listed).toHaveLength(4);
  await tap(screen.getByRole("radio", { name: "Grid" }));
  expect(roomNames().sort()).toEqual(listed);

  await tap(screen.getByRole("radio", { name: "Map" }));
  await layOut();
  const mapped = [];
  for (const name of [CENOTE, CLUSTER, /^Hotel Copal/, LUNA, "Next room"]) {
    await tap(button(name));
    mapped.push(...roomNames());
  }
  expect(mapped.sort()).toEqual(listed);
});

test("markers stop being redrawn once they are laid out", async () => {
  await openMap();
  const redraws = () => screen.getAllByTestId("map-pin").map((pin) => pin.props.tracksViewChanges);
  expect(redraws()).toEqual([true, true]);
  for (const face of screen.getAllByTestId("marker-face")) fireEvent(face, "layout");
  await pass(500);
  expect(redraws()).toEqual([false, false]);
});

test("without a maps key, Android explains and lists the rooms, and iOS needs none", async () => {
  delete process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;
  await openApp("/results?desires=jacuzzi");
  await tap(screen.getByRole("radio", { name: "Map" }));
  const seen = {
    map: screen.queryByTestId("results-map") !== null,
    explanation: screen.queryByText(/has no map/) !== null,
    cards: roomNames().length,
  };
  expect(seen).toEqual(
    Platform.OS === "android"
      ? { map: false, explanation: true, cards: 3 }
      : { map: true, explanation: false, cards: 0 },
  );
});
