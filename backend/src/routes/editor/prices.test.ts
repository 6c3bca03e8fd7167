import { describe, expect, test } from "vitest";
import { setUpEditor } from "../../testing/editor";

const editor = setUpEditor();

const PRICES = "/rooms/luna-neon/prices";
const TODAY = "2027-03-15";
const EDIT = { date: TODAY, stayHours: 4, was: 700_00, amountCents: 750_50 };
const FILL = {
  from: "2027-05-01",
  until: "2027-05-08",
  weekdays: [5, 6],
  prices: [{ stayHours: 12, amountCents: 1500_00 }],
  version: "",
};
const shownToday = async () => (await editor.asApp("/rooms/luna-neon")).room.prices;

describe("by day", () => {
  test("sets and removes prices, and a repeated request succeeds", async () => {
    const edits = [EDIT, { date: TODAY, stayHours: 12, was: 1000_00, amountCents: null }];
    expect((await editor.send("PATCH", PRICES, { edits })).status).toBe(204);
    expect((await editor.send("PATCH", PRICES, { edits })).status).toBe(204);
    expect(await shownToday()).toEqual([{ stayHours: 4, amountCents: 750_50 }]);
  });

  test("one price changed by someone else refuses the whole save", async () => {
    await editor.send("PATCH", PRICES, { edits: [EDIT] });
    const edits = [
      { ...EDIT, date: "2027-06-01", was: null },
      { ...EDIT, amountCents: 800_00 },
    ];
    expect(await editor.refused("PATCH", PRICES, { edits })).toMatchObject({
      status: 409,
      code: "stale",
    });
  });

  test.each([
    [{ amountCents: -100 }, { "edits.1.amountCents": "negative_price" }],
    [{ amountCents: 0 }, { "edits.1.amountCents": "price_out_of_range" }],
    [{ stayHours: 6 }, { "edits.1.stayHours": "stay_not_offered" }],
    [{ amountCents: 900_00 }, { "edits.1.stayHours": "repeated" }],
    [{ date: "2027-02-30" }, { "edits.1.date": "not_a_date" }],
  ])("%j is named, and nothing is written", async (change, fields) => {
    const { fields: named } = await editor.refused("PATCH", PRICES, {
      edits: [EDIT, { ...EDIT, ...change }],
    });
    expect(named).toEqual(fields);
  });
});

describe("by range", () => {
  const fill = async (changes = {}) =>
    editor.send("POST", `${PRICES}/fill`, {
      ...FILL,
      ...(await editor.get(`${PRICES}/version`)),
      ...changes,
    });

  test("is refused over prices that changed since they were seen, but may be repeated", async () => {
    const seen = await editor.get(`${PRICES}/version`);
    await editor.send("PATCH", PRICES, { edits: [EDIT] });
    expect(await editor.refused("POST", `${PRICES}/fill`, { ...FILL, ...seen })).toMatchObject({
      status: 409,
      code: "stale",
    });
    const latest = await editor.get(`${PRICES}/version`);
    expect([(await fill(latest)).status, (await fill(latest)).status]).toEqual([200, 200]);
  });

  test("fills the chosen weekdays, both ends included", async () => {
    expect((await fill()).body).toEqual({ days: 3 });
    expect(await editor.get(`${PRICES}?from=2027-04-01&until=2027-12-31`)).toEqual(
      ["2027-05-01", "2027-05-07", "2027-05-08"].map((date) => ({ date, ...FILL.prices[0] })),
    );
  });

  test("replaces the named stay's prices and leaves the other's", async () => {
    await fill({ from: TODAY, weekdays: [1] });
    expect(await shownToday()).toEqual([{ stayHours: 4, amountCents: 700_00 }, FILL.prices[0]]);
  });

  test.each([
    [{ until: "2027-04-30" }, { until: "range_backwards" }],
    [{ until: "2037-01-01" }, { until: "range_too_long" }],
    [{ weekdays: [] }, { weekdays: "range_empty" }],
    [{ prices: [] }, { prices: "required" }],
    [{ prices: [{ stayHours: 4, amountCents: -1 }] }, { "prices.0.amountCents": "negative_price" }],
    [
      { prices: [{ stayHours: 6, amountCents: 500_00 }] },
      { "prices.0.stayHours": "stay_not_offered" },
    ],
  ])("%j is named, and nothing is written", async (change, fields) => {
    expect((await editor.refused("POST", `${PRICES}/fill`, { ...FILL, ...change })).fields).toEqual(
      fields,
    );
  });

  test("an unknown room is not found", async () => {
    expect((await editor.refused("POST", "/rooms/nowhere/prices/fill", FILL)).status).toBe(404);
  });
});
