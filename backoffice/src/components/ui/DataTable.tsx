import type { ReactNode } from "react";

export type Column<Row> = {
  head: string;
  cell: (row: Row) => ReactNode;
  /** Left out on narrow screens. */
  wideOnly?: boolean;
  /** Width classes. */
  width?: string;
};

type DataTableProps<Row> = {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  /** Equal columns, so that tables above one another line up. */
  isEven?: boolean;
  keyOf: (row: Row, position: number) => string | number;
};

const cellClasses = ({ wideOnly }: { wideOnly?: boolean }) =>
  `px-2 py-2.5 min-[400px]:px-3 sm:px-4 ${wideOnly ? "hidden md:table-cell" : ""}`;

export function DataTable<Row>({ label, columns, rows, keyOf, isEven }: DataTableProps<Row>) {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto rounded-xl border bg-surface"
    >
      <table
        aria-label={label}
        className={`w-full text-left ${isEven ? "table-fixed break-words" : ""}`}
      >
        <thead className="border-b text-xs uppercase tracking-wide text-muted">
          <tr>
            {columns.map((column) => (
              <th
                key={column.head}
                scope="col"
                className={`font-semibold ${cellClasses(column)} ${column.width ?? ""}`}
              >
                {column.head}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y">
          {rows.map((row, position) => (
            <tr key={keyOf(row, position)} className="relative hover:bg-page">
              {columns.map((column) => (
                <td key={column.head} className={cellClasses(column)}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
