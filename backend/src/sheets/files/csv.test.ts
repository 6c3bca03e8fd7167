import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { csvReadings } from "./csv";

test.each([
  ["utf-8", false],
  ["utf-8", true],
  ["utf-16le", true],
  ["utf-16be", true],
  ["windows-1252", false],
])("%s text (byte-order mark: %s) is read as it was typed", (encoding, addBOM) => {
  const bytes = iconv.encode("id,name\r\npena,Hotel Peñón Ámbar", encoding, { addBOM });
  expect(csvReadings("venues.csv", bytes)[0].head).toEqual([
    ["id", "name"],
    ["pena", "Hotel Peñón Ámbar"],
  ]);
});
