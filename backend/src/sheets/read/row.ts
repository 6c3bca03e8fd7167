import type { SheetKind, SheetPlace } from "@lhf/domain/importReport";
import type { CellReader } from "../cells/text";
import { Flaw, type Findings } from "../findings";
import type { Field } from "./columns";

export type SheetLayout = { name: string; headers: string[]; positions: Map<string, number> };

/** Where a record was read. */
export type Origin = { layout: SheetLayout; row: number };

export function placeOf({ layout, row }: Origin, field?: string): SheetPlace {
  const column = field && layout.headers[layout.positions.get(field) ?? -1];
  return { sheet: layout.name, row, ...(column && { column }) };
}

const SPREADSHEET_ERROR =
  /^#[¡¿]?(N\/[AD]|REF!|VALUE!|VALOR!|DIV\/0!|NAME\?|NOMBRE\?|NUM!|NULL!|#+)$/;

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
    const broken = text[0] === "#" && SPREADSHEET_ERROR.test(text);
    const value = broken ? new Flaw("formula_error") : read(text);
    return value instanceof Flaw ? this.refuse(field, value) : value;
  }

  required<Value>(field: Field<Kind>, read: CellReader<Value>): Value | undefined {
    const value = this.optional(field, read);
    return value === null ? this.refuse(field, new Flaw("required")) : value;
  }

  refuse(field: Field<Kind> | undefined, { code, params }: Flaw): undefined {
    this.flawed = true;
    this.findings.problems.add(placeOf(this, field), code, params);
  }
}
