import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { fakeApi } from "../../../test/fakeApi";
import { beMember, loseSignal, recordOf, refusal, summaryOf } from "../../../test/member";
import { openApp, pass, restartApp, tap } from "../../../test/openApp";
import { button } from "../../../test/signIn";

const listed = () =>
  screen.queryAllByRole("button", { name: /^Remove / }).map((bin) => bin.props.accessibilityLabel);

test("a guest sees the empty state, with a link to Home", async () => {
  await openApp("/favourites");
  expect(screen.getByText("No favourites yet")).toBeOnTheScreen();
  await tap(button("Go to Home"));
  expect(screen).toHavePathname("/");
});

test("favourites are newest first, and an inactive room keeps its remove button", async () => {
  await beMember({
    favourites: [
      recordOf("espejo", { createdAt: "2027-01-01T00:00:00.000Z" }),
      recordOf("jade", { room: summaryOf("jade", { active: false }) }),
    ],
  });
  await openApp("/favourites");
  expect(listed()).toEqual(["Remove Suite Jade", "Remove Suite Espejo"]);
  expect(screen.getByText("No longer available")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Plan a visit to Suite Jade" })).toBeNull();
});

test("a swipe removes a favourite and Undo brings it back", async () => {
  const server = await beMember({ favourites: [recordOf("espejo")] });
  await openApp("/favourites");
  act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen("left"));
  await pass();
  expect(server.favourites).toEqual([]);
  await tap(button("Undo"));
  expect(listed()).toEqual(["Remove Suite Espejo"]);
  expect(server.favourites).toMatchObject([{ roomId: "espejo" }]);
});

test("lists that never arrived offer Retry instead of claiming to be empty", async () => {
  await beMember({ favourites: [recordOf("espejo")] });
  const regainSignal = loseSignal();
  await openApp("/favourites");
  expect(screen.queryByText("No favourites yet")).toBeNull();
  regainSignal();
  await tap(button("Retry"));
  expect(listed()).toEqual(["Remove Suite Espejo"]);
});

test("a 401 on Favourites hides them and opens Account", async () => {
  await beMember({ favourites: [recordOf("espejo")] });
  await openApp("/favourites");
  fakeApi.handle(({ path }) => path.startsWith("/me") && refusal(401, "unauthenticated"));
  await restartApp("/favourites");
  expect(screen).toHavePathname("/sign-in");
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining("espejo"));
});
