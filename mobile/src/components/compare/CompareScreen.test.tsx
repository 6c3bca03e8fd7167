import { screen } from "expo-router/testing-library";
import { fixedPlace } from "../../../test/fixedLocation";
import { openApp, tap } from "../../../test/openApp";

const button = (name) => screen.getByRole("button", { name });
const pick = (name) => screen.getByRole("checkbox", { name: `Compare ${name}` });
const line = (title) =>
  screen
    .queryAllByLabelText(new RegExp(`^${title}, .*: `))
    .map((cell) => cell.props["aria-label"].replace(/^.*?: /, ""));

test("rooms stand side by side, and one that is gone keeps its column", async () => {
  await openApp("/compare?rooms=espejo,ambar,nowhere,espejo,jade");
  expect(line("Price, MXN")).toEqual(["$780", "$590", "–"]);
  expect(line("Stay")).toEqual(["4 h, 12\u00a0h: $1,170", "4 h, 12\u00a0h: $885", "–"]);
  expect(line("Opening hours")).toEqual(["24 hours, Open now", "18:00–04:00, Closed now", "–"]);
  expect(line("Distance")).toEqual(["1.2\u00a0km, South", "0.5\u00a0km, South", "–"]);
  expect(line("Rating")).toEqual(["4.7, 128 ratings", "New", "–"]);
  expect(screen.getByText("This room isn't listed")).toBeOnTheScreen();
  expect(screen.getByText("You can compare up to 3 rooms")).toBeOnTheScreen();
});

test("a later day's hours do not say whether the venue is open now", async () => {
  await openApp("/compare?rooms=espejo,ambar&date=2027-01-07");
  expect(line("Opening hours")).toEqual(["24 hours", "18:00–04:00"]);
});

test("there is no distance without a position, and no price where the day has none", async () => {
  fixedPlace.permission = "denied";
  await openApp("/compare?rooms=espejo,sencilla");
  expect(line("Price, MXN")).toEqual(["$780", "Price not available for this day"]);
  expect(screen.queryByText(/Distance|km/, { hidden: true })).toBeNull();
});

test("a fourth room is refused, the day carries through, and a removed room is unpicked", async () => {
  await openApp("/results?date=2027-01-07");
  await tap(pick("Suite Espejo"));
  expect(screen.queryByRole("button", { name: "Compare" })).toBeNull();
  for (const name of ["Suite Jade", "Suite Ámbar", "Sencilla"]) await tap(pick(name));
  expect(screen.getByText("You can compare up to 3 rooms")).toBeOnTheScreen();
  expect(pick("Sencilla")).not.toBeChecked();

  await tap(button("Compare"));
  expect(button("Day: Tomorrow")).toBeOnTheScreen();
  await tap(button("Remove Suite Jade from the comparison"));
  expect(line("Price, MXN")).toEqual(["$780", "$590"]);
  await tap(button("Remove Suite Ámbar from the comparison"));
  await tap(button("Pick another room"));
  expect(pick("Suite Jade")).not.toBeChecked();
  expect(pick("Suite Espejo")).toBeChecked();
});
