import type { Command } from "commander";
import type { Context } from "../context";

/** A command's work may run inside a server, so it uses this and never `process` or `console`. */
export type Terminal = {
  /** A line of the result, on standard output. */
  print(line: string): void;
  /** A line of progress or a problem, on standard error. */
  report(line: string): void;
  /** The absolute form of a path that the user typed. */
  path(typed: string): string;
};

/** Returns the exit status, or nothing for 0. An OperatorError or AppError prints as one line. */
export type Work = (context: Context, terminal: Terminal) => Promise<number | void>;

/** Runs the work here, or in the server that holds the embedded database. */
export type Run = (work: Work) => Promise<void>;

export type AddCommand = (program: Command, run: Run) => void;
