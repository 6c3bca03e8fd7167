import type { ImportNote, ImportPhase, SheetKind, SheetPlace } from "./importReport";

export type ReportLanguage = "en" | "es";

/** English, then Spanish. `{name}` stands for a parameter. */
type Wording = readonly [string, string];

const FILE_PROBLEMS = {
  no_sheets: ["No sheet with rows was given.", "No se recibió ninguna hoja con filas."],
  unreadable_file: [
    "This file is damaged or is not CSV or xlsx. Save it again as either.",
    "El archivo está dañado o no es CSV ni xlsx. Guárdalo de nuevo en uno de esos formatos.",
  ],
  unknown_encoding: [
    "The letters of this file can't be read with certainty. Save it as CSV UTF-8 or xlsx.",
    "No se pueden leer con certeza las letras del archivo. Guárdalo como CSV UTF-8 o xlsx.",
  ],
  unknown_sheet: [
    "No row holds the headers of a venues, rooms, prices or desires sheet.",
    "Ninguna fila tiene los encabezados de una hoja de hoteles, habitaciones, precios o deseos.",
  ],
  broken_quotes: [
    "A quotation mark opens here and is not closed.",
    "Aquí se abren comillas que no se cierran.",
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
  too_many_rooms: [
    "The catalogue would exceed the limit of {limit} rooms.",
    "El catálogo superaría el límite de {limit} habitaciones.",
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

const VALUE_PROBLEMS = {
  required: ["A value is needed here.", "Aquí hace falta un valor."],
  too_long: ["The limit is {limit} characters.", "El límite es de {limit} caracteres."],
  too_many_items: ["The limit is {limit} items.", "El límite es de {limit} elementos."],
  garbled_text: [
    "“{value}” has damaged letters. Type it again and save as CSV UTF-8 or xlsx.",
    "“{value}” tiene letras dañadas. Escríbelo de nuevo y guarda como CSV UTF-8 o xlsx.",
  ],
  formula_error: [
    "The cell holds a spreadsheet error or a formula without a result.",
    "La celda tiene un error de la hoja de cálculo o una fórmula sin resultado.",
  ],
  invalid_id: [
    "“{value}” is no id. Use up to {limit} unaccented letters, digits, “-”, “_” and “.”.",
    "“{value}” no es un id. Usa hasta {limit} letras sin acento, dígitos, “-”, “_” y “.”.",
  ],
  not_a_number: ["“{value}” is not a number.", "“{value}” no es un número."],
  not_yes_or_no: ["“{value}” is neither yes nor no.", "“{value}” no es sí ni no."],
  not_a_date: [
    "“{value}” is not a date. Write 2027-03-21 or 21/03/2027.",
    "“{value}” no es una fecha. Escribe 2027-03-21 o 21/03/2027.",
  ],
  month_first_date: [
    "“{value}” has the month first. Write every date as 2027-03-21 or 21/03/2027.",
    "“{value}” lleva el mes primero. Escribe todas las fechas como 2027-03-21 o 21/03/2027.",
  ],
  ambiguous_dates: [
    "Dates such as “{value}” look month-first. Write them as 2027-03-21.",
    "Las fechas como “{value}” parecen llevar el mes primero. Escríbelas como 2027-03-21.",
  ],
  not_weekdays: [
    "“{value}” names no weekdays. Write fri,sat or mon-thu.",
    "“{value}” no son días de la semana. Escribe vie,sáb o lun-jue.",
  ],
  not_hours: [
    "“{value}” is not a day's hours. Write 24h or 20:00-04:00, with two different times.",
    "“{value}” no es un horario. Escribe 24h o 20:00-04:00, con dos horas distintas.",
  ],
  not_a_stay: [
    "“{value}” is not a stay. Write whole hours from {min} to {max}.",
    "“{value}” no es una estancia. Escribe horas enteras de {min} a {max}.",
  ],
  stay_labels_mismatch: [
    "Give one label for each stay, in the same order.",
    "Escribe una etiqueta por estancia, en el mismo orden.",
  ],
  not_an_amount: [
    "“{value}” is not an amount in pesos and centavos.",
    "“{value}” no es una cantidad en pesos y centavos.",
  ],
  ambiguous_amount: [
    "In “{value}” the dot may mark thousands or decimals. Write 1250 or 1,250.00.",
    "En “{value}” el punto puede separar miles o decimales. Escribe 1250 o 1,250.00.",
  ],
  negative_price: ["The price “{value}” is negative.", "El precio “{value}” es negativo."],
  price_out_of_range: [
    "The price “{value}” is not between {min} and {max}.",
    "El precio “{value}” no está entre {min} y {max}.",
  ],
  not_pesos: ["Prices are in MXN, not “{value}”.", "Los precios van en MXN, no en “{value}”."],
  range_backwards: ["The range ends before it starts.", "El rango termina antes de empezar."],
  range_too_long: [
    "A range holds at most {limit} days.",
    "Un rango abarca como máximo {limit} días.",
  ],
  range_empty: [
    "No day of the range falls on those weekdays.",
    "Ningún día del rango cae en esos días de la semana.",
  ],
  coordinates_swapped: [
    "Latitude and longitude are swapped ({lat}, {lon}).",
    "La latitud y la longitud están invertidas ({lat}, {lon}).",
  ],
  longitude_sign: [
    "The longitude {lon} lacks its minus sign.",
    "A la longitud {lon} le falta el signo menos.",
  ],
  outside_metro_area: [
    "{lat}, {lon} is outside the metropolitan area.",
    "{lat}, {lon} queda fuera del área metropolitana.",
  ],
  unknown_zone: [
    "“{value}” is not a zone: centre, south, north, east or west.",
    "“{value}” no es una zona: centro, sur, norte, oriente o poniente.",
  ],
  unknown_kind: [
    "“{value}” is not a kind of desire: mood, zone or attraction.",
    "“{value}” no es un tipo de deseo: ocasión, zona o atracción.",
  ],
  unknown_desire: ["“{value}” is not a known desire.", "“{value}” no es un deseo conocido."],
  wrong_desire_kind: [
    "“{value}” is a desire of another kind.",
    "“{value}” es un deseo de otro tipo.",
  ],
  ambiguous_desire: [
    "“{value}” is the label of several desires. Write the id.",
    "“{value}” es la etiqueta de varios deseos. Escribe el id.",
  ],
  fixed_desire: [
    "Zones are fixed, and a desire keeps its kind.",
    "Las zonas son fijas y un deseo conserva su tipo.",
  ],
  unknown_venue: ["There is no venue “{value}”.", "No existe el hotel “{value}”."],
  unknown_room: ["There is no room “{value}”.", "No existe la habitación “{value}”."],
  stay_not_offered: [
    "The room “{room}” offers no stay of {hours} h.",
    "La habitación “{room}” no ofrece estancia de {hours} h.",
  ],
  conflict: [
    "“{key}” has another value in {sheet}, row {row}.",
    "“{key}” tiene otro valor en {sheet}, fila {row}.",
  ],
  photo_missing: [
    "The photo “{value}” is not among the files.",
    "La foto “{value}” no está entre los archivos.",
  ],
  photo_ambiguous: [
    "Several different files are called “{value}”.",
    "Hay varios archivos distintos llamados “{value}”.",
  ],
  photo_is_url: [
    "“{value}” is a web address. Give photos as files.",
    "“{value}” es una dirección web. Entrega las fotos como archivos.",
  ],
  photo_too_large: [
    "The photo “{value}” exceeds 20 MB or 50 megapixels.",
    "La foto “{value}” supera 20 MB o 50 megapíxeles.",
  ],
  not_an_image: [
    "“{value}” is not a JPEG, PNG, WebP or AVIF image.",
    "“{value}” no es una imagen JPEG, PNG, WebP o AVIF.",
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
    "Not read, as it looks like a note or a total: “{value}”.",
    "No se leyó, pues parece una nota o un total: “{value}”.",
  ],
  sheet_ignored: [
    "Not read: it has no catalogue headers.",
    "No se leyó: no tiene encabezados del catálogo.",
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

export const describeNote = ({ code, params }: ImportNote, language: ReportLanguage) =>
  inLanguage(NOTES[code], language).replace(/\{(\w+)\}/g, (_, name: string) =>
    String(params[name]),
  );

/** `rooms.csv, row 4, column moods`; empty for a note on the import as a whole. */
export const describePlace = ({ sheet, row, column }: SheetPlace, language: ReportLanguage) =>
  [
    sheet,
    row && `${importTerm("row", language)} ${row}`,
    column && `${importTerm("column", language)} ${column}`,
  ]
    .filter(Boolean)
    .join(", ");
