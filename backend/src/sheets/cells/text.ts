import { CATALOGUE_LIMITS, isCatalogueId, slugOf, tidyLine } from "@lhf/domain/catalogueRules";
import { textLength } from "@lhf/domain/text";
import Papa from "papaparse";
import { withoutSpaceBeforeQuotes } from "../files/quotes";
import { Flaw } from "../findings";

/** Gets a trimmed cell that is not empty. */
export type CellReader<Value> = (text: string) => Value | Flaw;

/** The form in which typed words are compared: no case, accents, spaces or punctuation. */
export const wordKey = (text: string) => slugOf(text).replaceAll("-", "");

/** Names match whatever their case and accents, but `Suite ★` is not `Suite ★★`. */
export const nameKey = (name: string) => name.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();

/** Looks a typed word up among the spellings of each value, given as `"sur, south"`. */
export function vocabulary<Value>(entries: readonly (readonly [Value, string])[]) {
  const values = new Map(
    entries.flatMap(([value, words]) => words.split(",").map((word) => [wordKey(word), value])),
  );
  return (text: string) => values.get(wordKey(text));
}

// What Spanish letters turn into when a file has been saved in the wrong character set.
const LOST_OR_DOUBLED = /[\ufffd\x80-\x9f]|[ÃÂ][\xa0-\xbf‘’“”‰šœ]|â€|\p{Cs}/u;
const ESCAPE = "\x1b";

const MAC_OR_DOS = [
  /[‡Ž„ƒ‚†¢£¤¥Ÿœµš]/u, // á é ú ü Ñ É on a Mac; é ó ú ñ Ñ Á Ü under DOS
  /\p{L}[—–¡\xa0]+\p{Ll}|\p{Ll}[—–¡\xa0](?!\S)|(?<!\S)[—–¡]\p{Ll}/u, // ó ñ; í á
  /(?<!(?<!\p{L})[dDlLO])’(?!s(?!\p{L}))/u, // í on a Mac, but not d’Or or Lover’s
  /(?<!\p{L})[çêîòàÖ]\p{L}|\p{Lu}[çêîòàéÖ](?!\p{Ll})(?<=\p{Lu}\p{Lu}.|.(?=\p{Lu}))/u, // Á Í Ó Ú
];

/** Whether text read as Windows-1252 has Spanish letters of Excel's Macintosh or MS-DOS formats. */
export const isMacOrDosText = (text: string) => MAC_OR_DOS.some((sign) => sign.test(text));

export const readText =
  (limit: number): CellReader<string> =>
  (typed) => {
    if (typed.length > limit * 8) return new Flaw("too_long", { limit });
    if (LOST_OR_DOUBLED.test(typed) || typed.includes(ESCAPE)) {
      return new Flaw("garbled_text", { value: typed });
    }
    const text = tidyLine(typed);
    if (!text) return new Flaw("required");
    return textLength(text) > limit ? new Flaw("too_long", { limit }) : text;
  };

export const readName = readText(CATALOGUE_LIMITS.nameLength);
export const readLabel = readText(CATALOGUE_LIMITS.labelLength);

export const readId: CellReader<string> = (typed) => {
  const value = tidyLine(typed);
  return isCatalogueId(value)
    ? value
    : new Flaw("invalid_id", { value, limit: CATALOGUE_LIMITS.idLength });
};

const yesOrNo = vocabulary([
  [true, "yes, y, sí, s, true, t, verdadero, v, 1, 1.0, x, on, active, activo, activa"],
  [false, "no, n, false, falso, f, 0, 0.0, off, inactive, inactivo, inactiva"],
]);

export const readYesNo: CellReader<boolean> = (value) =>
  yesOrNo(value) ?? new Flaw("not_yes_or_no", { value });

/** Lists are comma-separated; an item that holds a comma is quoted, as in CSV. */
export const joinList = (items: readonly string[]) => Papa.unparse([[...items]]);

export const splitList = (text: string) =>
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, ","), { delimiter: "," })
    .data.flat()
    .map((item) => item.trim())
    .filter(Boolean);

/** For lists of plain words, where any separator will do. */
export const splitWords = (text: string) =>
  text
    .split(/[,;|\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

/** Reads each item, or gives the first flaw. */
export function readEach<Item, Value>(items: readonly Item[], read: (item: Item) => Value | Flaw) {
  const values: Value[] = [];
  for (const item of items) {
    const value = read(item);
    if (value instanceof Flaw) return value;
    values.push(value);
  }
  return values;
}

const MEMORY_SIZE = 50_000;

/** A price sheet repeats a few hundred dates and amounts many thousand times. */
export function remembering<Value>(read: CellReader<Value>): CellReader<Value> {
  const memory = new Map<string, Value | Flaw>();
  return (text) => {
    let value = memory.get(text);
    if (value === undefined) {
      value = read(text);
      if (memory.size < MEMORY_SIZE) memory.set(text, value);
    }
    return value;
  };
}
