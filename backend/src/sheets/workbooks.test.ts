import { describe, expect, onTestFinished, test, vi } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { lines, places, setUpImports, SHEETS, zipOf } from "../testing/sheets";

const { applied, refused, stored } = setUpImports();

const PRICES = ["room_id", "date", "stay_hours", "amount"];
const { "prices.csv": _, ...UNPRICED } = SHEETS;

/** A cell is text, or its XML after the address. Style 1 shows a date, and 2 a time. */
function workbook(rows, { settings = "", afterRows = "" } = {}) {
  const cell = (content, address) =>
    typeof content === "string"
      ? `<c r="${address}" t="inlineStr"><is><t>${content}</t></is></c>`
      : `<c r="${content.at ?? address}" ${content.as ?? ""}>${content.xml}</c>`;
  const row = (cells, at) =>
    `<row>${cells.map((one, column) => cell(one, "ABCDEFGH"[column] + (at + 1))).join("")}</row>`;
  return zipOf({
    "xl/workbook.xml": `<workbook xmlns:r="r"><workbookPr${settings}/><sheets><sheet name="Hoja1" sheetId="1" r:id="a"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="a" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>`,
    "xl/worksheets/sheet1.xml": `<worksheet><sheetData>${rows.map(row).join("")}</sheetData>${afterRows}</worksheet>`,
  });
}

const number = (value, as = "") => ({ as, xml: `<v>${value}</v>` });

async function onePrice({ date = "2027-03-21", stay = "4", amount = "850", settings = "" }) {
  const book = await workbook([PRICES, ["suite", date, stay, amount]], { settings });
  return { ...UNPRICED, "book.xlsx": book };
}

test("a workbook's tabs import together, with typed cells, beside a tab of notes", async () => {
  const day = { value: new Date("2027-03-21T00:00:00Z"), format: "mm/dd/yyyy" };
  const tabs = {
    Notas: [["Llamar el lunes"]],
    Precios: [["Tarifas"], [], PRICES, ["suite", day, 4, { value: 1024.1, format: "$#,##0.00" }]],
    Cuartos: [
      ["id", "hotel", "nombre", "horas", "activa"],
      ["suite", 7, 101, 4, false],
    ],
    Hoteles: [
      ["id", "nombre", "zona", "lat", "lon", "teléfono", "lunes"],
      [7, "Peñón & Ámbar", "Sur", 19.35, -99.15, 525555550101, 24],
    ],
  };
  const sheets = Object.entries(tabs).map(([sheet, data]) => ({ sheet, data }));
  const { notices } = await applied({ "libro.xlsx": await writeWorkbook(sheets).toBuffer() });
  expect(places(notices)).toEqual(["sheet_ignored libro.xlsx › Notas"]);
  expect(await stored()).toMatchObject({
    venues: [
      {
        id: "7",
        name: "Peñón & Ámbar",
        phoneForVenue: "525555550101",
        openHours: [{ is24h: true }],
      },
    ],
    rooms: [{ name: "101", venueId: "7", active: false }],
    prices: { "suite 2027-03-21 4": 1024_10 },
  });
});

test.each(
  Object.entries({
    "a date just short of midnight": { date: number(46466.9999999999, 's="1"') },
    "a date with a time of day": { date: number(46467.75, 's="1"') },
    "an ISO date": { date: number("2027-03-21T00:00:00", 't="d"') },
    "Excel's 1904 calendar": { date: number(45005, 's="1"'), settings: ' date1904="1"' },
    "LibreOffice's 1904 calendar": { date: number(45005, 's="1"'), settings: ' date1904="true"' },
    "a stay typed as 4:00": { stay: number(4 / 24, 's="2"') },
    "a formula's result": { amount: { xml: "<f>A9*1.1</f><v>849.99999999999989</v>" } },
  }),
)("%s is read as the spreadsheet shows it, in any time zone", async (_, cells) => {
  vi.stubEnv("TZ", "Asia/Tokyo");
  onTestFinished(() => void vi.unstubAllEnvs());
  await applied(await onePrice(cells));
  expect((await stored()).prices).toEqual({ "suite 2027-03-21 4": 850_00 });
});

