import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { normaliseEmail, normaliseEmailCode, textLength, textProblem } from "./text";

describe("text limits", () => {
  test("300 emoji fit in 300 characters and 301 do not", () => {
    expect(textLength("😍".repeat(300))).toBe(300);
    expect(textProblem("😍".repeat(300), 300)).toBeUndefined();
    expect(textProblem("😍".repeat(301), 300)).toBe("too_long");
  });

  test.each(["a\0b", "half \ud83d", "\ude0d"])("%j cannot be stored", (text) => {
    expect(textProblem(text, 300)).toBe("bad_character");
  });

  test("any text passes at its own length and fails one below", () => {
    const characters = fc.array(fc.string({ unit: "binary", minLength: 1, maxLength: 1 }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(characters, (list) => {
        fc.pre(!list.includes("\0"));
        expect(textProblem(list.join(""), list.length)).toBeUndefined();
        expect(textProblem(list.join(""), list.length - 1)).toBe("too_long");
      }),
      { seed: 41 },
    );
  });
});

describe("e-mail", () => {
  test("case and surrounding spaces make no second account", () => {
    expect(normaliseEmail("Ana@x.mx")).toBe("ana@x.mx");
    expect(normaliseEmail("ana@x.mx ")).toBe("ana@x.mx");
  });

  test.each([
    "",
    "ana",
    "ana@x",
    "ana@@x.mx",
    "ana@x..mx",
    "a na@x.mx",
    "ana@x.mx,eve@x.mx",
    "Eve <eve@x.mx>",
    "ana@x.mx\r\nBcc: eve@x.mx",
    `${"a".repeat(250)}@x.mx`,
  ])("%j is not an address", (text) => expect(normaliseEmail(text)).toBeUndefined());

  test("every well-formed address has one spelling", () => {
    fc.assert(
      fc.property(fc.emailAddress(), (email) => {
        fc.pre(email.length <= 254);
        expect(normaliseEmail(` ${email.toUpperCase()}\n`)).toBe(email);
      }),
      { seed: 42 },
    );
  });

  test("a code keeps its leading zeros, however it is pasted", () => {
    expect(normaliseEmailCode("004217")).toBe("004217");
    expect(normaliseEmailCode("Your code is 004 217.")).toBe("004217");
    expect(normaliseEmailCode("4217")).toBeUndefined();
    expect(normaliseEmailCode("0042170")).toBeUndefined();
  });
});
