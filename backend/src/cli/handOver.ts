/**
 * Only one process can open the embedded database, so a command hands its line to the server that
 * holds it. The door is a loopback port; its key is in a file that only the folder's owner reads.
 */
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import type { Context } from "../context";
import { OperatorError } from "../errors";
import type { Terminal } from "./command";
import { runCommandLine } from "./program";

const LOOPBACK = "127.0.0.1";

type Door = { port: number; key: string };
type Order = { args: string[]; cwd: string };
type Message = { print: string } | { report: string } | { status: number };

const doorFile = (dataDir: string) => join(dataDir, "server.json");

/** Whoever takes the folder's lock removes what a killed server left. */
export const forgetServer = (dataDir: string) => rm(doorFile(dataDir), { force: true });

export const runInServer = (context: Context, args: string[], terminal: Terminal) =>
  runCommandLine(args, terminal, async (work) => {
    const status = await work(context, terminal);
    await context.catalogue.refresh();
    return status;
  });

async function obey(context: Context, incoming: IncomingMessage, outgoing: ServerResponse) {
  const { args, cwd } = (await json(incoming)) as Order;
  const tell = (message: Message) => {
    outgoing.write(`${JSON.stringify(message)}\n`);
    // The embedded database can keep the event loop busy for the whole of a command.
    outgoing.uncork();
  };
  const status = await runInServer(context, args, {
    print: (line) => tell({ print: line }),
    report: (line) => tell({ report: line }),
    path: (typed) => resolve(cwd, typed),
  });
  tell({ status });
  outgoing.end();
}

/** Returns a function that stops taking commands and waits for those under way. */
export async function acceptCommands(context: Context) {
  const { dataDir } = context.config;
  const key = randomUUID();
  const server = createServer((incoming, outgoing) => {
    if (incoming.headers.authorization !== key) outgoing.writeHead(403).end();
    else obey(context, incoming, outgoing).catch(() => outgoing.destroy());
  }).listen(0, LOOPBACK);
  await once(server, "listening");
  const door: Door = { port: (server.address() as AddressInfo).port, key };
  await writeFile(doorFile(dataDir), JSON.stringify(door), { mode: 0o600 });

  return async () => {
    await forgetServer(dataDir);
    await once(server.close(), "close");
  };
}

/** Gives the exit status, or `undefined` when no server is taking commands. */
export async function handOver(dataDir: string, order: Order, terminal: Terminal) {
  const door = await readFile(doorFile(dataDir), "utf8")
    .then((text) => JSON.parse(text) as Door)
    .catch(() => undefined);
  if (!door) return undefined;

  const headers = { authorization: door.key };
  const call = request({ host: LOOPBACK, port: door.port, method: "POST", headers, agent: false });
  try {
    const [input] = await once(call.end(JSON.stringify(order)), "response");
    for await (const line of createInterface({ input })) {
      const message = JSON.parse(line) as Message;
      if ("status" in message) return message.status;
      if ("print" in message) terminal.print(message.print);
      else terminal.report(message.report);
    }
  } catch {
    // Reported below, like an answer that ends early.
  }
  throw new OperatorError("The server stopped before it had finished the command. Run it again.");
}
