import type { CityDate, Desire, Room, Venue } from "@lhf/domain/catalogue";
import { indexRooms, type RoomIndex } from "@lhf/domain/matching";
import type { Database } from "../../db/database";
import * as stored from "../../repositories/catalogueReads";
import { readEditsSince } from "../../repositories/recentEdits";
import { PriceBook, type DayPrices } from "./priceBook";

const ONE_MOMENT = { isolationLevel: "repeatable read", accessMode: "read only" } as const;

const inIdOrder = <Row extends { id: string }>(rows: Map<string, Row>) =>
  [...rows.values()].sort((a, b) => (a.id < b.id ? -1 : 1));

/**
 * The catalogue at `version`; its rooms' own `prices` are empty. A rating changes a room in place,
 * and an editor's save replaces the record's object.
 */
export class Snapshot {
  readonly venues = new Map<string, Venue>();
  readonly rooms = new Map<string, Room>();
  private readonly prices: PriceBook;
  private builtIndex?: RoomIndex;

  constructor(
    private readonly db: Database,
    public version: number,
    readonly demo: boolean,
    public desires: Desire[],
    venues: Venue[],
    rooms: stored.UnpricedRoom[],
  ) {
    this.hold(venues, rooms);
    this.prices = new PriceBook(db, rooms);
  }

  get index(): RoomIndex {
    return (this.builtIndex ??= indexRooms({
      venues: inIdOrder(this.venues),
      rooms: inIdOrder(this.rooms),
    }));
  }

  pricesOn(date: CityDate): Promise<DayPrices> {
    return this.prices.on(date);
  }

  withPrices(room: Room, day: DayPrices): Room {
    return { ...room, prices: day(room) };
  }

  /** Reads just the records that editors have saved since. False if that would not be enough. */
  async followEdits(): Promise<boolean> {
    if (this.prices.isDueForReload) return false;
    const fresh = await this.db.transaction(async (tx) => {
      const edits = await readEditsSince(tx, this.version);
      if (!edits) return undefined;
      const idsIn = (table: string) =>
        edits.records.filter((record) => record.table === table).map(({ id }) => id);
      const [venueIds, roomIds] = [idsIn("venues"), idsIn("rooms")];
      return {
        version: edits.version,
        desires: idsIn("desires").length > 0 ? await stored.readDesires(tx) : this.desires,
        venues: venueIds.length > 0 ? await stored.readVenues(tx, venueIds) : [],
        rooms: roomIds.length > 0 ? await stored.readRooms(tx, roomIds) : [],
        prices: roomIds.length > 0 ? await stored.readPricesOfRooms(tx, roomIds) : [],
      };
    }, ONE_MOMENT);
    if (!fresh) return false;

    this.version = fresh.version;
    this.desires = fresh.desires;
    this.hold(fresh.venues, fresh.rooms);
    this.prices.replace(fresh.rooms, fresh.prices);
    return true;
  }

  private hold(venues: Venue[], rooms: stored.UnpricedRoom[]) {
    for (const venue of venues) this.venues.set(venue.id, venue);
    for (const room of rooms) this.rooms.set(room.id, { ...room, prices: [] });
    this.builtIndex = undefined;
  }
}

export const loadSnapshot = (db: Database) =>
  db.transaction(async (tx) => {
    const { catalogueVersion, demo } = await stored.readInstallation(tx);
    const desires = await stored.readDesires(tx);
    const venues = await stored.readVenues(tx);
    return new Snapshot(db, catalogueVersion, demo, desires, venues, await stored.readRooms(tx));
  }, ONE_MOMENT);
