import { cityDate, MINUTE_MS } from "@lhf/domain/cityTime";
import { create } from "zustand";
import { onForeground } from "@/lib/foreground";

const useClockStore = create(() => ({ now: Date.now() }));

/** The time, renewed as each minute starts, so that "today" and "open" roll over on screen. */
export const useNow = () => useClockStore((clock) => clock.now);

export const useToday = () => useClockStore((clock) => cityDate(clock.now));

/** Returns the way to stop. */
export function runClock() {
  let timer: ReturnType<typeof setTimeout>;
  const advance = () => {
    const now = Date.now();
    useClockStore.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(advance, MINUTE_MS - (now % MINUTE_MS));
  };
  advance();
  const stopListening = onForeground(advance);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
