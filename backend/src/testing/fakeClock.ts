import type { Clock } from "../clock";

/** Monday 15 March 2027, 21:00 in the city. */
export const TEST_NOW = "2027-03-16T03:00:00.000Z";

/** Stands still until it is moved or, when `running`, goes on from where it was set. */
export class FakeClock implements Clock {
  private readonly elapsed: () => number;
  private offset = 0;

  constructor({ running = false } = {}) {
    this.elapsed = running ? Date.now : () => 0;
    this.set(TEST_NOW);
  }

  now = () => this.elapsed() + this.offset;

  set(instant: number | string) {
    this.offset = new Date(instant).getTime() - this.elapsed();
  }

  advance(milliseconds: number) {
    this.offset += milliseconds;
  }
}
