import { Command, CommanderError } from "commander";
import { isPassingFailure } from "../db/failures";
import { AppError, OperatorError } from "../errors";
import { describeError } from "../log";
import type { AddCommand, Terminal, Work } from "./command";
import { COMMANDS } from "./commands";

const FAILURE = 1;

function explain(error: unknown) {
  if (error instanceof OperatorError || error instanceof AppError) return error.message;
  if (isPassingFailure(error)) return "The database is unavailable. Try again.";
  // The system's own words name the path and the cause, as in "EACCES: permission denied".
  if (error instanceof Error && "syscall" in error) return error.message;
  return `Unexpected failure: ${JSON.stringify(describeError(error), null, 2)}`;
}

/** Reads a command line, has `perform` carry out its work, and gives the exit status. */
export async function runCommandLine(
  args: string[],
  terminal: Terminal,
  perform: (work: Work) => Promise<number | void>,
  ownCommands: AddCommand[] = [],
): Promise<number> {
  const program = new Command("love-hotel-finder").exitOverride().configureOutput({
    writeOut: (text) => terminal.print(text.trimEnd()),
    writeErr: (text) => terminal.report(text.trimEnd()),
  });
  let status = 0;
  const run = async (work: Work) => void (status = (await perform(work)) ?? 0);
  for (const add of [...ownCommands, ...COMMANDS]) add(program, run);

  try {
    await program.parseAsync(args, { from: "user" });
    return status;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    terminal.report(explain(error));
    return FAILURE;
  }
}
