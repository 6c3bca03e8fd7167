import iconv from "iconv-lite";
import { chardet } from "jschardet";

const ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "windows-1252"];

/** With `\n` for every kind of line ending. */
export function decodeText(bytes: Uint8Array) {
  const options = { includeEncodings: ENCODINGS, maxBytes: bytes.length || 1 };
  // The detector calls UTF-8 with a byte-order mark `utf-8-sig`, a name that iconv does not know.
  const encoding = chardet.detect(bytes, options).encoding!.replace(/-sig$/i, "");
  const uncopied = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const text = iconv.decode(uncopied, encoding).replace(/\r+\n?/g, "\n");
  return { text, isUnicode: /^utf/i.test(encoding) };
}
