/** In a file of its own so that the app can load the numbering plans on demand. */
import { parsePhoneNumberFromString } from "libphonenumber-js/min";

// Retired in 2019 but still in address books: 1 after +52, and 044, 045 or 01 at home.
const RETIRED_PREFIX = /^(?:(?:\+|00)?521|044|045|01)(\d{10})$/;

/** The number in E.164, read as Mexican unless it has a country code; `undefined` if it is none. */
export function normalisePhone(text: string): string | undefined {
  // Copying from a contact card brings along invisible direction marks and unusual dashes.
  const compact = text.replace(/[\s().\-\u200e-\u2015\u202a-\u202e]/g, "");
  const phone = parsePhoneNumberFromString(compact.replace(RETIRED_PREFIX, "+52$1"), {
    defaultCountry: "MX",
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}
