import AsyncStorage from "@react-native-async-storage/async-storage";
import { selectionAsync } from "expo-haptics";
import { act, screen } from "expo-router/testing-library";
import { signOut } from "@/lib/member/leave";
import { memberStorage } from "@/storage/memberStorage";
import { memberSync } from "@/store/memberStore";
import { fakeApi } from "../../../test/fakeApi";
import {
  ACCOUNT,
  answer,
  beMember,
  loseSignal,
  ratingOf,
  refusal,
  serveMember,
  visitTo,
} from "../../../test/member";
import { openApp, pass, restartApp, tap } from "../../../test/openApp";
import { askForCode, button, enterCode, type } from "../../../test/signIn";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => {}) }));

afterEach(() => memberStorage.multiSet.mockRestore?.());

const SHEET = "/rate/espejo";
const COMMENT = "Comment (optional)";
const star = (stars) => screen.getByRole("radio", { name: new RegExp(`^${stars} of 5`) });
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function startDraft() {
  await beMember({ agenda: [visitTo("espejo")] });
  await openApp(SHEET);
  await tap(star(2));
  type(COMMENT, "Half a thought");
}

async function endSession() {
  fakeApi.handle(({ path }) => path === "/me" && refusal(401, "unauthenticated"));
  await act(() => memberSync.refresh());
  await pass();
  fakeApi.handlers.shift();
}

test("a visit is rated in two taps, and the comment's limit counts emoji as one", async () => {
  const held = await beMember({ agenda: [visitTo("espejo")] });
  await openApp(SHEET);
  expect(button("Submit")).toBeDisabled();
  await tap(star(4));
  expect(star(4)).toBeChecked();
  expect(star(4)).toHaveAccessibleName("4 of 5, Very good");
  expect(selectionAsync).toHaveBeenCalled();

  type(COMMENT, "😍".repeat(301));
  expect(screen.getByText("Use at most 300 characters")).toBeOnTheScreen();
  expect(button("Submit")).toBeDisabled();
  type(COMMENT, "😍".repeat(300));
  expect(screen.getByText("300/300")).toBeOnTheScreen();
  await tap(button("Submit"));
  expect(held.ratings).toMatchObject([{ stars: 4, comment: "😍".repeat(300) }]);
  expect(await stored()).not.toContain("rating-draft");
});

test("a draft outlives Cancel, a restart and an ended session, until it is discarded", async () => {
  await startDraft();
  await tap(button("Cancel"));
  await restartApp(SHEET);
  await endSession();
  expect(screen.queryByDisplayValue("Half a thought", { includeHiddenElements: true })).toBeNull();
  await askForCode();
  await enterCode();
  expect(star(2)).toBeChecked();
  expect(screen.getByLabelText(COMMENT)).toHaveDisplayValue("Half a thought");
  await tap(button("Discard draft"));
  expect(screen.getByLabelText(COMMENT)).toHaveDisplayValue("");
});

test("a draft is erased when another member signs in", async () => {
  await startDraft();
  await endSession();
  const user = { ...ACCOUNT, id: "another-member" };
  fakeApi.handle(({ path, body }) => {
    if (body?.code) return answer({ token: "another-token", user });
    return path === "/me" && answer(user);
  });
  await askForCode();
  await enterCode();
  expect(screen.getByLabelText(COMMENT)).toHaveDisplayValue("");
  expect(await stored()).not.toContain("Half a thought");
});

test("a rating that a full device cannot store says so in the sheet, and stays typed", async () => {
  await startDraft();
  await pass();
  jest
    .spyOn(memberStorage, "multiSet")
    .mockImplementation(([[key]]) =>
      key.startsWith("member/change/") ? Promise.reject(new Error("No space")) : Promise.resolve(),
    );
  await tap(button("Submit"));
  await pass(5_000);
  expect(screen.getByText("Not saved: this device is out of space.")).toBeOnTheScreen();
  expect(screen.getByLabelText(COMMENT)).toHaveDisplayValue("Half a thought");
});

test("a draft is erased at sign-out", async () => {
  await startDraft();
  await pass();
  expect(await stored()).toContain("Half a thought");
  await act(signOut);
  expect(await stored()).not.toContain("Half a thought");
});

test("a rating opens filled in, and can be deleted even once its visit is gone", async () => {
  const held = await beMember({
    agenda: [visitTo("espejo")],
    ratings: [ratingOf("espejo", 3, "Quiet")],
  });
  await openApp(SHEET);
  expect(star(3)).toBeChecked();
  expect(screen.getByLabelText(COMMENT)).toHaveDisplayValue("Quiet");

  held.agenda = [];
  await restartApp(SHEET);
  expect(screen.getByText(/^Your rating stays as it is/)).toBeOnTheScreen();
  await tap(button("Delete rating"));
  await tap(button("Delete"));
  expect(held.ratings).toEqual([]);
});

test("a link asks a guest to sign in, then lets them record a visit", async () => {
  const held = serveMember();
  await openApp(SHEET);
  await tap(button("Sign in"));
  await askForCode();
  await enterCode();
  expect(screen.getByText("Your agenda has no visit to this room.")).toBeOnTheScreen();
  await tap(button("Record a visit"));
  expect(held.agenda).toMatchObject([{ roomId: "espejo", state: "visited" }]);
  expect(star(1)).toBeOnTheScreen();
});

test("a link refuses nobody whose agenda has yet to arrive, and names an unknown room", async () => {
  await beMember({ agenda: [visitTo("espejo")] });
  const regainSignal = loseSignal();
  await openApp(SHEET);
  expect(screen.getByText("We couldn't check your visits")).toBeOnTheScreen();
  regainSignal();
  await tap(button("Retry"));
  expect(star(1)).toBeOnTheScreen();

  await restartApp("/rate/nowhere");
  expect(screen.getByText("This room is no longer in the catalogue.")).toBeOnTheScreen();
});
