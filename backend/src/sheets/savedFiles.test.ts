import fc from "fast-check";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { lines, places, setUpImports, SHEETS, zipOf } from "../testing/sheets";

const { applied, refused, stored, writingNothing, run } = setUpImports();

/** Each column's headers, then each row's ways to type what SHEETS holds. */
const TYPED = {
  venues: [
    [["id", "Clave"], ["pena"]],
    [
      ["name", "Nombre"],
      ["Hotel Peñón", " Hotel  Peñón "],
    ],
    [
      ["zone", "Zona"],
      ["south", "Sur", "ZONA SUR"],
    ],
    [
      ["lat", "Latitud"],
      ["19.35", "19,35"],
    ],
    [
      ["lon", "Longitud"],
      ["-99.15", "-99,1500"],
    ],
    [["address", "Dirección"], ["Tlalpan 8"]],
    [["phone", "Teléfono"], ["5555550101"]],
    [
      ["mon", "Lunes"],
      ["24h", "24 horas"],
    ],
    [
      ["tue", "Martes"],
      ["20:00-04:00", "20:00 a 4:00", "8 pm – 4 am"],
    ],
  ],
  rooms: [
    [["id", "ID habitación"], ["suite"]],
    [
      ["venue_id", "Hotel"],
      ["pena", "Pena", "hotel peñon"],
    ],
    [["name", "Nombre"], ["Suite Ámbar"]],
    [
      ["moods", "Ocasiones"],
      ["romantic", "Romántico"],
    ],
    [
      ["attractions", "Atracciones"],
      ["pool", "alberca", "Pool, Alberca"],
    ],
    [
      ["Stay hours", "Horas de estancia"],
      ["4,12", "12 h; 4 h"],
    ],
    [
      ["active", "Activa"],
      ["sí", "yes", "TRUE", ""],
    ],
  ],
  prices: [
    [["room_id", "Habitación"], ["suite"], ["suite"]],
    [
      ["date", "Fecha"],
      ["2027-03-21", "21/03/2027"],
      ["21-3-27", "21 mar 2027"],
    ],
    [
      ["stay_hours", "Horas"],
      ["4", "4 h"],
      ["12", "12.0"],
    ],
    [
      ["amount", "Precio (MXN)"],
      ["850", "$850.00"],
      ["$1,250.50", "1250,50", "1.250,5"],
    ],
  ],
};

const savedSheet = (columns) =>
  fc
    .record({
      columns: fc
        .tuple(
          ...columns.map((cells) => fc.tuple(...cells.map((ways) => fc.constantFrom(...ways)))),
        )
        .chain((chosen) => {
          const extra = ["Comentario", 'dijo "sí", luego;\nno', "a|b"].slice(0, chosen[0].length);
          return fc.shuffledSubarray([...chosen, extra], { minLength: chosen.length + 1 });
        }),
      title: fc.constantFrom([], [["Catálogo, marzo; 2027"], [""]]),
      inCapitals: fc.boolean(),
      blankRows: fc.boolean(),
      delimiter: fc.constantFrom(",", ";", "\t", "|", ", "),
      newline: fc.constantFrom("\n", "\r\n", "\r"),
      quotes: fc.boolean(),
      encoding: fc.constantFrom("utf8", "utf16le", "utf16be", "windows-1252"),
      addBOM: fc.boolean(),
    })
    .map(({ columns, title, inCapitals, blankRows, encoding, addBOM, ...dialect }) => {
      const [header, ...rows] = columns[0].map((_, row) => columns.map((cells) => cells[row]));
      const table = [
        ...title,
        header.map((name) => (inCapitals ? name.toUpperCase() : name)),
        ...rows.flatMap((row) => (blankRows ? [row.map(() => ""), row, [""]] : [row])),
      ];
      const quotes = dialect.quotes || dialect.delimiter === ", ";
      const text = Papa.unparse(table, { ...dialect, quotes });
      return iconv.encode(text, encoding, { addBOM: addBOM || encoding.startsWith("utf16") });
    });

test("sheets say the same however they are typed and saved", async () => {
  await applied(SHEETS);
  const files = fc.record({
    "1.csv": savedSheet(TYPED.prices),
    "2.csv": savedSheet(TYPED.rooms),
    "3.txt": savedSheet(TYPED.venues),
  });
  const same = (unchanged) => ({ added: 0, changed: 0, removed: 0, unchanged });
  await fc.assert(
    fc.asyncProperty(files, async (saved) => {
      const { problems, counts } = await run(saved, { dryRun: true });
      expect(problems.first).toEqual([]);
      expect(counts).toMatchObject({ venues: same(1), rooms: same(1), prices: same(2) });
    }),
    { seed: 7, numRuns: Number(process.env.RUNS ?? 80) },
  );
});

test("Excel's Macintosh and MS-DOS formats are refused, not garbled", async () => {
  for (const encoding of ["macintosh", "cp850"]) {
    const files = { "venues.csv": iconv.encode(SHEETS["venues.csv"], encoding) };
    expect(await refused(files)).toEqual(["garbled_text venues.csv:2:name"]);
  }
});

