import type { CityDate, Desire, Room, Venue } from "@lhf/domain/catalogue";
import { indexRooms, type RoomIndex } from "@lhf/domain/matching";
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database";
import * as stored from "../../repositories/catalogueReads";

const DAYS_KEPT = 200;
const NO_PRICE = -1;

/** Amounts in cents, one slot for each stay of each room. */
export type DayPrices = Int32Array;

/** One version of the catalogue. Only its ratings change; its rooms' own `prices` are empty. */
export class Snapshot {
  readonly venues: Map<string, Venue>;
  readonly rooms: Map<string, Room>;
  readonly index: RoomIndex;
  private readonly firstSlot = new Map<string, number>();
  private slots = 0;

  private readonly days = new LRUCache<CityDate, DayPrices>({
    max: DAYS_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: async (date) => this.pack(await stored.readPricesOn(this.db, date)),
  });

  constructor(
    private readonly db: Database,
    readonly version: number,
    readonly demo: boolean,
    readonly desires: Desire[],
    venues: Venue[],
    unpriced: stored.UnpricedRoom[],
  ) {
    const rooms = unpriced.map((room): Room => ({ ...room, prices: [] }));
    this.venues = new Map(venues.map((venue) => [venue.id, venue]));
    this.rooms = new Map(rooms.map((room) => [room.id, room]));
    this.index = indexRooms({ venues, rooms });
    for (const room of rooms) {
      this.firstSlot.set(room.id, this.slots);
      this.slots += room.stayOptions.length;
    }
  }

  pricesOn(date: CityDate): Promise<DayPrices> {
    return this.days.forceFetch(date);
  }

  withPrices(room: Room, day: DayPrices): Room {
    const first = this.firstSlot.get(room.id)!;
    const prices = room.stayOptions
      .map((stay, at) => ({ stayHours: stay.hours, amountCents: day[first + at]! }))
      .filter((price) => price.amountCents !== NO_PRICE);
    return { ...room, prices };
  }

  /** A price for a stay that the room no longer offers is left out. */
  private pack(prices: stored.PriceOfDay[]): DayPrices {
    const day = new Int32Array(this.slots).fill(NO_PRICE);
    for (const [roomId, hours, amountCents] of prices) {
      const at =
        this.rooms.get(roomId)?.stayOptions.findIndex((stay) => stay.hours === hours) ?? -1;
      if (at >= 0) day[this.firstSlot.get(roomId)! + at] = amountCents;
    }
    return day;
  }
}

export const loadSnapshot = (db: Database) =>
  db.transaction(
    async (tx) => {
      const { catalogueVersion, demo } = await stored.readInstallation(tx);
      const desires = await stored.readDesires(tx);
      const venues = await stored.readVenues(tx);
      return new Snapshot(db, catalogueVersion, demo, desires, venues, await stored.readRooms(tx));
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
