import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";
import { readToken, saveToken } from "@/storage/sessionToken";
import { fakeApi } from "../../../test/fakeApi";
import { beMember, loseSignal, recordOf, refusal, serveMember } from "../../../test/member";
import { openApp, restartApp, tap } from "../../../test/openApp";
import { askForCode, button, enterCode, type } from "../../../test/signIn";

test("only member calls carry the token, which is kept in the keychain alone", async () => {
  serveMember();
  await openApp("/account");
  await askForCode();
  await enterCode();
  fakeApi.calls = [];
  await restartApp();
  const tokenOn = (path) => fakeApi.calls.find((call) => call.path === path).headers.Authorization;
  expect(tokenOn("/me")).toBe("Bearer a-token");
  expect(tokenOn("/rooms")).toBeUndefined();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain("a-token");
});

test("a token that outlived a reinstall is dropped", async () => {
  await saveToken("old-token");
  await openApp();
  expect(await readToken()).toBeNull();
});

test("a bad address, a dead mail server and a wrong code each get their message", async () => {
  serveMember();
  await openApp("/account");
  await askForCode("ana@example");
  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();

  fakeApi.handle(({ body }) => body?.email && refusal(503, "mail_unavailable"));
  await askForCode();
  expect(screen.getByText(/^We can't send e-mail right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("ana@example.com");

  fakeApi.handlers.shift();
  await askForCode();
  await enterCode("123");
  expect(screen.getByText("Enter the 6 digits of the code.")).toBeOnTheScreen();
  await enterCode("123456");
  expect(screen.getByText(/^That code is not right/)).toBeOnTheScreen();
});

test("a bad phone gets a message at the field and stays typed", async () => {
  await beMember();
  fakeApi.handle(
    ({ method }) => method === "PATCH" && refusal(400, "invalid", { phone: "invalid" }),
  );
  await openApp("/account");
  type("Phone (optional)", "55 12");
  await tap(button("Save phone"));
  expect(screen.getByText(/^Enter 10 digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Phone (optional)")).toHaveDisplayValue("55 12");
});

test("signing out asks before discarding changes, then leaves nothing behind", async () => {
  await beMember({ favourites: [recordOf("espejo"), recordOf("jade")] });
  await saveToken("a-token");
  await openApp("/favourites");
  loseSignal();
  await tap(button("Remove Suite Jade"));
  await restartApp("/account");
  await tap(button("Sign out"));
  expect(screen.getByText(/^1 change has not reached your account/)).toBeOnTheScreen();
  await tap(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  expect(button("Send me a code")).toBeOnTheScreen();
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.startsWith("member/"))).toEqual(["member/sign-out-owed"]);
  expect(keys).not.toContain("position");
  expect(await readToken()).toBeNull();
});

test("an account stays when its deletion cannot reach the server", async () => {
  await beMember();
  await openApp("/account");
  loseSignal();
  await tap(button("Delete account"));
  await tap(button("Delete"));
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText("ana@example.com")).toBeOnTheScreen();
});

test("signing out on all devices needs the server's word, then leaves nothing here", async () => {
  await beMember({ favourites: [recordOf("espejo")] });
  await saveToken("a-token");
  await openApp("/account");
  const regainSignal = loseSignal();
  await tap(button("Sign out on all devices"));
  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText("ana@example.com")).toBeOnTheScreen();

  regainSignal();
  await tap(button("Sign out on all devices"));
  expect(fakeApi.calls.at(-1)).toMatchObject({
    path: "/auth/sign-out",
    body: { everywhere: true },
  });
  expect(button("Send me a code")).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("member/"))).toEqual([]);
  expect(await readToken()).toBeNull();
});