test("rows that are not read are named, and a price list may describe its rooms", async () => {
  const { notices } = await applied({
    ...SHEETS,
    "prices.csv": lines(
      "villa,2027-03-20,4,700",
      "room_id,hotel,nombre,activa,date,stay_hours,amount",
      "suite,Peñón,Suite,sí,2027-03-22,4,900",
      "Total,,,,,4,900",
      "Fuente: recepción",
    ),
  });
  expect(places(notices)).toEqual([
    "row_ignored prices.csv:1",
    "columns_ignored prices.csv:2",
    "row_ignored prices.csv:4",
    "row_ignored prices.csv:5",
  ]);
  expect((await stored()).prices).toEqual({ "suite 2027-03-22 4": 900_00 });
});

test.each([
  ["unknown_sheet notes.csv", { "notes.csv": lines("a,b", "1,2") }],
  ["unknown_sheet folder/precios.csv", { "folder/precios.csv": lines("a,b", "1,2") }],
  ["unreadable_file old.xls", { "old.xls": Buffer.from("d0cf11e0a1b11ae10000000000", "hex") }],
  ["unreadable_file cut.xlsx", { "cut.xlsx": "PK\x03\x04 and no more" }],
  ["unreadable_file cut.zip", { "cut.zip": "PK\x03\x04 and no more" }],
  ["ambiguous_sheet names.csv:1", { "names.csv": lines("id,name", "pena,Peña") }],
])("%s stops the import", async (problem, files) => {
  expect(await refused({ ...SHEETS, ...files })).toEqual([problem]);
});

describe("the business directory", () => {
  const BULK = lines(
    "nom_estab|codigo_act|tipo_vial|nom_vial|numero_ext|letra_ext|nomb_asent|cod_postal|municipio|telefono|latitud|longitud",
    "MOTEL LA CAÑADA S A DE C V|721113|CALZADA|DE LOS SUEÑOS|12|B|EL EJEMPLO|04120|Coyoacán||19.3400000000|-99.1400000000",
    "MOTEL SOL|721,113|AVENIDA|AVENIDA UNO|0.0|SN|NINGUNO|07380|Gustavo A. Madero||19.49|-99.14",
    "MOTEL SOL|721113|CALLE|DOS|7||CENTRO|06000|Cuauhtémoc||19.43|-99.14",
    "TACOS EL SOL|722514|CALLE|DOS|9||CENTRO|06000|Cuauhtémoc||19.43|-99.14",
  );
  const WEB_HEADER =
    '"ID","Nombre de la Unidad Económica","Razón social","Código de la clase de actividad SCIAN","Tipo de vialidad","Nombre de la vialidad","Número exterior o kilómetro","Nombre de asentamiento humano","Código Postal","Municipio","Número de teléfono","Latitud","Longitud"';

  test("gives venues with addresses, derived zones and ids that last", async () => {
    const { notices } = await applied({ "denue.csv": BULK });
    const { venues } = await stored();
    expect(venues.map(({ name, zone, addressText }) => [name, zone, addressText]).sort()).toEqual([
      [
        "Motel La Cañada S A de C V",
        "south",
        "Calzada de los Sueños 12 B, El Ejemplo, 04120 Coyoacán",
      ],
      ["Motel Sol", "centre", "Calle Dos 7, Centro, 06000 Cuauhtémoc"],
      ["Motel Sol", "north", "Avenida Uno, 07380 Gustavo A. Madero"],
    ]);
    expect(venues[0].id).toBe("motel-la-canada-s-a-de-c-v-2e7986");
    expect(places(notices).filter((note) => /^zone_derived|^not_lodging/.test(note))).toHaveLength(
      4,
    );

    await applied({ "venues.csv": lines("id,zone,phone", `${venues[0].id},west,5555550101`) });
    expect((await writingNothing({ "denue.csv": BULK })).counts.venues.unchanged).toBe(3);
    const nextEdition = await applied({ "denue.csv": BULK.replace("19.3400", "19.3403") });
    expect(nextEdition.counts.venues).toMatchObject({ added: 0, changed: 1 });
  });

  test("reads the web export: Latin-1 with long headers, zipped with its notes", async () => {
    const row =
      '"901","MOTEL PEÑÓN","","721113","EJE VIAL","8 SUR","40","ÁLAMOS","3400","Benito Juárez","5555550102","19.36","-99.14"';
    await applied({
      "denue.zip": await zipOf({
        "conjunto_de_datos/denue.csv": iconv.encode(lines(WEB_HEADER, row), "latin1"),
        "diccionario_de_datos/campos.csv": lines("id,nombre,latitud", "a,b,c"),
      }),
    });
    expect((await stored()).venues).toMatchObject([
      {
        id: "901",
        name: "Motel Peñón",
        addressText: "Eje 8 Sur 40, Álamos, 03400 Benito Juárez",
        phoneForVenue: "5555550102",
      },
    ]);
  });
});
