import { addDays, cityDate, MINUTE_MS } from "@lhf/domain/cityTime";
import { sweepPhotos } from "../services/editor/photoSweep";
import type { Job } from "./scheduler";

const DAYS_HELD_AHEAD = 60;

/** Polling, unlike LISTEN, misses nothing over a lost connection and works through a pooler. */
export const followCatalogue: Job = {
  name: "follow the catalogue",
  everyMs: 500,
  run: ({ catalogue }) => catalogue.refresh(),
};

/** So that searches are still answered while PostgreSQL is away. */
export const holdPricesAhead: Job = {
  name: "hold prices ahead",
  everyMs: 1_000,
  firstAfterMs: 0,
  async run({ catalogue, clock, embedded }) {
    if (embedded) return;
    const { current } = catalogue;
    const today = cityDate(clock.now());
    for (let day = 0; day <= DAYS_HELD_AHEAD && catalogue.current === current; day++) {
      await current.pricesOn(addDays(today, day));
    }
  },
};

export const deleteUnusedPhotos: Job = {
  name: "delete unused photos",
  everyMs: 10 * MINUTE_MS,
  run: (context) => sweepPhotos(context, Date.now()),
};
