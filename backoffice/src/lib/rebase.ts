import { replaceEqualDeep } from "@tanstack/react-query";

const isSame = (a: unknown, b: unknown) => replaceEqualDeep(a, b) === a;

/** Lays what one editor typed over another's newer save. Fields that were not typed in follow theirs. */
export function rebase<Values extends object>(base: Values, mine: Values, theirs: Values) {
  const fields = Object.keys(theirs) as (keyof Values & string)[];
  const merged = { ...theirs };
  for (const field of fields) {
    if (!isSame(base[field], mine[field])) merged[field] = mine[field];
  }
  return { merged, theirChanges: fields.filter((field) => !isSame(base[field], theirs[field])) };
}
