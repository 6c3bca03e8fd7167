/** A small fixed catalogue with every awkward case. It has no imports to run: tests anywhere read it. */
import type { OpenHours, Venue, Zone } from "@lhf/domain/catalogue";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const on = (days: number[], open: string, close: string): OpenHours[] =>
  days.map((day) => ({ day, open, close, is24h: false }));
const ALWAYS = EVERY_DAY.map((day) => ({ day, open: "00:00", close: "00:00", is24h: true }));

/** The Zócalo. Each venue's comment gives its distance from here. */
export const FIXTURE_POSITION = { lat: 19.4326, lon: -99.1332 };

const venue = (
  id: string,
  name: string,
  zone: Zone,
  [lat, lon]: [number, number],
  addressText: string,
  openHours = ALWAYS,
): Venue => ({ id, name, zone, lat, lon, addressText, openHours });

export const FIXTURE_VENUES: Venue[] = [
  // 0.4 km, closed at night.
  venue(
    "alba",
    "Hotel Alba",
    "centre",
    [19.429, -99.1332],
    "Mesones 12, Centro",
    on(EVERY_DAY, "08:00", "20:00"),
  ),
  // 1.2 km.
  {
    ...venue("luna", "Hotel Luna", "centre", [19.4326, -99.1446], "Peña & Niño #45, Col. Juárez"),
    phoneForVenue: "+525555550123",
  },
  // 4.0 km, both: two venues on one coordinate.
  venue("jardin", "Motel Jardín", "south", [19.3966, -99.1332], "Calz. de Tlalpan 800"),
  venue("gemelo", "Motel Gemelo", "south", [19.3966, -99.1332], "Calz. de Tlalpan 800 bis"),
  // 5.04 km: beyond a 5 km limit. Open overnight, closed on Tuesdays.
  venue(
    "buho",
    "Motel Búho",
    "north",
    [19.47793, -99.1332],
    "Insurgentes Norte 1200",
    on([0, 1, 3, 4, 5, 6], "20:00", "04:00"),
  ),
  // 7.0 km, hours not listed.
  venue("oriente", "Hotel Oriente", "east", [19.4326, -99.0664], "Calz. Zaragoza 900", []),
  // 9.0 km.
  venue(
    "mirador",
    "Gran Hotel Boutique Mirador de las Lomas de Chapultepec Suites & Villas",
    "west",
    [19.4326, -99.219],
    "Paseo de la Reforma 2000",
  ),
  // 18 km: beyond the first limit of 10 km.
  venue(
    "bosque",
    "Villas del Bosque",
    "south",
    [19.2707, -99.1332],
    "Carretera a Cuernavaca km 24",
  ),
];

export type FixtureRoom = {
  id: string;
  venueId: string;
  name: string;
  moods: string[];
  attractions: string[];
  /** Today's price for 4 h. Each later day adds $10, and 12 h cost $300 more. */
  pesos: number;
  /** Days from today on which the room has no price. */
  unpricedDays?: number[];
  /** One rating each, from members who exist only for this. */
  stars: number[];
  /** `missing` names a photo whose file is gone. The default is two photos. */
  photos?: "none" | "missing";
  inactive?: true;
};

const room = (
  id: string,
  name: string,
  [moods, attractions]: [string[], string[]],
  pesos: number,
  stars: number[],
  rest?: Partial<FixtureRoom>,
): FixtureRoom => ({
  id,
  venueId: id.split("-")[0]!,
  name,
  moods,
  attractions,
  pesos,
  stars,
  ...rest,
});

export const FIXTURE_ROOMS: FixtureRoom[] = [
  room("alba-sencilla", "Sencilla Alba", [["budget"], []], 350, [3, 3], { photos: "none" }),
  room("luna-jacuzzi", "Suite Luna", [["romantic", "anniversary"], ["jacuzzi"]], 900, [5, 4]),
  room(
    "luna-neon",
    "Cabina Neón",
    [
      ["fun", "themed"],
      ["pole-dance", "love-chair"],
    ],
    700,
    [],
  ),
  room("luna-cerrada", "Suite Cerrada", [["romantic"], ["jacuzzi"]], 800, [], { inactive: true }),
  room(
    "jardin-jacuzzi",
    "Villa Jacuzzi",
    [["romantic"], ["jacuzzi", "private-garage"]],
    850,
    [5, 5, 4],
  ),
  room(
    "jardin-alberca",
    "Villa Alberca",
    [
      ["luxury", "party"],
      ["jacuzzi", "pool"],
    ],
    2400,
    [5],
    { unpricedDays: [1] },
  ),
  room(
    "gemelo-sencilla",
    "Sencilla Gemelo",
    [["budget", "reconciliation"], ["private-garage"]],
    400,
    [2],
    { photos: "missing" },
  ),
  room("buho-vapor", "Suite Vapor", [["romantic"], ["steam-room", "jacuzzi"]], 1250.5, [4]),
  room("oriente-columpio", "Cuarto Columpio", [["fun", "budget"], ["swing"]], 450, [], {
    unpricedDays: [0],
  }),
  room(
    "mirador-presidencial",
    "Master Suite Presidencial Panorámica con Alberca Climatizada y Terraza Privada",
    [
      ["luxury", "anniversary"],
      ["pool", "jacuzzi", "love-chair"],
    ],
    3200,
    [4, 4, 5],
  ),
  room("bosque-cabana", "Cabaña del Bosque", [["romantic", "themed"], ["jacuzzi"]], 1100, [4, 3]),
];

/** Prices run from yesterday to this many days after today. */
export const FIXTURE_PRICED_DAYS = 14;

export const fixtureCents = ({ pesos }: FixtureRoom, daysFromToday: number, stayHours = 4) =>
  (pesos + 10 * daysFromToday + (stayHours === 12 ? 300 : 0)) * 100;
