import { expect, test } from "vitest";
import { normalisePhone } from "./phone";

test.each([
  "5512345678",
  "55 1234 5678",
  "(55) 1234-5678",
  "+52 55 1234 5678",
  "52 55 1234 5678",
  "+52 1 55 1234 5678",
  "044 55 1234 5678",
  "\u202a+52\u00a055\u20111234\u20115678\u202c",
])("%j is one Mexican number", (text) => expect(normalisePhone(text)).toBe("+525512345678"));

test("a foreign number keeps its country", () => {
  expect(normalisePhone("+1 212 555 0123")).toBe("+12125550123");
});

test.each(["", "1234 5678", "call 5512345678", "55 1234 5678 9012", "5512345678 x12", "+"])(
  "%j is not a number",
  (text) => expect(normalisePhone(text)).toBeUndefined(),
);
