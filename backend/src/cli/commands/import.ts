import { basename } from "node:path";
import {
  SHEET_KINDS,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
  type NoteList,
} from "@lhf/domain/importReport";
import { describeNote, describePlace, describeSheet, importTerm } from "@lhf/domain/importTexts";
import type { AddCommand, Terminal } from "../command";

const PROGRESS_EVERY_MS = 1_000;
/** An applied import repeats little; a dry run is there to be read. */
const NOTES_ONCE_APPLIED = 10;

/** What a file holds must not steer the terminal. */
const printable = (line: string) => line.replace(/\p{Cc}/gu, " ");

function noteLines(title: string, { total, first }: NoteList, limit = Infinity) {
  if (total === 0) return [];
  const lines = first.slice(0, limit).map((note) => {
    const parts = [describePlace(note, "en"), describeNote(note, "en")];
    return printable(`  ${parts.filter(Boolean).join(": ")}`);
  });
  const rest = total - lines.length;
  return [`${title} (${total}):`, ...lines, ...(rest > 0 ? [`  …and ${rest} more.`] : [])];
}

const countLines = ({ counts }: ImportReport) =>
  SHEET_KINDS.filter((kind) => Object.values(counts[kind]).some(Boolean)).map((kind) => {
    const { added, changed, removed, unchanged } = counts[kind];
    const gone = removed > 0 ? `${removed} removed, ` : "";
    return `${importTerm(kind, "en")}: ${added} added, ${changed} changed, ${gone}${unchanged} unchanged`;
  });

function show(report: ImportReport, options: ImportOptions, { print, report: warn }: Terminal) {
  if (report.outcome === "refused") {
    const lines = [
      ...noteLines("Notices", report.notices, NOTES_ONCE_APPLIED),
      ...noteLines("Emptied", report.clears),
      ...noteLines("Problems", report.problems),
      "Nothing was written.",
    ];
    return lines.forEach((line) => warn(line));
  }
  const isDryRun = report.outcome === "checked";
  const limit = isDryRun ? Infinity : NOTES_ONCE_APPLIED;
  const flags = [
    ...(report.needs.allowClear && !options.allowClear ? ["--allow-clear"] : []),
    ...(report.needs.replaceDemo && !options.replaceDemo ? ["--replace-demo"] : []),
  ];
  const lines = [
    ...report.sheets.map((sheet) => printable(describeSheet(sheet, "en"))),
    ...noteLines("Changes", report.changes, limit),
    ...noteLines("Notices", report.notices, limit),
    ...noteLines("Emptied", report.clears, limit),
    ...countLines(report),
    isDryRun ? "Dry run: nothing was written." : "Imported.",
    ...(flags.length > 0 ? [`To apply these files, add ${flags.join(" and ")}.`] : []),
  ];
  lines.forEach((line) => print(line));
}

function progressLines(terminal: Terminal) {
  let shownAt = performance.now();
  return ({ phase, done, total }: ImportProgress) => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    terminal.report(`${importTerm(phase, "en")}… ${Math.floor((100 * done) / total)} %`);
  };
}

export const addImport: AddCommand = (program, run) =>
  void program
    .command("import")
    .description("add to the catalogue or change it from CSV or xlsx sheets, all or nothing")
    .argument("<file...>", "sheets, photos, folders of them, or an exported zip")
    .option("--dry-run", "show what would change, and write nothing", false)
    .option("--allow-clear", "let empty cells remove stored values", false)
    .option("--replace-demo", "remove the demo's venues, members and ratings", false)
    .action((files: string[], options: ImportOptions) =>
      run(async (context, terminal) => {
        const { importCatalogue } = await import("../../sheets/importCatalogue");
        const inputs = files.map((file) => ({ path: terminal.path(file), name: basename(file) }));
        const report = await importCatalogue(context, inputs, options, progressLines(terminal));
        show(report, options, terminal);
        return report.outcome === "refused" ? 1 : 0;
      }),
    );
