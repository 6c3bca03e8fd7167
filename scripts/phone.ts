/** Serves the backend to the local network and starts Expo's development server against it. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { createInterface } from "node:readline";
import { npm, ROOT } from "./npm";

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun)/;

const networkAddress = () =>
  Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE.test(name) ? [] : (addresses ?? [])))
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

const host = process.env.HOST || networkAddress();
if (!host) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST.");
  process.exit(1);
}

const server = spawn(process.execPath, ["backend/dist/cli.js", "serve", "--demo"], {
  cwd: ROOT,
  env: { ...process.env, HOST: host },
  stdio: ["ignore", "pipe", "inherit"],
});
const serverEnded = once(server, "exit");
const apiUrl = await new Promise<string>((resolve) => {
  void serverEnded.then(([status]) => process.exit(status ?? 1));
  createInterface({ input: server.stdout }).on("line", (line) => {
    console.log(line);
    const address = /http:\S+/.exec(line);
    if (address) resolve(address[0]);
  });
});

const expo = npm(["exec", "-w", "mobile", "--", "expo", "start", ...process.argv.slice(2)], {
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
});
expo.on("exit", () => server.kill());
process.on("exit", () => expo.kill());
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill());
