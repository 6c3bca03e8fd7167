// npm runs `prepare` before it packs the project, for a tarball or an install from a git URL. It
// also runs it after installing a checkout's own dependencies, when no build is wanted yet.
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { relative } from "node:path";

const { npm_command: command, npm_config_local_prefix: project = "" } = process.env;
const installsCheckout = ["ci", "install"].includes(command) && relative(project, ".") === "";

if (!installsCheckout) {
  if (!existsSync("node_modules/tsx")) {
    console.error(
      "The build tools are missing. In a checkout, run `npm ci` first. npm does not fetch them for a global install from git: run `npm pack URL` and install that tarball.",
    );
    process.exit(1);
  }
  execFileSync(process.execPath, ["--import", "tsx", "scripts/build.ts"], { stdio: "inherit" });
}
