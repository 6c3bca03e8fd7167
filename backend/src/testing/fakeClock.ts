import type { Clock } from "../clock";

/** Monday 15 March 2027, 21:00 in the city. */
export const TEST_NOW = "2027-03-16T03:00:00.000Z";

/** Stands still until it is moved. */
export class FakeClock implements Clock {
  private instant = Date.parse(TEST_NOW);

  now = () => this.instant;

  set(instant: number | string) {
    this.instant = new Date(instant).getTime();
  }

  advance(milliseconds: number) {
    this.instant += milliseconds;
  }
}
