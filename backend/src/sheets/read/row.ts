import type { SheetKind, SheetPlace } from "@lhf/domain/importReport";
import { isMacOrDosText, type CellReader } from "../cells/text";
import { Flaw, type Findings } from "../findings";
import type { Field } from "./columns";

export type SheetLayout = {
  name: string;
  headers: string[];
  positions: Map<string, number>;
  isUnicode: boolean;
};

/** Where a record was read. */
export type Origin = { layout: SheetLayout; row: number };

export function placeOf({ layout, row }: Origin, field?: string): SheetPlace {
  const column = field && layout.headers[layout.positions.get(field) ?? -1];
  return { sheet: layout.name, row, ...(column && { column }) };
}

const SPREADSHEET_ERROR =
  /^#[¡¿]?(N\/[AD]|REF!|VALUE!|VALOR!|DIV\/0!|NAME\?|NOMBRE\?|NUM!|NULL!|#+)$/;

// How a spreadsheet saves a number that is too long for its column. The digits are gone.
const SHORTENED_NUMBER = /^-?\d(?:[.,]\d+)?E\+\d+$/i;

/** Longer than any list of photos. It bounds the work of reading a cell. */
const CELL_LENGTH = 8_000;

const FREE_TEXT = new Set(["name", "address", "label", "label_es", "stay_labels"]);
const NUMBERS = new Set(["amount", "lat", "lon", "phone", "order"]);

export class Row<Kind extends SheetKind> implements Origin {
  /** Whether a problem has been reported in this row. */
  flawed = false;

  constructor(
    readonly layout: SheetLayout,
    readonly row: number,
    private readonly cells: readonly string[],
    private readonly findings: Findings,
  ) {}

  has(field: Field<Kind>) {
    return this.layout.positions.has(field);
  }

  text(field: Field<Kind>) {
    const position = this.layout.positions.get(field);
    return position === undefined ? "" : (this.cells[position]?.trim() ?? "");
  }

  /** `null` for an empty cell; `undefined` for an absent column or a value that was refused. */
  optional<Value>(field: Field<Kind>, read: CellReader<Value>): Value | null | undefined {
    if (!this.has(field)) return undefined;
    const text = this.text(field);
    if (!text) return null;
    const value = this.#damageTo(field, text) ?? read(text);
    return value instanceof Flaw ? this.refuse(field, value) : value;
  }

  required<Value>(field: Field<Kind>, read: CellReader<Value>): Value | undefined {
    const value = this.optional(field, read);
    return value === null ? this.refuse(field, new Flaw("required")) : value;
  }

  /** What is wrong with a cell whatever it means, mostly from how the file was saved. */
  #damageTo(field: Field<Kind>, value: string) {
    if (value.length > CELL_LENGTH) return new Flaw("too_long", { limit: CELL_LENGTH });
    if (value[0] === "#" && SPREADSHEET_ERROR.test(value)) return new Flaw("formula_error");
    if (NUMBERS.has(field) && SHORTENED_NUMBER.test(value)) {
      return new Flaw("shortened_number", { value });
    }
    if (this.layout.isUnicode || !FREE_TEXT.has(field)) return undefined;
    // Untrimmed, since a last `á` comes out as a space.
    const typed = this.cells[this.layout.positions.get(field)!]!;
    return isMacOrDosText(typed) ? new Flaw("garbled_text", { value }) : undefined;
  }

  refuse(field: Field<Kind> | undefined, { code, params }: Flaw): undefined {
    this.flawed = true;
    this.findings.problems.add(placeOf(this, field), code, params);
  }
}
