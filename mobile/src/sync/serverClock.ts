import { nextStamp } from "@lhf/domain/merge";
import { bestEffort, ROW_PREFIX, type Rows } from "./rows";

const CLOCK_KEY = `${ROW_PREFIX}clock`;

type Reading = { offsetMs: number; lastHeard: number };

/** The device's clock, corrected by the server's. */
export function createServerClock(rows: Rows, deviceNow: () => number) {
  const reading = () => rows.get<Reading>(CLOCK_KEY) ?? { offsetMs: 0, lastHeard: 0 };
  const now = () => deviceNow() + reading().offsetMs;

  return {
    now,
    offsetMs: () => reading().offsetMs,

    /** The server read its clock between `sentAt` and now; an offset that allows for that stays. */
    observe(serverTime: number, sentAt: number) {
      const least = serverTime - deviceNow();
      const known = reading().offsetMs;
      const offsetMs = known >= least && known <= serverTime - sentAt ? known : least;
      void bestEffort(rows.put([[CLOCK_KEY, { offsetMs, lastHeard: serverTime }]]));
    },

    /** Later than all that the server has shown and than `lastQueued`, even if the clock jumps. */
    stamp: (lastQueued: string | undefined) =>
      new Date(
        nextStamp(now(), reading().lastHeard, lastQueued ? Date.parse(lastQueued) : 0),
      ).toISOString(),

    forget: () => rows.remove([CLOCK_KEY]),
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
