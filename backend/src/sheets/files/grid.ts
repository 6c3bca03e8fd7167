/** How many rows from the top may hold the header. */
export const HEAD_ROWS = 50;

export const ROWS_PER_PAUSE = 2_000;

/** What export writes, the header first. */
export type Rows = (string | number)[][];

/** A sheet as rows of text, before any of it is understood. */
export type Grid = {
  name: string;
  /** Of a CSV file. */
  delimiter?: string;
  /** If not, its letters may have been saved in another character set than they were read in. */
  isUnicode: boolean;
  head: string[][];
  /**
   * Visits every row from row 1, pausing often so that the server keeps answering. `advance` is
   * told how many more of the file's bytes have been dealt with.
   */
  eachRow(
    visit: (cells: string[], row: number) => void,
    advance: (weight: number) => void,
  ): Promise<void>;
};
