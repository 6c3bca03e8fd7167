import { COYOACAN } from "./fixedLocation";

/** Wednesday 6 January 2027, 14:00 in the city. */
export const NOW = Date.parse("2027-01-06T20:00:00Z");
const TODAY = "2027-01-06";

const everyDay = (open, close, is24h = false) =>
  [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close, is24h }));

const venue = (id, name, zone, kmNorth, openHours = everyDay("00:00", "00:00", true)) => ({
  id,
  name,
  zone,
  lat: COYOACAN.lat + kmNorth / 111.195,
  lon: COYOACAN.lon,
  addressText: "Calzada de Tlalpan 100",
  openHours,
});

const room = (id, name, venueId, attractions, pesos, ratingAvg, ratingCount, more = {}) => ({
  id,
  name,
  venueId,
  attractions,
  ratingAvg,
  ratingCount,
  ratingSpread: [0, 0, 0, 0, ratingCount],
  moods: ["romantic"],
  photos: [`/photos/${id}-full.webp`],
  stayOptions: [
    { hours: 4, label: "4 h" },
    { hours: 12, label: "12 h" },
  ],
  prices: pesos
    ? [
        { stayHours: 4, amountCents: pesos * 100 },
        { stayHours: 12, amountCents: pesos * 150 },
      ]
    : [],
  active: true,
  ...more,
});

export const VENUES = [
  venue("copal", "Hotel Copal", "south", -0.5, everyDay("18:00", "04:00")),
  venue("luna", "Hotel Luna Roja", "south", -1.2),
  venue("cenote", "Hotel Cenote", "centre", 7.3),
  venue("nopal", "Motel Nopal", "north", 13.4),
];

export const ROOMS = [
  room("ambar", "Suite Ámbar", "copal", ["jacuzzi"], 590, 0, 0),
  room("espejo", "Suite Espejo", "luna", ["jacuzzi", "love-chair"], 780, 4.7, 128),
  room("sencilla", "Sencilla", "luna", [], 0, 3.9, 12, { photos: [], moods: ["budget"] }),
  room("jade", "Suite Jade", "cenote", ["jacuzzi"], 840, 4.8, 44),
  room("laguna", "Master Laguna", "nopal", ["pool"], 1450, 4.2, 17),
];

export const dayOf = (date = TODAY) => ({ date, demo: false, venues: VENUES, rooms: ROOMS });
