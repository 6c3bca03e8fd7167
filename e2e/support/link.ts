import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

type LinkSpeed = { kilobitsPerSecond: number; latencyMs: number };
type Transfer = { path: string; bytes: number };

const PACKET_BYTES = 1_400;

/**
 * The way to a local server, which notes what really crosses it and can be slowed or cut. The
 * browser's own throttling and request events both miss what a service worker fetches.
 */
export async function startLink(serverUrl: string, speed?: LinkSpeed) {
  const transfers: Transfer[] = [];
  let signal: "on" | "off" | "stalled" = "on";
  let busyUntil = 0;
  let waiting = 0;

  /** All connections share the one line. */
  async function carry(bytes: number) {
    if (!speed) return;
    busyUntil = Math.max(busyUntil, Date.now() - 20) + (bytes * 8) / speed.kilobitsPerSecond;
    await sleep(Math.max(0, busyUntil - Date.now()));
  }

  const server = createServer(async (incoming, outgoing) => {
    if (signal === "off") outgoing.destroy();
    if (signal !== "on") return;
    const { url: path = "/", method, headers } = incoming;
    waiting++;
    try {
      await sleep(speed?.latencyMs ?? 0);
      const call = incoming.pipe(request(serverUrl + path, { method, headers }));
      const [answer] = await once(call, "response");
      const body = Buffer.concat(await answer.toArray());
      outgoing.writeHead(answer.statusCode, answer.headers);
      for (let at = 0; at < body.length && !outgoing.destroyed; at += PACKET_BYTES) {
        const packet = body.subarray(at, at + PACKET_BYTES);
        await carry(packet.length);
        outgoing.write(packet);
      }
      if (outgoing.destroyed) return;
      outgoing.end();
      transfers.push({ path, bytes: body.length });
    } catch {
      outgoing.destroy();
    } finally {
      waiting--;
    }
  });
  await once(server.listen(0, "localhost"), "listening");

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    transfers,
    kilobytes: () => transfers.reduce((sum, { bytes }) => sum + bytes, 0) / 1000,
    /** A stalled link takes requests and never answers, as one bar of signal does. */
    setSignal: (state: typeof signal) => void (signal = state),
    /** Resolves once nothing has crossed for a second. */
    async quiet() {
      for (let seen = -1; waiting > 0 || seen < transfers.length; await sleep(1_000)) {
        seen = transfers.length;
      }
    },
    /** Scripts, styles, fonts and photos that were sent more than once. */
    sentTwice: () =>
      transfers
        .map(({ path }) => path)
        .filter((path) => /^\/(_expo|assets|photos)\//.test(path))
        .filter((path, at, paths) => paths.indexOf(path) < at),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
