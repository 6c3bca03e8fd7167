/** Drops the spaces in `a, "b, c"`, after which the parser would take the quotes for text. */
export function withoutSpaceBeforeQuotes(text: string, delimiter: string) {
  if (!text.includes(`${delimiter} `)) return text;
  const quotedField = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "g");
  return text.replace(quotedField, "$1$2");
}
