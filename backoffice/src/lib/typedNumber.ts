import { readTypedAmount, type AmountProblem } from "@lhf/domain/typedAmount";

/** Takes a decimal comma and the minus sign that maps copy. A blank is `NaN`, never 0. */
export const typedNumber = (text: string) =>
  text.trim() === "" ? NaN : Number(text.replace(",", ".").replace("−", "-"));

/** A price field's text. A blank has neither cents nor a problem. */
export const readPrice = (text: string): { cents?: number; problem?: AmountProblem } =>
  text.trim() === "" ? {} : readTypedAmount(text);
