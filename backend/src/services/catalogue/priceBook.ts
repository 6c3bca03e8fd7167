import type { CityDate, Room, StayOption, StayPrice } from "@lhf/domain/catalogue";
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database";
import { readPricesOn, type PriceOfDay } from "../../repositories/catalogueReads";
import type { PriceRecord } from "../../repositories/catalogueWrites";

const DAYS_KEPT = 200;
const EDITED_ROOMS_KEPT = 300;
const NO_PRICE = -1;

type RoomStays = Pick<Room, "id" | "stayOptions">;

/** Gives a room's prices on one day. */
export type DayPrices = (room: RoomStays) => StayPrice[];

const priceKey = (date: CityDate, stayHours: number) => `${date} ${stayHours}`;

/**
 * Prices in memory. A day is read when first asked for, and packed with one slot for each stay of
 * each room. An edited room's prices are held apart, so that an edit spoils no packed day.
 */
export class PriceBook {
  private readonly places = new Map<string, { first: number; stays: StayOption[] }>();
  private readonly edited = new Map<string, Map<string, number>>();
  private slots = 0;

  private readonly days = new LRUCache<CityDate, Int32Array>({
    max: DAYS_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: async (date) => this.pack(await readPricesOn(this.db, date)),
  });

  constructor(
    private readonly db: Database,
    rooms: RoomStays[],
  ) {
    for (const { id, stayOptions } of rooms) {
      this.places.set(id, { first: this.slots, stays: stayOptions });
      this.slots += stayOptions.length;
    }
  }

  /** Edited rooms take far more memory than packed ones. */
  get isDueForReload() {
    return this.edited.size >= EDITED_ROOMS_KEPT;
  }

  async on(date: CityDate): Promise<DayPrices> {
    const packed = await this.days.forceFetch(date);
    return ({ id, stayOptions }) => {
      const edited = this.edited.get(id);
      const amountOf = (stayHours: number, at: number) =>
        edited ? edited.get(priceKey(date, stayHours)) : packed[this.places.get(id)!.first + at];
      return stayOptions
        .map(({ hours }, at) => ({
          stayHours: hours,
          amountCents: amountOf(hours, at) ?? NO_PRICE,
        }))
        .filter((price) => price.amountCents !== NO_PRICE);
    };
  }

  /** `prices` is every price that these rooms now have. */
  replace(rooms: RoomStays[], prices: PriceRecord[]) {
    for (const { id } of rooms) this.edited.set(id, new Map());
    for (const { roomId, date, stayHours, amountCents } of prices) {
      this.edited.get(roomId)!.set(priceKey(date, stayHours), amountCents);
    }
  }

  /** A price for a stay that the room does not offer is left out. */
  private pack(prices: PriceOfDay[]) {
    const day = new Int32Array(this.slots).fill(NO_PRICE);
    for (const [roomId, hours, amountCents] of prices) {
      const place = this.places.get(roomId);
      const at = place?.stays.findIndex((stay) => stay.hours === hours) ?? -1;
      if (place && at >= 0) day[place.first + at] = amountCents;
    }
    return day;
  }
}
