import {
  SHEET_KINDS,
  type ImportNote,
  type ImportReport,
  type NoteList,
  type SheetKind,
} from "@lhf/domain/importReport";
import { describeNote, describePlace, describeSheet, importTerm } from "@lhf/domain/importTexts";
import { useTranslation } from "react-i18next";
import { DataTable } from "@/components/ui/DataTable";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/hooks/useLocale";

const COUNTS = ["added", "changed", "removed", "unchanged"] as const;
const NOTE_LISTS = ["problems", "clears", "notices", "changes"] as const;
const OUTCOME_TONES = { checked: "neutral", applied: "good", refused: "danger" } as const;

type NotesProps = { name: (typeof NOTE_LISTS)[number]; notes: NoteList };

function Notes({ name, notes: { total, first } }: NotesProps) {
  const { t } = useTranslation();
  const { language, formatCount } = useLocale();
  if (total === 0) return null;
  const title = t(`files.lists.${name}`);
  return (
    <details open={name === "problems" || name === "clears"}>
      <summary className="cursor-pointer rounded-lg py-3 font-semibold">
        {title} · {formatCount(total)}
      </summary>
      <DataTable<ImportNote>
        label={title}
        rows={first}
        keyOf={(_, position) => position}
        columns={[
          { head: t("files.sheet"), cell: (note) => note.sheet, wideOnly: true },
          { head: importTerm("row", language), cell: (note) => note.row, wideOnly: true },
          { head: importTerm("column", language), cell: (note) => note.column, wideOnly: true },
          {
            head: t("files.note"),
            cell: (note) => (
              <div className="[overflow-wrap:anywhere]">
                <p className="text-muted md:hidden">{describePlace(note, language)}</p>
                <p>{describeNote(note, language)}</p>
              </div>
            ),
          },
        ]}
      />
      {total > first.length && (
        <p className="mt-2 text-muted">
          {t("files.more", { number: formatCount(total - first.length) })}
        </p>
      )}
    </details>
  );
}

type ImportReportViewProps = { report: ImportReport };

export function ImportReportView({ report }: ImportReportViewProps) {
  const { t } = useTranslation();
  const { language, formatCount } = useLocale();
  return (
    <div className="space-y-3">
      <Notice tone={OUTCOME_TONES[report.outcome]}>{t(`files.outcomes.${report.outcome}`)}</Notice>
      <ul className="break-words text-muted">
        {report.sheets.map((sheet, position) => (
          <li key={position}>{describeSheet(sheet, language)}</li>
        ))}
      </ul>
      {report.outcome !== "refused" && (
        <DataTable
          label={t("files.summary")}
          rows={SHEET_KINDS}
          keyOf={(kind) => kind}
          columns={[
            {
              head: t("files.sheet"),
              cell: (kind) => <span className="font-semibold">{importTerm(kind, language)}</span>,
            },
            ...COUNTS.map((count) => ({
              head: t(`files.counts.${count}`),
              cell: (kind: SheetKind) => formatCount(report.counts[kind][count]),
            })),
          ]}
        />
      )}
      {NOTE_LISTS.map((name) => (
        <Notes key={name} name={name} notes={report[name]} />
      ))}
    </div>
  );
}
