/** What an import tells its editor, on the page and in the terminal alike. */
import type { ErrorEnvelope } from "./errors";
import type { NoteCode } from "./importTexts";

export const IMPORT_LIMITS = {
  /** All sheets together, also once unzipped. */
  sheetBytes: 50 * 1024 * 1024,
  /** Also once ranges are filled. */
  rows: 1_000_000,
  /** One upload, photos included. */
  uploadBytes: 2 * 1024 * 1024 * 1024,
  files: 50_000,
} as const;

export const SHEET_KINDS = ["desires", "venues", "rooms", "prices"] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const EXPORT_FORMATS = ["csv", "xlsx"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ImportOptions = { dryRun: boolean; allowClear: boolean; replaceDemo: boolean };

/** `row` counts from 1 as a spreadsheet does; `column` is the header as the file spells it. */
export type SheetPlace = { sheet?: string; row?: number; column?: string };

export type NoteParams = Record<string, string | number>;

/** One thing to say about the files. `describeNote` puts it into words. */
export type ImportNote = SheetPlace & { code: NoteCode; params: NoteParams };

/** The first notes of a list that may be very long. */
export type NoteList = { total: number; first: ImportNote[] };

export type ChangeCounts = { added: number; changed: number; removed: number; unchanged: number };

export type SheetRead = { name: string; kind: SheetKind; rows: number };

export type ImportReport = {
  /** `checked` is a dry run without problems. Only `applied` has written anything. */
  outcome: "checked" | "applied" | "refused";
  /** What must be allowed before these files apply. A dry run reports it and is not refused. */
  needs: { allowClear: boolean; replaceDemo: boolean };
  sheets: SheetRead[];
  counts: Record<SheetKind, ChangeCounts>;
  problems: NoteList;
  /** Stored values that the files would empty. */
  clears: NoteList;
  /** What was derived or left out. */
  notices: NoteList;
  changes: NoteList;
};

export type ImportPhase = "reading" | "photos" | "comparing" | "writing";

export type ImportProgress = { phase: ImportPhase; done: number; total: number };

/** One line of the import route's answer. The last is a report or an error. */
export type ImportEvent =
  | ({ type: "progress" } & ImportProgress)
  | { type: "report"; report: ImportReport }
  | { type: "error"; error: ErrorEnvelope };
