import { setImmediate } from "node:timers/promises";
import type { CityDate } from "@lhf/domain/catalogue";
import { formatPesos } from "@lhf/domain/price";
import type { Database } from "../../db/database";
import { countStayPrices, readPriceSeries, type Stay } from "../../repositories/catalogueSheets";
import type { PriceKey, RoomRecord } from "../../repositories/catalogueWrites";
import type { Findings } from "../findings";
import { priceKey, seriesKey, type PriceSeries } from "../read/prices";
import { placeOf } from "../read/row";
import type { PlannedRooms } from "./rooms";
import { noChanges } from "./table";

const PRICES_PER_QUERY = 5_000;

const offers = (room: RoomRecord, hours: number) =>
  room.stayOptions.some((stay) => stay.hours === hours);

function isOffered(series: PriceSeries, rooms: PlannedRooms, { problems }: Findings) {
  const { roomId, stayHours: hours, origin } = series;
  if (rooms.flawedIds.has(roomId)) return false;
  const room = rooms.after.get(roomId);
  if (room && offers(room, hours)) return true;
  if (!room) problems.add(placeOf(origin, "room_id"), "unknown_room", { value: roomId });
  else problems.add(placeOf(origin, "stay_hours"), "stay_not_offered", { room: roomId, hours });
  return false;
}

function* inBatches(all: PriceSeries[]) {
  let batch: PriceSeries[] = [];
  let prices = 0;
  for (const series of all) {
    batch.push(series);
    if ((prices += series.days.size) < PRICES_PER_QUERY) continue;
    yield batch;
    [batch, prices] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

function spanOf(batch: PriceSeries[]) {
  let [from, until] = ["9999", "0000"];
  for (const { days } of batch) {
    for (const date of days.keys()) {
      if (date < from) from = date;
      if (date > until) until = date;
    }
  }
  return { from, until };
}

export type PriceWrites = { series: PriceSeries; added: CityDate[]; changed: CityDate[] };

export class PlannedPrices {
  readonly counts = noChanges();
  readonly writes: PriceWrites[] = [];
  readonly removals: PriceKey[] = [];
  /** Stays that their rooms no longer offer, whose prices go with them. */
  readonly droppedStays: Stay[] = [];

  constructor(
    private readonly db: Database,
    private readonly storedRooms: Map<string, RoomRecord>,
    private readonly findings: Findings,
  ) {}

  async dropStays(rooms: PlannedRooms) {
    const dropped = rooms.writes.flatMap((room) =>
      (this.storedRooms.get(room.id)?.stayOptions ?? [])
        .filter(({ hours }) => !offers(room, hours))
        .map(({ hours }) => ({ roomId: room.id, stayHours: hours })),
    );
    for (const { count, ...stay } of await countStayPrices(this.db, dropped)) {
      const params = { key: stay.roomId, hours: stay.stayHours, count };
      this.findings.clears.add(
        rooms.place(stay.roomId, "stay_hours"),
        "stay_prices_cleared",
        params,
      );
      this.counts.removed += count;
      this.droppedStays.push(stay);
    }
  }

  async compare(
    book: Map<string, PriceSeries>,
    rooms: PlannedRooms,
    progress: (done: number, total: number) => void,
  ) {
    const offered = [...book.values()].filter((series) => isOffered(series, rooms, this.findings));
    let done = 0;
    for (const batch of inBatches(offered)) {
      const known = batch.filter(({ roomId }) => this.storedRooms.has(roomId));
      const stored = await readPriceSeries(this.db, known, spanOf(known));
      const byKey = new Map(stored.map((one) => [seriesKey(one.roomId, one.stayHours), one.days]));
      for (const series of batch) {
        this.#compareDays(series, new Map(byKey.get(seriesKey(series.roomId, series.stayHours))));
      }
      progress((done += batch.length), offered.length);
      await setImmediate();
    }
  }

  #compareDays(series: PriceSeries, stored: Map<CityDate, number>) {
    const { clears, changes, notices } = this.findings;
    const writes: PriceWrites = { series, added: [], changed: [] };
    this.writes.push(writes);
    for (const [date, price] of series.days) {
      const was = stored.get(date);
      if (price.cents === was) this.counts.unchanged++;
      else if (price.cents !== null) {
        const fate = was === undefined ? "added" : "changed";
        writes[fate].push(date);
        this.counts[fate]++;
        if (was === undefined || changes.skipsNext()) continue;
        const amounts = { from: formatPesos(was), to: formatPesos(price.cents) };
        changes.add(placeOf(price, "amount"), "changed", {
          key: priceKey(series, date),
          ...amounts,
        });
      } else if (was === undefined) notices.add(placeOf(price, "amount"), "no_amount");
      else {
        this.counts.removed++;
        this.removals.push({ roomId: series.roomId, stayHours: series.stayHours, date });
        if (clears.skipsNext()) continue;
        const params = { key: priceKey(series, date), from: formatPesos(was) };
        clears.add(placeOf(price, "amount"), "cleared", params);
      }
    }
  }
}