test.each([
  ["formula_error", { as: 't="e"', xml: "<f>1/0</f><v>#DIV/0!</v>" }],
  ["formula_error", { xml: "<f>800+50</f><v></v>" }],
  ["formula_error", { xml: '<f t="shared" si="0"/>' }],
  ["not_an_amount", number(46467, 's="1"')],
])("%s is never taken for an amount or an empty cell", async (code, amount) => {
  expect(await refused(await onePrice({ amount }))).toEqual([`${code} book.xlsx › Hoja1:2:amount`]);
});

test("merged cells hold for every row and column that they cover", async () => {
  const rows = [
    ["Horarios"],
    ["name", "lat", "lon", "mon", "tue", "wed"],
    ["Luna", "19.3", "-99.1", "24h"],
    ["Sol", "19.4", "-99.1"],
  ];
  const afterRows = '<mergeCells><mergeCell ref="A1:F1"/><mergeCell ref="D3:E4"/></mergeCells>';
  await applied({ "book.xlsx": await workbook(rows, { afterRows }) });
  const days = (await stored()).venues.map(({ openHours }) => openHours.map(({ day }) => day));
  expect(days).toEqual([
    [1, 2],
    [1, 2],
  ]);
});

test("large files, which another thread converts, are read alike", async () => {
  const padding = `<!--${" ".repeat(2 ** 20)}-->`;
  const book = await workbook([PRICES, ["suite", "2027-03-22", "4", "700"]], {
    afterRows: padding,
  });
  const notes = `${" ".repeat(1_000)}\n`.repeat(4_200);
  await applied({
    ...SHEETS,
    "rooms.csv": Buffer.from(SHEETS["rooms.csv"] + notes, "latin1"),
    "book.xlsx": book,
  });
  expect(await stored()).toMatchObject({
    rooms: [{ name: "Suite Ámbar" }],
    prices: { "suite 2027-03-22 4": 700_00 },
  });
});

describe("past a limit", () => {
  const tooLarge = () => Buffer.alloc(50 * 2 ** 20 + 1, "a");

  test("of size, nothing is unzipped", async () => {
    const zip = await zipOf({ "xl/sheet.xml": tooLarge(), "big.csv": tooLarge() });
    expect(await refused({ "book.xlsx": zip })).toEqual(["too_large book.xlsx"]);
    expect(await refused({ "all.zip": zip })).toEqual(["too_large all.zip/big.csv"]);
    expect(await refused({ "big.csv": tooLarge() })).toEqual(["too_large big.csv"]);
  });

  test("of cells, a far corner is not padded out", async () => {
    const corner = { at: "XFD1048576", xml: "<v>1</v>" };
    const book = await workbook([PRICES, [corner]]);
    expect(await refused({ "book.xlsx": book })).toEqual(["too_many_cells book.xlsx"]);
  });

  test("of rows, reading stops where the ranges pass it", async () => {
    const twoYears = "suite,2027-01-01,4,850,2028-12-31\n";
    const files = { "prices.csv": lines(`${PRICES},until`) + twoYears.repeat(5_000) };
    expect(await refused(files)).toEqual([`too_many_rows prices.csv:${Math.ceil(1e6 / 731) + 1}`]);
  });

  test("of a row or a cell, reading stops too", async () => {
    const ending = (text) => ({ "prices.csv": lines(`${PRICES}`, `suite,2027-03-21,4, ${text}`) });
    expect(await refused(ending('"'.repeat(2e7 + 1)))).toEqual(["broken_quotes prices.csv:2"]);
    expect(await refused(ending("9".repeat(9_000)))).toEqual(["too_long prices.csv:2:amount"]);
  });

  test("of rooms, the catalogue takes none", async () => {
    const rooms = Array.from({ length: 10_000 }, (_, at) => `r${at},pena,Room,4`);
    const files = { ...SHEETS, "more.csv": lines("id,venue_id,name,stay_hours", ...rooms) };
    expect(await refused(files)).toEqual(["too_many_records"]);
  });
});
