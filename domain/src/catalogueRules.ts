/** What an editor may enter, whether in a form or in a sheet. Lengths count code points. */

export const CATALOGUE_LIMITS = {
  idLength: 64,
  nameLength: 120,
  addressLength: 300,
  phoneLength: 40,
  labelLength: 40,
  photosPerRoom: 24,
  staysPerRoom: 8,
} as const;

export const STAY_HOURS = { min: 1, max: 72 } as const;

export const PRICE_CENTS = { min: 1_00, max: 100_000_00 } as const;

/** Ids go into links and comma-separated lists unescaped. */
const ID_PATTERN = new RegExp(`^[A-Za-z0-9][\\w.-]{0,${CATALOGUE_LIMITS.idLength - 1}}$`);

export const isCatalogueId = (text: string) => ID_PATTERN.test(text);

export const isStayHours = (hours: number) =>
  Number.isInteger(hours) && hours >= STAY_HOURS.min && hours <= STAY_HOURS.max;

export const defaultStayLabel = (hours: number) => `${hours} h`;

/** One line, composed accents, single spaces: the form in which names and labels are stored. */
export const tidyLine = (text: string) =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");

/** `Habitación Niña 2` → `habitacion-nina-2`. Also the form in which typed words are compared. */
export const slugOf = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, "-")
    .replace(/^-|-$/g, "");
