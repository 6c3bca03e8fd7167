import type { ImportNote, NoteList, NoteParams, SheetPlace } from "@lhf/domain/importReport";
import type { NoteCode } from "@lhf/domain/importTexts";

const NOTES_KEPT = 200;
const QUOTE_LENGTH = 160;

const shortened = (value: string | number) =>
  typeof value === "string" && value.length > QUOTE_LENGTH
    ? `${value.slice(0, QUOTE_LENGTH)}…`
    : value;

function noteOf(place: SheetPlace, code: NoteCode, params: NoteParams): ImportNote {
  const quoted = Object.entries(params).map(([name, value]) => [name, shortened(value)] as const);
  return { ...place, code, params: Object.fromEntries(quoted) };
}

/** Counts every note and keeps the first ones. */
class Notes implements NoteList {
  total = 0;
  first: ImportNote[] = [];

  /** Once the list is full, counts a note that then need not be worded. */
  skipsNext() {
    const isFull = this.total >= NOTES_KEPT;
    if (isFull) this.total++;
    return isFull;
  }

  add(place: SheetPlace, code: NoteCode, params: NoteParams = {}) {
    if (this.skipsNext()) return;
    this.total++;
    this.first.push(noteOf(place, code, params));
  }

  /** Adds a note that is shown however long the list is. */
  lead(place: SheetPlace, code: NoteCode, params: NoteParams = {}) {
    this.total++;
    this.first.unshift(noteOf(place, code, params));
  }
}

export class Findings {
  problems = new Notes();
  clears = new Notes();
  notices = new Notes();
  changes = new Notes();

  copy() {
    const copy = new Findings();
    for (const list of ["problems", "clears", "notices", "changes"] as const) {
      Object.assign(copy[list], { total: this[list].total, first: [...this[list].first] });
    }
    return copy;
  }
}

/** Why a value is refused. Returned, not thrown: a sheet may hold a million of them. */
export class Flaw {
  constructor(
    readonly code: NoteCode,
    readonly params: NoteParams = {},
  ) {}
}

/** Ends the reading at once: a limit is passed, or a file is beyond reading. */
export class FileRefusal extends Error {
  constructor(
    readonly place: SheetPlace,
    readonly code: NoteCode,
    readonly params: NoteParams = {},
  ) {
    super(code);
  }
}
