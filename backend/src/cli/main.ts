#!/usr/bin/env node
import { resolve } from "node:path";
import { readConfig } from "../config/config";
import { createContext } from "../context";
import { FolderInUseError } from "../db/folderLock";
import { openDatabase } from "../db/open";
import type { AddCommand, Terminal, Work } from "./command";
import { forgetServer, handOver } from "./handOver";
import { runCommandLine } from "./program";

const args = process.argv.slice(2);

const terminal: Terminal = {
  print: (line) => console.log(line),
  report: (line) => console.error(line),
  path: (typed) => resolve(typed),
};

async function perform(work: Work) {
  const config = readConfig(process.env);
  let connection;
  try {
    connection = await openDatabase(config);
  } catch (error) {
    if (!(error instanceof FolderInUseError)) throw error;
    const status = await handOver(config.dataDir, { args, cwd: process.cwd() }, terminal);
    if (status === undefined) throw error;
    return status;
  }
  try {
    if (connection.embedded) await forgetServer(config.dataDir);
    return await work(await createContext(config, connection), terminal);
  } finally {
    await connection.close();
  }
}

const addServe: AddCommand = (program) =>
  void program
    .command("serve")
    .description("serve the app, the back office and the API")
    .option("--demo", "outside production, fill a new embedded database with invented venues")
    .action(async ({ demo = false }: { demo?: boolean }) => {
      const { serve } = await import("./serve");
      await serve(readConfig(process.env), demo, terminal);
      // A browser's spare connection to localhost's second address would keep the process alive.
      process.exit();
    });

process.exitCode = await runCommandLine(args, terminal, perform, [addServe]);
