import { STANDARD_DESIRES } from "./desires";
import type {
  ImportNote,
  ImportPhase,
  NoteParams,
  SheetKind,
  SheetPlace,
  SheetRead,
} from "./importReport";
import { VALUE_PROBLEMS } from "./importValueTexts";

export type ReportLanguage = "en" | "es";

/** English, then Spanish. `{name}` stands for a parameter. */
type Wording = readonly [string, string];

const FILE_PROBLEMS = {
  no_sheets: ["No sheet with rows was given.", "No se recibió ninguna hoja con filas."],
  unreadable_file: [
    "This file is damaged or is not CSV or xlsx. Save it again as either.",
    "El archivo está dañado o no es CSV ni xlsx. Guárdalo de nuevo en uno de esos formatos.",
  ],
  file_not_found: ["There is no such file.", "El archivo no existe."],
  ambiguous_sheet: [
    "These headers fit several kinds of sheet. Put venues, rooms or desires in its name, or add a column.",
    "Estos encabezados sirven para varios tipos de hoja. Pon hoteles, habitaciones o deseos en su nombre, o agrega una columna.",
  ],
  too_many_cells: [
    "The workbook spans too many cells. Delete stray cells far from the table, or save as CSV.",
    "El libro abarca demasiadas celdas. Borra las celdas sueltas lejos de la tabla o guárdalo como CSV.",
  ],
  unknown_sheet: [
    "No row holds the headers of a venues, rooms, prices or desires sheet.",
    "Ninguna fila tiene los encabezados de una hoja de hoteles, habitaciones, precios o deseos.",
  ],
  broken_quotes: [
    "A quotation mark here is not closed, or has text after it. Inside quotes, write it twice.",
    "Aquí hay comillas sin cerrar o seguidas de texto. Dentro de comillas, escríbelas dobles.",
  ],
  row_too_long: [
    "This row has more cells than the header. Put values that hold “{delimiter}” in quotes.",
    "Esta fila tiene más celdas que el encabezado. Pon entre comillas los valores con “{delimiter}”.",
  ],
  duplicate_column: [
    "This column means the same as “{other}”. Remove one.",
    "Esta columna significa lo mismo que “{other}”. Quita una.",
  ],
  missing_column: ["The column “{name}” is missing.", "Falta la columna “{name}”."],
  too_large: [
    "The sheets exceed the limit of {limit} MB, unzipped.",
    "Las hojas superan el límite de {limit} MB, sin comprimir.",
  ],
  too_many_rows: [
    "The sheets exceed the limit of {limit} rows, with ranges filled.",
    "Las hojas superan el límite de {limit} filas, con los rangos ya llenos.",
  ],
  too_many_files: ["The limit is {limit} files.", "El límite es de {limit} archivos."],
  too_many_records: [
    "The catalogue would exceed the limit of {limit} rooms, venues or desires.",
    "El catálogo superaría el límite de {limit} habitaciones, hoteles o deseos.",
  ],
  needs_allow_clear: [
    "The files empty stored values ({count}). Allow clearing to go ahead (--allow-clear).",
    "Los archivos vacían valores guardados ({count}). Permite vaciarlos para continuar (--allow-clear).",
  ],
  needs_replace_demo: [
    "The database holds the demo. Replacing it removes its venues, members and ratings (--replace-demo).",
    "La base de datos contiene la demostración. Reemplazarla elimina sus hoteles, miembros y calificaciones (--replace-demo).",
  ],
} as const;

const FINDINGS = {
  added: ["Adds “{key}”.", "Agrega “{key}”."],
  changed: ["“{key}”: {from} → {to}", "“{key}”: {from} → {to}"],
  cleared: ["“{key}” loses “{from}”.", "“{key}” pierde “{from}”."],
  stay_prices_cleared: [
    "“{key}” loses its stay of {hours} h and that stay's prices ({count}).",
    "“{key}” pierde su estancia de {hours} h y los precios de esa estancia ({count}).",
  ],
  id_derived: ["“{name}” gets the id “{id}”.", "“{name}” recibe el id “{id}”."],
  zone_derived: [
    "By its position, “{name}” gets the zone “{zone}”.",
    "Por su ubicación, “{name}” recibe la zona “{zone}”.",
  ],
  columns_ignored: ["Columns not read: {names}.", "Columnas no leídas: {names}."],
  row_ignored: [
    "Not read, as it looks like a title, a note or a total: “{value}”.",
    "No se leyó, pues parece un título, una nota o un total: “{value}”.",
  ],
  sheet_ignored: [
    "Not read: it has no catalogue headers.",
    "No se leyó: no tiene encabezados del catálogo.",
  ],
  not_lodging: [
    "Businesses left out because they are not lodging: {count}.",
    "Negocios omitidos por no ser de hospedaje: {count}.",
  ],
  no_amount: [
    "This row has no amount, so it sets no price.",
    "Esta fila no tiene monto, así que no fija ningún precio.",
  ],
  photo_unused: ["No room names this photo.", "Ninguna habitación menciona esta foto."],
} as const;

const NOTES = { ...FILE_PROBLEMS, ...VALUE_PROBLEMS, ...FINDINGS } satisfies Record<
  string,
  Wording
>;
export type NoteCode = keyof typeof NOTES;

const TERMS = {
  desires: ["Desires", "Deseos"],
  venues: ["Venues", "Hoteles"],
  rooms: ["Rooms", "Habitaciones"],
  prices: ["Prices", "Precios"],
  reading: ["Reading", "Leyendo"],
  photos: ["Preparing photos", "Preparando fotos"],
  comparing: ["Comparing", "Comparando"],
  writing: ["Saving", "Guardando"],
  row: ["row", "fila"],
  column: ["column", "columna"],
} as const satisfies Record<SheetKind | ImportPhase | "row" | "column", Wording>;

const inLanguage = (wording: Wording, language: ReportLanguage) =>
  wording[language === "es" ? 1 : 0];

/** The name of a sheet kind or a phase. */
export const importTerm = (term: keyof typeof TERMS, language: ReportLanguage) =>
  inLanguage(TERMS[term], language);

function paramText(name: string, value: NoteParams[string] | undefined, language: ReportLanguage) {
  // Mexico groups thousands as English does.
  if (name === "limit" || name === "count") return Number(value).toLocaleString("en");
  const zone = name === "zone" && STANDARD_DESIRES.find(({ id }) => id === value);
  return zone ? inLanguage([zone.label, zone.labelEs], language) : String(value);
}

export const describeNote = ({ code, params }: ImportNote, language: ReportLanguage) =>
  inLanguage(NOTES[code], language).replace(/\{(\w+)\}/g, (_, name: string) =>
    paramText(name, params[name], language),
  );

/** `march.csv: read as prices (rows: 1,200)`. */
export function describeSheet({ name, kind, rows }: SheetRead, language: ReportLanguage) {
  const what = importTerm(kind, language).toLowerCase();
  const count = rows.toLocaleString("en");
  return inLanguage(
    [
      `${name}: read as ${what} (rows: ${count})`,
      `${name}: se leyó como ${what} (filas: ${count})`,
    ],
    language,
  );
}

/** `rooms.csv, row 4, column moods`; empty for a note on the import as a whole. */
export const describePlace = ({ sheet, row, column }: SheetPlace, language: ReportLanguage) =>
  [
    sheet,
    row && `${importTerm("row", language)} ${row}`,
    column && `${importTerm("column", language)} ${column}`,
  ]
    .filter(Boolean)
    .join(", ");
