import { spawn, type SpawnOptions } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs the npm that is running this script, which needs no shell on any system. */
export function npm(args: string[], options: SpawnOptions = {}) {
  const program = process.env.npm_execpath;
  const settings: SpawnOptions = { cwd: ROOT, stdio: "inherit", ...options };
  return program
    ? spawn(process.execPath, [program, ...args], settings)
    : spawn("npm", args, settings);
}
