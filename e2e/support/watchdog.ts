import type { BrowserContext } from "@playwright/test";

/** Chromium logs each failed call as an error, also those that the app handles. */
const FAILED_CALL = /^Failed to load resource: (net::|.* status of )/;
const MAY_FAIL = /^\/(api|photos)\//;

/** Collects what no test should cause unawares: console errors and requests to other hosts. */
export class Watchdog {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  constructor(private readonly origin: string) {}

  /** Accepts console errors or outside addresses that match. */
  allow(...patterns: RegExp[]) {
    this.allowed.push(...patterns);
  }

  get problems() {
    return this.seen.filter((problem) => !this.allowed.some((pattern) => pattern.test(problem)));
  }

  /** The test's own context is watched already; this is for a second device. */
  watch(context: BrowserContext) {
    context.on("weberror", (error) => this.seen.push(`Uncaught: ${error.error().stack}`));
    context.on("console", (message) => {
      if (message.type() !== "error") return;
      const { url } = message.location();
      const path = url.replace(this.origin, "");
      const isServerBug = message.text().includes("status of 500");
      if (FAILED_CALL.test(message.text()) && MAY_FAIL.test(path) && !isServerBug) return;
      this.seen.push(`Console error: ${message.text()} (${url})`);
    });
    context.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith("http") && url.origin !== this.origin) {
        this.seen.push(`Request to another host: ${url}`);
      }
    });
  }
}
