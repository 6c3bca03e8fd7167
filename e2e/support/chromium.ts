import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { delimiter, join } from "node:path";
import { chromium } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

/** CHROMIUM_PATH, else one on the PATH, else Playwright's own, which is fetched when missing. */
export function findChromium(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const installed = process.env.CHROMIUM_PATH || onPath.find((path) => existsSync(path));
  if (installed) return installed;

  if (!existsSync(chromium.executablePath())) {
    const playwright = createRequire(import.meta.url).resolve("@playwright/test/cli");
    execFileSync(process.execPath, [playwright, "install", "--no-shell", "chromium"], {
      stdio: "inherit",
    });
  }
  return chromium.executablePath();
}
