import { test as base, expect } from "@playwright/test";
import type { ResetOptions } from "../../backend/src/standIn/controls";
import { startStandIn, type StandIn } from "./standIn";
import { Watchdog } from "./watchdog";

export { expect };
export { TEST_NOW } from "../../backend/src/testing/fakeClock";
export * from "../../backend/src/testing/fixtureCatalogue";

type Fixtures = {
  /** What the stand-in holds at the start: `test.use({ scenario: { catalogue: "empty" } })`. */
  scenario: ResetOptions;
  standIn: StandIn;
  watchdog: Watchdog;
  /** Moves the server's and the browser's clocks, which then go on running. */
  setTime: (instant: string) => Promise<void>;
};

const SLOW_START = { timeout: 180_000 };

export const test = base.extend<Fixtures, { workerStandIn: StandIn }>({
  workerStandIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here.
    async ({}, use) => {
      const standIn = await startStandIn();
      await use(standIn);
      await standIn.stop();
    },
    { scope: "worker", ...SLOW_START },
  ],
  scenario: [{}, { option: true }],
  standIn: [
    async ({ workerStandIn, scenario }, use) => {
      await workerStandIn.reset(scenario);
      await use(workerStandIn);
    },
    SLOW_START,
  ],
  baseURL: ({ standIn }, use) => use(standIn.url),
  watchdog: async ({ standIn }, use) => {
    const watchdog = new Watchdog(standIn.url);
    await use(watchdog);
    expect(watchdog.problems).toEqual([]);
  },
  context: async ({ context, standIn, watchdog }, use) => {
    watchdog.watch(context);
    await context.clock.setSystemTime(await standIn.now());
    await use(context);
  },
  setTime: ({ context, standIn }, use) =>
    use(async (instant) => context.clock.setSystemTime(await standIn.setClock(instant))),
});
