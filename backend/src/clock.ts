/** `now` is in milliseconds since the epoch. Everything that depends on the time asks a clock. */
export type Clock = { now(): number };

export const systemClock: Clock = { now: Date.now };
