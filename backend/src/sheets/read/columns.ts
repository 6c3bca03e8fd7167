import { SHEET_KINDS, type SheetKind } from "@lhf/domain/importReport";
import { WEEKDAY_WORDS } from "../cells/dates";
import { vocabulary, wordKey } from "../cells/text";

export const DAY_FIELDS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;
export type DayField = (typeof DAY_FIELDS)[number];

const DAY_HEADERS = Object.fromEntries(
  DAY_FIELDS.map((field, day) => [field, WEEKDAY_WORDS[day]]),
) as Record<DayField, string>;

const VENUE_ID =
  "venue id, hotel id, motel id, id hotel, id del hotel, id de hotel, id motel, id establecimiento";
const ROOM_ID = "room id, id habitación, id de habitación, id de la habitación, habitación id";
const STAY =
  "stay hours, horas de estancia, horas estancia; stay, stays, hours, horas, estancia, estancias, duración";

/**
 * The headers of each field, besides its own name. Those after the semicolon are loose: they count
 * only where the sheet has no exact one, so that a `hotel` column beside `venue_id` does no harm.
 */
const HEADERS = {
  desires: {
    id: "desire id, id deseo; clave",
    kind: "tipo; type",
    label: "label en, etiqueta en, etiqueta en inglés; inglés, english",
    label_es: "etiqueta es, etiqueta en español; etiqueta, español, spanish",
    order: "orden",
  },
  venues: {
    id: `${VENUE_ID}; clave, código`,
    name: "nombre, nom_estab, nombre de la unidad económica; venue, venue name, hotel, motel, nombre del hotel, establecimiento",
    zone: "zona",
    lat: "latitude, latitud",
    lon: "lng, long, longitude, longitud",
    address: "address text, dirección, domicilio",
    phone: "phone for venue, phone number, telephone, tel, teléfono, número de teléfono",
    ...DAY_HEADERS,
    // DENUE, the public business directory: its bulk files, then its web export.
    activity: "codigo_act, código de la clase de actividad SCIAN",
    street_type: "tipo_vial, tipo de vialidad",
    street: "nom_vial, nombre de la vialidad",
    street_number: "numero_ext, número exterior o kilómetro, número exterior o km",
    street_letter: "letra_ext, letra exterior",
    neighbourhood: "nomb_asent, nombre de asentamiento humano, nombre del asentamiento humano",
    postcode: "cod_postal, código postal",
    borough: "municipio",
  },
  rooms: {
    id: `${ROOM_ID}; clave, código`,
    venue_id: `${VENUE_ID}; venue, hotel, motel, establecimiento`,
    name: "nombre; room, room name, habitación, nombre de la habitación",
    moods: "mood, occasions, ocasión, ocasiones, ambiente, ambientes, ánimo, estados de ánimo",
    attractions: "attraction, atracción, atracciones, atractivos; amenities, amenidades",
    stay_hours: STAY,
    stay_labels: "etiquetas de estancia; etiquetas",
    photos: "photo, fotos, foto, fotografías; images, imágenes",
    active: "activa, activo",
  },
  prices: {
    room_id: `${ROOM_ID}; room, habitación, cuarto, id`,
    date: "fecha; from, desde, day, día, fecha inicio, fecha de inicio, start date",
    stay_hours: STAY,
    amount: "price, rate, precio, monto, importe, tarifa, costo",
    until: "hasta, end date, fecha fin, fecha de fin, fecha final; to, fin",
    weekdays: "días de la semana; days, días",
    currency: "moneda",
  },
} as const satisfies Record<SheetKind, Record<string, string>>;

export type Field<Kind extends SheetKind> = keyof (typeof HEADERS)[Kind] & string;

const kindNamed = vocabulary<SheetKind>([
  ["desires", "desires, deseos"],
  ["venues", "venues, hotels, hoteles, moteles, establecimientos"],
  ["rooms", "rooms, habitaciones, cuartos"],
  ["prices", "prices, precios, tarifas"],
]);

export const kindInName = (sheetName: string) =>
  sheetName
    .split(/[^\p{L}]+/u)
    .map(kindNamed)
    .findLast(Boolean);

export const PRICE_FIELDS = ["room_id", "date", "stay_hours", "amount"];

const lookUps = SHEET_KINDS.map((kind) => {
  const fields = Object.entries<string>(HEADERS[kind]).map(([field, headers]) => {
    const [exact, loose = field] = headers.split(";");
    return { field, exact: `${field},${exact}`, loose };
  });
  const by = (tier: "exact" | "loose") => vocabulary(fields.map((one) => [one.field, one[tier]]));
  return { kind, exact: by("exact"), loose: by("loose") };
});

export type HeaderMatch = {
  kind: SheetKind;
  /** The position of each field's column. */
  positions: Map<string, number>;
  /** Pairs of positions whose headers name the same field. */
  twins: [number, number][];
  /** Whether other kinds fit as well, and the sheet's name does not decide. */
  tied: boolean;
};

const UNIT =
  /\(\s*(mxn|pesos|\$|h|hrs|horas|hours|optional|opcional)\s*\)|[\s_]+(en )?(mxn|pesos)$/i;
const MAX_HEADER_LENGTH = 80;

/** The kind of sheet whose headers `cells` fit best; `undefined` when fewer than two fit. */
export function matchHeader(cells: readonly string[], sheetName: string): HeaderMatch | undefined {
  const keys = cells.map((cell) =>
    cell.length > MAX_HEADER_LENGTH ? "" : wordKey(cell.trim().replace(UNIT, "")),
  );
  const matches = lookUps.map(({ kind, exact, loose }) => {
    const match: HeaderMatch = { kind, positions: new Map(), twins: [], tied: false };
    for (const lookUp of [exact, loose]) {
      keys.forEach((key, position) => {
        const field = key && lookUp(key);
        if (!field) return;
        const taken = match.positions.get(field);
        if (taken === undefined) match.positions.set(field, position);
        else if (lookUp === exact && taken !== position) match.twins.push([taken, position]);
      });
    }
    return match;
  });
  const most = Math.max(...matches.map((match) => match.positions.size));
  if (most < 2) return undefined;
  const hint = kindInName(sheetName);
  // A price list often repeats its rooms' columns for the reader, and is still a price list.
  const prices = matches.find(({ positions }) => PRICE_FIELDS.every((one) => positions.has(one)));
  if (prices && hint !== "rooms") return prices;
  const best = matches.filter((match) => match.positions.size === most);
  return best.find((match) => match.kind === hint) ?? { ...best[0]!, tied: best.length > 1 };
}
