/** Runs the built command as users do, in processes of its own. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { SETTING_NAMES } from "../config/config";
import { BUILT_CLI } from "../paths";

export type Settings = Record<string, string | undefined>;

// Whatever the shell holds, a test must never reach a real database or mail server.
const NO_SETTINGS = Object.fromEntries(SETTING_NAMES.map((name) => [name, undefined]));

/** Starts a Node program, and ends it at the latest with this process. */
export function startNode(args: string[], settings: Settings, cwd?: string) {
  const env = { ...process.env, ...NO_SETTINGS, PORT: "0", HOST: "127.0.0.1", ...settings };
  const child = spawn(process.execPath, args, { env, cwd, stdio: ["ignore", "pipe", "pipe"] });
  const said = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"] as const) {
    child[stream].setEncoding("utf8").on("data", (text) => (said[stream] += text));
  }
  const killAtExit = () => child.kill("SIGKILL");
  process.on("exit", killAtExit);
  const ended = once(child, "close").then(([status]) => {
    process.off("exit", killAtExit);
    return { status: status as number | null, ...said };
  });

  return {
    pid: child.pid!,
    said,
    ended,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
    /** Waits until the program has printed a match, and gives it. */
    saying: (pattern: RegExp) =>
      new Promise<string>((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(said.stdout + said.stderr);
          if (match) resolve(match[0]);
        };
        look();
        for (const stream of [child.stdout, child.stderr]) stream.on("data", look);
        void ended.then(() => reject(new Error(`Ended before ${pattern}: ${said.stderr}`)));
      }),
  };
}

export const startCli = (args: string[], settings: Settings, cwd?: string) =>
  startNode([BUILT_CLI, ...args], settings, cwd);

export const runCli = (args: string[], settings: Settings, cwd?: string) =>
  startCli(args, settings, cwd).ended;

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;

/** `serve` on a free loopback port, once it is listening. */
export async function startServer(settings: Settings, ...options: string[]) {
  const server = startCli(["serve", ...options], settings);
  return { ...server, url: await server.saying(/http:\/\/\S+/) };
}
