import type { ImportOptions, ImportReport, NoteList } from "@lhf/domain/importReport";
import type { FileRefusal, Findings } from "./findings";
import type { Plan } from "./plan/plan";
import { noChanges } from "./plan/table";

const MISSING_RECORD = ["unknown_venue", "unknown_room", "required_for_new"];

/** Reading and comparing each go through the rows; the editor goes through them once. */
function inSheetOrder({ total, first }: NoteList, sheets: ImportReport["sheets"]): NoteList {
  const rank = (name?: string) => sheets.findIndex((sheet) => sheet.name === name);
  return {
    total,
    first: first.toSorted((a, b) => rank(a.sheet) - rank(b.sheet) || (a.row ?? 0) - (b.row ?? 0)),
  };
}

const listsOf = (findings: Findings, sheets: ImportReport["sheets"]) => ({
  problems: inSheetOrder(findings.problems, sheets),
  clears: inSheetOrder(findings.clears, sheets),
  notices: inSheetOrder(findings.notices, sheets),
  changes: inSheetOrder(findings.changes, sheets),
});

/** Its outcome is `applied` when the plan may go ahead. */
export function reportOn(
  plan: Plan,
  sheets: ImportReport["sheets"],
  { dryRun, allowClear, replaceDemo }: ImportOptions,
): ImportReport {
  const { findings, desires, venues, rooms, prices } = plan;
  const { problems, clears } = findings;
  const needs = { allowClear: clears.total > 0, replaceDemo: plan.demo };
  // A dry run names the demo only where it may be why a venue or a room is unknown.
  const missesRecords = problems.first.some(({ code }) => MISSING_RECORD.includes(code));
  if (needs.replaceDemo && !replaceDemo && (!dryRun || missesRecords)) {
    problems.lead({}, "needs_replace_demo");
  }
  if (needs.allowClear && !allowClear && !dryRun) {
    problems.lead({}, "needs_allow_clear", { count: clears.total });
  }
  return {
    outcome: problems.total > 0 ? "refused" : dryRun ? "checked" : "applied",
    needs,
    sheets,
    counts: {
      desires: desires.counts,
      venues: venues.counts,
      rooms: rooms.counts,
      prices: prices.counts,
    },
    ...listsOf(findings, sheets),
  };
}

export function refusalReport(
  { place, code, params }: FileRefusal,
  findings: Findings,
): ImportReport {
  findings.problems.lead(place, code, params);
  return {
    outcome: "refused",
    needs: { allowClear: false, replaceDemo: false },
    sheets: [],
    counts: { desires: noChanges(), venues: noChanges(), rooms: noChanges(), prices: noChanges() },
    ...listsOf(findings, []),
  };
}
