import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import type { CommandResult, Fault, ResetOptions } from "../../backend/src/standIn/controls";

const ENTRY = fileURLToPath(new URL("../../backend/src/standIn/main.ts", import.meta.url));

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** Starts the backend's stand-in in a process of its own, which ends with this one. */
export async function startStandIn() {
  const child = fork(ENTRY, ["--catalogue", "empty"], {
    execArgv: ["--import", "tsx"],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    child.once("message", resolve);
    void exited.then(() => reject(new Error("The stand-in did not start.")));
  });

  async function control<Result = void>(name: string, body: object = {}) {
    const answer = await fetch(`${url}/stand-in/${name}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!answer.ok) throw new Error(`The stand-in refused ${name}: ${await answer.text()}`);
    return ((await answer.json()) as { result: Result }).result;
  }

  return {
    url,
    reset: (options?: ResetOptions) => control("reset", options),
    fault: (fault: Fault) => control("fault", fault),
    clearFaults: () => control("clear-faults"),
    now: () => control<number>("clock"),
    /** The server's clock alone. The `setTime` fixture moves the browser's too. */
    setClock: (now: string) => control<number>("clock", { now }),
    /** The newest sign-in code mailed to an address, or null. */
    codeFor: (email: string) => control<string | null>("code", { email }),
    /** Runs a command, as in `command("editor", "add", email)`. */
    command: (...args: string[]) => control<CommandResult>("command", { args }),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
