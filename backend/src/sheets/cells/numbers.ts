import { CATALOGUE_LIMITS, isStayHours, PRICE_CENTS, STAY_HOURS } from "@lhf/domain/catalogueRules";
import { MAX_DESIRE_ORDER } from "@lhf/domain/editorRules";
import { formatPesos } from "@lhf/domain/price";
import { readTypedAmount } from "@lhf/domain/typedAmount";
import { Flaw } from "../findings";
import { readEach, wordKey, type CellReader } from "./text";

const PRICE_BOUNDS = { min: formatPesos(PRICE_CENTS.min), max: formatPesos(PRICE_CENTS.max) };

// A formula that shows 1024.10 may have stored 1024.0999999999999.
const FLOATING_POINT_NOISE = /^\d+\.\d\d(0{7}|9{7})\d*$/;

export const readAmount: CellReader<number> = (value) => {
  const amount = readTypedAmount(
    FLOATING_POINT_NOISE.test(value) ? Number(value).toFixed(2) : value,
  );
  return "cents" in amount ? amount.cents : new Flaw(amount.problem, { value, ...PRICE_BOUNDS });
};

export const readCurrency: CellReader<true> = (value) =>
  /^(mxn|mx|mn|pesos?(mexicanos?)?|)$/.test(wordKey(value)) && !/[€£¥]/.test(value)
    ? true
    : new Flaw("not_pesos", { value });

export const readOrder: CellReader<number> = (value) =>
  /^\d+(\.0+)?$/.test(value) && Number(value) <= MAX_DESIRE_ORDER
    ? Number(value)
    : new Flaw("not_an_order", { value, max: MAX_DESIRE_ORDER });

/** Decimal degrees, with a dot or a comma, a sign or a compass letter. */
export const readDegrees: CellReader<number> = (value) => {
  const [, sign, digits, compass = ""] =
    /^([-−–+]?)\s*(\d{1,3}(?:[.,]\d+)?)\s*°?\s*([NSEWO])?$/i.exec(value) ?? [];
  if (!digits) return new Flaw("not_a_number", { value });
  const degrees = Number(digits.replace(",", "."));
  return (sign && sign !== "+") || /[SWO]/i.test(compass) ? -degrees : degrees;
};

export const readStay: CellReader<number> = (value) => {
  const hours = Number(/^(\d+)(?:[.,:]0+)?\s*(?:h|hrs?|hs|hours?|horas?)?\.?$/i.exec(value)?.[1]);
  return isStayHours(hours) ? hours : new Flaw("not_a_stay", { value, ...STAY_HOURS });
};

/** In the order given, which is the order of their labels. */
export const readStays: CellReader<number[]> = (value) => {
  const items = value.split(/\s*(?:[,;|/\n]|\s(?:y|and)\s)\s*/i).filter(Boolean);
  if (items.length > CATALOGUE_LIMITS.staysPerRoom) {
    return new Flaw("too_many_items", { limit: CATALOGUE_LIMITS.staysPerRoom });
  }
  return items.length > 0 ? readEach(items, readStay) : readEach([value], readStay);
};
