import type { SyncPorts } from "./ports";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Present when the round should be tried again, no sooner than `waitMs`. */
export type Setback = { waitMs?: number } | undefined;

/** Runs `round` one at a time, once more if asked meanwhile, and with back-off after a setback. */
export function createRunner(round: () => Promise<Setback>, schedule: SyncPorts["schedule"]) {
  let running: Promise<void> | undefined;
  let asked = false;
  let setbacks = 0;
  let cancelRetry: (() => void) | undefined;

  async function loop() {
    try {
      while (asked) {
        asked = false;
        cancelRetry?.();
        const setback = await round();
        if (!setback) {
          setbacks = 0;
          continue;
        }
        const backOff = Math.min(FIRST_WAIT_MS * 2 ** setbacks++, LONGEST_WAIT_MS);
        cancelRetry = schedule(() => void run(), Math.max(backOff, setback.waitMs ?? 0));
      }
    } finally {
      running = undefined;
    }
  }

  function run(): Promise<void> {
    asked = true;
    return (running ??= Promise.resolve().then(loop));
  }

  return run;
}
