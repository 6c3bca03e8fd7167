import { ZONES, type Desire, type DesireKind, type Zone } from "./catalogue";

export const MAX_DESIRES = 3;

export const isZone = (id: string): id is Zone => (ZONES as readonly string[]).includes(id);

/** Reads `a,b`, as links and the API write a choice. Blanks and repeats are dropped. */
export const splitDesireIds = (text: string | undefined) => [
  ...new Set(
    (text ?? "")
      .split(",")
      .map((id) => id.trim())
      .filter(Boolean),
  ),
];

/** The choice after a tap on `id`, or `null` when it would be one too many. */
export function toggleDesire(chosen: readonly string[], id: string): string[] | null {
  if (chosen.includes(id)) return chosen.filter((other) => other !== id);
  return chosen.length < MAX_DESIRES ? [...chosen, id] : null;
}

/** What is left of a choice from a link or from storage once unknown and surplus ids are gone. */
export const usableDesires = (chosen: readonly string[], known: readonly Desire[]) =>
  chosen.filter((id) => known.some((desire) => desire.id === id)).slice(0, MAX_DESIRES);

const ofKind = (kind: DesireKind, rows: [string, string, string][]): Desire[] =>
  rows.map(([id, label, labelEs], order) => ({ id, kind, label, labelEs, order }));

/** What every installation starts with. Editors add moods and attractions; zones are fixed. */
export const STANDARD_DESIRES: Desire[] = [
  ...ofKind("mood", [
    ["romantic", "Romantic", "Romántico"],
    ["anniversary", "Anniversary", "Aniversario"],
    ["fun", "Fun", "Divertido"],
    ["themed", "Themed", "Temático"],
    ["budget", "Budget", "Económico"],
    ["party", "Party", "Fiesta"],
    ["luxury", "Luxury", "Lujo"],
    ["reconciliation", "Reconciliation", "Reconciliación"],
  ]),
  ...ofKind("zone", [
    ["centre", "Centre", "Centro"],
    ["south", "South", "Sur"],
    ["north", "North", "Norte"],
    ["east", "East", "Oriente"],
    ["west", "West", "Poniente"],
  ]),
  ...ofKind("attraction", [
    ["jacuzzi", "Jacuzzi", "Jacuzzi"],
    ["pool", "Pool", "Alberca"],
    ["pole-dance", "Pole dance", "Pole dance"],
    ["love-chair", "Love chair", "Potro del amor"],
    ["steam-room", "Steam room", "Vapor"],
    ["swing", "Swing", "Columpio"],
    ["private-garage", "Private garage", "Cochera privada"],
  ]),
];
