import { act, fireEvent, screen } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { dayOf, ROOMS } from "../../../../test/catalogue";
import { fakeApi } from "../../../../test/fakeApi";
import { openApp, pass, tap } from "../../../../test/openApp";

const button = (name) => screen.getByRole("button", { name });

async function perform(gesture, ...events) {
  act(() => fireGestureHandler(getByGestureTestId(gesture), events));
  await pass(500);
}

test("a swipe turns one photo, a tap enlarges it, and zooming holds the swipe", async () => {
  const photos = ["a", "b", "c"].map((name) => `/photos/${name}-full.webp`);
  const rooms = ROOMS.map((room) => ({ ...room, photos }));
  fakeApi.handle(
    ({ path, query }) => path === "/rooms" && { data: { ...dayOf(query.date), rooms } },
  );
  await openApp("/room/espejo");
  fireEvent(screen.getByTestId("photo-pager"), "layout", {
    nativeEvent: { layout: { width: 390 } },
  });

  await perform("carousel-swipe", { translationX: -40, velocityX: 0 });
  expect(screen.getByText("1/3")).toBeOnTheScreen();
  await perform("carousel-swipe", { translationX: -40, velocityX: -9000 });
  expect(screen.getByText("2/3")).toBeOnTheScreen();

  await perform("carousel-tap");
  const canSwipe = () => getByGestureTestId("viewer-swipe").config.enabled;
  expect(canSwipe()).toBe(true);
  await perform("photo-double-tap", { x: 100, y: 300 });
  expect(canSwipe()).toBe(false);
  await tap(button("Zoom out"));
  await tap(button("Zoom out"));
  expect(canSwipe()).toBe(true);
  await tap(button("Close"));
  expect(screen.queryByTestId("zoomed-photo")).toBeNull();
});

test("a room without photos shows the placeholder and nothing to enlarge", async () => {
  await openApp("/room/sencilla");
  expect(screen.getByTestId("photo-placeholder", { hidden: true })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Enlarge the photo" })).toBeNull();
});
