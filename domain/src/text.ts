/** Rules for what people type, the same on phone and server. */
import { CODE_DIGITS } from "./memberApi";

export type TextProblem = "too_long" | "bad_character";

const MAX_EMAIL_LENGTH = 254;

/** Counts code points, so that an emoji is one character. */
export const textLength = (text: string) => Array.from(text).length;

// A database can hold neither NUL nor half of a surrogate pair.
const isStorable = (character: string) => {
  const point = character.codePointAt(0)!;
  return point !== 0 && (point < 0xd800 || point > 0xdfff);
};

export function textProblem(text: string, limit: number): TextProblem | undefined {
  const characters = Array.from(text);
  if (characters.length > limit) return "too_long";
  return characters.every(isStorable) ? undefined : "bad_character";
}

// No comma, quote, bracket or space: mailers read those as a list or a display name.
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;

/** The one spelling of an address, or `undefined` when it is not an address. */
export function normaliseEmail(text: string): string | undefined {
  const email = text.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email) ? email : undefined;
}

/** The digits of a typed or pasted code, such as `004 217`; `undefined` unless there are six. */
export function normaliseEmailCode(text: string): string | undefined {
  const digits = text.replace(/\D/g, "");
  return digits.length === CODE_DIGITS ? digits : undefined;
}
