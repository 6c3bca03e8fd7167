import type { Desire, DesireKind } from "@lhf/domain/catalogue";
import { CATALOGUE_LIMITS, slugOf } from "@lhf/domain/catalogueRules";
import { readEach, splitWords, wordKey } from "../cells/text";
import { Flaw, type Findings } from "../findings";
import { desireCells } from "../layout";
import type { DesireDraft } from "../read/records";
import { placeOf } from "../read/row";
import { indexBy, PlannedTable } from "./table";

export type PlannedDesires = PlannedTable<Desire, DesireDraft["values"]>;

const byWord = (desires: Iterable<Desire>) =>
  indexBy(desires, ({ id, label, labelEs }) => [id, label, labelEs].map(wordKey));

export function planDesires(drafts: DesireDraft[], stored: Desire[], findings: Findings) {
  const table: PlannedDesires = new PlannedTable(stored, desireCells, findings);
  const known = byWord(stored);
  for (const draft of drafts) {
    const label = draft.values.label ?? draft.values.label_es ?? "";
    const id =
      draft.id ??
      (wordKey(label) && known.get(wordKey(label))?.[0]?.id) ??
      slugOf(label).slice(0, CATALOGUE_LIMITS.idLength);
    if (id) table.take(id, draft);
    else if (!draft.flawed) findings.problems.add(placeOf(draft.origin, "id"), "required");
  }

  const nextOrder = (kind: DesireKind) =>
    [...table.after.values()].filter((desire) => desire.kind === kind).length;

  table.settle((entry, before) => {
    const { kind = before?.kind, label, label_es: labelEs, order } = entry.values;
    if (!before) entry.needs("kind", labelEs ? "label_es" : "label");
    if (!kind || entry.flawed) return undefined;
    if (before ? kind !== before.kind : kind === "zone") {
      return entry.refuse("kind", new Flaw("fixed_desire"));
    }
    return {
      id: entry.id,
      kind,
      label: label ?? before?.label ?? labelEs!,
      labelEs: labelEs ?? before?.labelEs ?? label!,
      order: order ?? before?.order ?? nextOrder(kind),
    };
  });
  return table;
}

/** Reads a cell that lists desires of one kind, by id or by label in either language. */
export function desireListReader({ after, flawedIds }: PlannedDesires) {
  const known = byWord(after.values());

  const readOne = (kind: DesireKind, value: string) => {
    if (after.get(value)?.kind === kind || flawedIds.has(value)) return value;
    const named = (wordKey(value) && known.get(wordKey(value))) || [];
    const [desire, another] = named.filter((one) => one.kind === kind);
    if (another) return new Flaw("ambiguous_name", { value });
    return desire?.id ?? new Flaw(named[0] ? "wrong_desire_kind" : "unknown_desire", { value });
  };

  return (kind: DesireKind, cell: string) => {
    const ids = readEach(splitWords(cell), (value) => readOne(kind, value));
    return ids instanceof Flaw ? ids : [...new Set(ids)];
  };
}
