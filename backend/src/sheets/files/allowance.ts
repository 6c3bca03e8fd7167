import { IMPORT_LIMITS, type SheetPlace } from "@lhf/domain/importReport";
import { FileRefusal } from "../findings";

/** What one import has used of its limits. Each call refuses the import once past them. */
export class Allowance {
  #bytes = 0;
  #rows = 0;
  #files = 0;

  spendBytes(sheet: string, bytes: number) {
    if ((this.#bytes += bytes) <= IMPORT_LIMITS.sheetBytes) return;
    throw new FileRefusal({ sheet }, "too_large", { limit: IMPORT_LIMITS.sheetBytes / 2 ** 20 });
  }

  spendRows(place: SheetPlace, rows: number) {
    if ((this.#rows += rows) <= IMPORT_LIMITS.rows) return;
    const { sheet, row } = place;
    throw new FileRefusal({ sheet, row }, "too_many_rows", { limit: IMPORT_LIMITS.rows });
  }

  spendFiles(files: number) {
    if ((this.#files += files) <= IMPORT_LIMITS.files) return;
    throw new FileRefusal({}, "too_many_files", { limit: IMPORT_LIMITS.files });
  }
}
