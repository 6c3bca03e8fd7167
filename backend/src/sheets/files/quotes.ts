/** Drops the spaces in `a, "b, c"`, after which the parser would take the quotes for text. */
export function withoutSpaceBeforeQuotes(text: string, delimiter: string) {
  if (!text.includes(' "')) return text;
  // The repeat is bounded, or a file of nothing but quotes would overflow the stack.
  const quotedField = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*){0,1000}")`, "g");
  return text.replace(quotedField, "$1$2");
}
