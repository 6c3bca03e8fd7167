import type { Row } from "./row";

/** SCIAN's group of hotels, motels and the like. */
const LODGING = "7211";
const NO_VALUE = /^(0|s\/?n|ninguno|sin (nombre|referencia|n[uú]mero))$/i;
const SMALL_WORDS = /(?<=\S\S,? )(De|Del|Y|A|Al|En)( (La|Las|Los))?(?= )|(?<= )De(?= )/g;
const ROMAN_OR_LEGAL = /(?<![\p{L}])(Ii|Iii|Iv|Vi|Vii|Viii|Ix|Xx|Xxi|Sa|Cv)(?![\p{L}])/gu;

export const isDirectoryRow = (row: Row<"venues">) => row.has("street") || row.has("activity");

/** A code or a street number as it was before a spreadsheet made it `1,737` or `65.0`. */
const unformatted = (text: string) =>
  text.replace(/^(\d+)[.,]0$/, "$1").replace(/^(\d{1,3})[.,\s](\d{3})$/, "$1$2");

export const isLodging = (row: Row<"venues">) =>
  !row.text("activity") || unformatted(row.text("activity")).startsWith(LODGING);

/** The directory writes in capitals throughout. */
export const inTitleCase = (text: string) =>
  text === text.toUpperCase()
    ? text
        .toLowerCase()
        .replace(/(?<![\p{L}\p{M}\d'’])\p{L}/gu, (letter) => letter.toUpperCase())
        .replace(SMALL_WORDS, (word) => word.toLowerCase())
        .replace(ROMAN_OR_LEGAL, (word) => word.toUpperCase())
    : text;

/** `Calzada de Tlalpan 1737, San Diego Churubusco, 04120 Coyoacán`, from the directory's parts. */
export function directoryAddress(row: Row<"venues">): string {
  const part = (field: Parameters<typeof row.text>[0]) => {
    const text = unformatted(row.text(field));
    return NO_VALUE.test(text) ? "" : inTitleCase(text);
  };
  const joined = (separator: string, ...parts: string[]) => parts.filter(Boolean).join(separator);

  const street = part("street");
  const type = part("street_type").replace(/^Eje Vial$/, "Eje");
  const namesItsType = /^(Avenida|Calzada|Calle|Eje|Andador|Camino|Carretera) /.test(street);
  const number = part("street_number");
  // A spreadsheet drops a postcode's leading zero.
  const postcode = part("postcode").replace(/^\d{4}$/, "0$&");
  const way = inTitleCase(joined(" ", namesItsType ? "" : type, street).toUpperCase());
  return joined(
    ", ",
    street && joined(" ", way, number, number && part("street_letter")),
    part("neighbourhood"),
    joined(" ", postcode, part("borough")),
  );
}
