import { screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import { dayOf, ROOMS, VENUES } from "../../../test/catalogue";
import { fakeApi } from "../../../test/fakeApi";
import { COYOACAN, fixedPlace } from "../../../test/fixedLocation";
import { openApp, pass, restartApp, tap } from "../../../test/openApp";

const DEVICE_MAPS = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0";
const button = (name) => screen.getByRole("button", { name });
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Only the app whose links start with `installed` opens. Gives the links that were tried. */
function haveOnly(installed) {
  const tried = [];
  jest.mocked(Linking.openURL).mockImplementation(async (link) => {
    tried.push(link);
    if (link.split("?")[0] !== installed) throw new Error("No such app");
  });
  return tried;
}

function loseSignal() {
  let isLost = true;
  fakeApi.handle(() => {
    if (isLost) throw new Error("No signal");
  });
  return () => (isLost = false);
}

test.each([
  ["Route", ["waze://", "https://waze.com/ul", DEVICE_MAPS]],
  ["Ride", ["uber://riderequest", "https://m.uber.com/looking"]],
])("%s tries each link until one opens, and else shows the address", async (name, chain) => {
  await openApp("/room/espejo");
  for (const installed of [...chain, undefined]) {
    expect(screen.queryByText(/The address is/)).toBeNull();
    const tried = haveOnly(installed);
    await tap(button(name));
    expect(tried.map((link) => link.split("?")[0])).toEqual(
      installed ? chain.slice(0, chain.indexOf(installed) + 1) : chain,
    );
  }
  await pass(20_000);
  expectText("No app opened. The address is Calzada de Tlalpan 100");
});

test("Ride picks up at a recent position, and leaves a stale one to Uber", async () => {
  await openApp("/room/espejo");
  const tried = haveOnly("uber://riderequest");
  await tap(button("Ride"));
  fixedPlace.point = null;
  await pass(3 * 60_000);
  await tap(button("Ride"));
  expect(tried.map((link) => decodeURIComponent(link).split(/\?|&dropoff/)[1])).toEqual([
    `pickup[latitude]=${COYOACAN.lat}&pickup[longitude]=${COYOACAN.lon}`,
    "pickup=my_location",
  ]);
});

test("Call is offered where there is a phone, and shows the number if it cannot dial", async () => {
  const venues = VENUES.map((venue) =>
    venue.id === "luna" ? { ...venue, phoneForVenue: "+525555550123" } : venue,
  );
  fakeApi.handle(
    ({ path, query }) => path === "/rooms" && { data: { ...dayOf(query.date), venues } },
  );
  await openApp("/room/espejo");
  const tried = haveOnly(undefined);
  await tap(button("Call"));
  expect(tried).toEqual(["tel:+525555550123"]);
  expectText("This device can't call. The number is +525555550123");
  await restartApp("/room/jade");
  expect(screen.queryByRole("button", { name: "Call" })).toBeNull();
});

test("without signal a room opens whole from the saved day, and an unsaved day has no price", async () => {
  await openApp("/");
  const regainSignal = loseSignal();
  await restartApp("/room/ambar");
  for (const fact of ["Hotel Copal · South · 0.5 km", "Opens 18:00", "18:00–04:00", "Jacuzzi"])
    expectText(fact);
  expectText("$885 MXN");

  await tap(button("Day: Today"));
  await tap(screen.getByRole("radio", { name: "Sat 9 Jan" }));
  expectText("Price not saved for this day");
  expect(screen.queryByText(/\$/)).toBeNull();
  regainSignal();
  await tap(button("Retry"));
  expectText("$885 MXN");
});

test("with nothing saved and no signal, Retry brings the room", async () => {
  const regainSignal = loseSignal();
  await openApp("/room/espejo");
  expectText("The room didn't load");
  regainSignal();
  await tap(button("Retry"));
  expect(screen.getByRole("heading", { name: "Suite Espejo" })).toBeOnTheScreen();
});

test.each([
  ["/room/nowhere", "This room isn't listed"],
  ["/room/retired", "No longer available"],
])("a link to %s says so and leads Home", async (link, message) => {
  const room = { ...ROOMS[0], id: "retired", active: false };
  const data = { date: dayOf().date, demo: false, room, venue: VENUES[0] };
  fakeApi.handle(({ path }) => path === "/rooms/retired" && { data });
  await openApp(link);
  expectText(message);
  expect(screen.queryByRole("button", { name: "Route" })).toBeNull();
  await tap(button("Go to Home"));
  expect(screen).toHavePathname("/");
});

test.each([
  ["2027-02-30", "That link's day isn't valid, so this is today"],
  ["2027-01-05", "That day has passed, so this is today"],
])("a link for %s shows today, and says why", async (date, message) => {
  await openApp(`/room/espejo?date=${date}`);
  expectText(message);
  expect(button("Day: Today")).toBeOnTheScreen();
  expect(fakeApi.calls.map(({ query }) => query.date)).not.toContain(date);
});
