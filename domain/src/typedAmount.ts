import { PRICE_CENTS } from "./catalogueRules";
import { pesosToCents } from "./price";

export type AmountProblem =
  "not_an_amount" | "ambiguous_amount" | "negative_price" | "price_out_of_range";

const CURRENCY = /mxn|mx\$|m\.? ?n\.?|pesos?|\$/gi;
const NEGATIVE = /^[-−–]\s*\d[\d.,\s]*$|^\d[\d.,\s]*[-−–]$|^\(\s*\d[\d.,\s]*\)$/;

// Mexico groups thousands with a comma, so `1,250` is plain. `1.250` is 1250 to one person and
// 1.25 to another.
const DOT_AND_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;

const SPELLINGS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d+))?$/,
  /^(\d+)(?:[.,](\d*))?$/,
];

/** Reads a price as people type it: `850`, `$1,250.50`, `1250,50`, `1.250,50 MXN`. */
export function readTypedAmount(typed: string): { cents: number } | { problem: AmountProblem } {
  const text = typed
    .replace(CURRENCY, " ")
    .trim()
    .replace(/^\+\s*/, "");
  if (NEGATIVE.test(text)) return { problem: "negative_price" };
  if (DOT_AND_THREE_DIGITS.test(text)) return { problem: "ambiguous_amount" };

  const [, whole, decimals = ""] = SPELLINGS.map((form) => form.exec(text)).find(Boolean) ?? [];
  if (whole === undefined || /[1-9]/.test(decimals.slice(2))) return { problem: "not_an_amount" };
  const cents = pesosToCents(`${whole.replace(/\D/g, "")}.${decimals.slice(0, 2) || "0"}`);
  return cents === undefined || cents < PRICE_CENTS.min || cents > PRICE_CENTS.max
    ? { problem: "price_out_of_range" }
    : { cents };
}

/** `1250` or `1250.50`: the form that a sheet or an input field holds. */
export const plainPesos = (cents: number) => (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
