import { HOUR_MS, MINUTE_MS } from "@lhf/domain/cityTime";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { PickerField } from "@/components/ui/PickerField";
import { NOW } from "../../../test/catalogue";
import { fakeApi } from "../../../test/fakeApi";
import { beMember, recordOf, refusal } from "../../../test/member";
import { openApp, pass, restartApp, tap } from "../../../test/openApp";
import { button } from "../../../test/signIn";

const note = () => screen.getByLabelText("Note (optional)");
const pick = (mode, value) =>
  act(() =>
    screen
      .UNSAFE_getAllByType(PickerField)
      .find(({ props }) => props.mode === mode)
      .props.onChange(value),
  );
const visit = (roomId, fromNow, more = {}) =>
  recordOf(roomId, {
    plannedAt: new Date(NOW + fromNow).toISOString(),
    note: "",
    state: "planned",
    ...more,
  });

test("visits are grouped by the city's days, the coming ones first", async () => {
  await beMember({
    agenda: [
      visit("laguna", -72 * HOUR_MS),
      visit("espejo", 9 * HOUR_MS, { note: "<b>Flowers</b>" }),
      visit("jade", 11 * HOUR_MS),
    ],
  });
  await openApp("/agenda");
  const days = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(days).toEqual(["Agenda", "Today", "Tomorrow", "Sun 3 Jan"]);
  const [tonight] = screen.getAllByTestId("agenda-entry");
  expect(within(tonight).getByText("23:00")).toBeOnTheScreen();
  expect(within(tonight).getByText("<b>Flowers</b>")).toBeOnTheScreen();
});

test("an entry offers rating once its time has passed, and is visited six hours on", async () => {
  await beMember({ agenda: [visit("espejo", MINUTE_MS)] });
  await openApp("/agenda");
  expect(screen.queryByText("Rate this room")).toBeNull();
  await pass(2 * MINUTE_MS);
  expect(button("Rate this room")).toBeOnTheScreen();
  expect(screen.getByText("Planned")).toBeOnTheScreen();
  await restartApp("/agenda", { after: 6 * HOUR_MS });
  expect(screen.getByText("Visited")).toBeOnTheScreen();
  await tap(button("Edit visit to Suite Espejo"));
  expect(screen.UNSAFE_queryAllByType(PickerField)).toEqual([]);
  expect(note()).toBeOnTheScreen();
});

test("Cancel can be undone, and “I went” leads to the rate sheet", async () => {
  const server = await beMember({ agenda: [visit("espejo", -MINUTE_MS)] });
  await openApp("/agenda");
  await tap(button("Cancel"));
  expect(server.agenda).toMatchObject([{ state: "cancelled" }]);
  expect(screen.queryByText("Rate this room")).toBeNull();
  await tap(button("Undo"));
  await tap(button("I went"));
  expect(server.agenda).toMatchObject([{ state: "visited", keepsTime: true }]);
  expect(screen).toHavePathname("/rate/espejo");
});

test("a visit is planned from a favourite, with a warning while the venue is closed", async () => {
  const server = await beMember({ favourites: [recordOf("ambar")] });
  await openApp("/agenda");
  await tap(button("Plan a visit"));
  await tap(screen.getByText("Suite Ámbar"));
  expect(screen.getByText("The venue is closed at that time · Opens 18:00")).toBeOnTheScreen();
  pick("time", "21:30");
  expect(screen.queryByText(/closed at that time/)).toBeNull();
  await tap(button("Add to agenda"));
  expect(server.agenda).toMatchObject([{ roomId: "ambar", plannedAt: "2027-01-07T03:30:00.000Z" }]);
  expect(screen).toHavePathname("/agenda");
  expect(screen.getByText("21:30")).toBeOnTheScreen();
});

test("a past time and an over-long note are refused at their fields, and the text stays", async () => {
  const server = await beMember();
  await openApp("/plan?roomId=espejo");
  pick("time", "13:00");
  fireEvent.changeText(note(), "🌹".repeat(201));
  await tap(button("Add to agenda"));
  expect(screen.getByText("That time has already passed.")).toBeOnTheScreen();
  expect(screen.getByText("A note holds up to 200 characters.")).toBeOnTheScreen();
  expect(note()).toHaveDisplayValue("🌹".repeat(201));
  expect(server.agenda).toEqual([]);
});

test("leaving the editor with typed text asks first", async () => {
  await beMember({ agenda: [visit("espejo", HOUR_MS)] });
  await openApp("/agenda");
  await tap(button("Edit visit to Suite Espejo"));
  fireEvent.changeText(note(), "Flowers");
  await tap(button("Back"));
  await tap(button("Keep editing"));
  expect(note()).toHaveDisplayValue("Flowers");
  await tap(button("Back"));
  await tap(button("Discard"));
  expect(screen).toHavePathname("/agenda");
});

test("a refused entry is undone, says why, and reopens with its note", async () => {
  const server = await beMember();
  await openApp("/plan?roomId=espejo&date=2027-01-09");
  fakeApi.handle(({ method }) => method === "POST" && refusal(409, "agenda_full"));
  fireEvent.changeText(note(), "Flowers");
  await tap(button("Add to agenda"));
  fakeApi.handlers.shift();
  await restartApp("/agenda");
  expect(screen.getByText("No visits planned")).toBeOnTheScreen();
  await tap(button("Review"));
  expect(screen.getByText(/^Your agenda is full/)).toBeOnTheScreen();
  await tap(button("Edit"));
  await tap(button("Add to agenda"));
  expect(server.agenda).toMatchObject([{ note: "Flowers", plannedAt: "2027-01-10T02:00:00.000Z" }]);
  expect(screen.queryByText("1 change was not saved")).toBeNull();
});

test("a link to an unknown room says so", async () => {
  await beMember();
  await openApp("/plan?roomId=nowhere");
  expect(screen.getByText("This room is no longer in the catalogue.")).toBeOnTheScreen();
});
