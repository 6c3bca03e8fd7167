/** The back office's lists, searched and paged in the catalogue's memory. */
import type { CityDate, Room, Venue } from "@lhf/domain/catalogue";
import { slugOf } from "@lhf/domain/catalogueRules";
import { cityDate } from "@lhf/domain/cityTime";
import {
  PAGE_SIZE,
  type Page,
  type RoomFilter,
  type RoomPage,
  type RoomRow,
  type VenueRow,
} from "@lhf/domain/editorApi";
import { resizedPhotoUrl } from "@lhf/domain/photos";
import { firstUnpricedDay, PRICE_WARNING_DAYS } from "@lhf/domain/priceWarning";
import { LRUCache } from "lru-cache";
import type { Context } from "../../context";
import { readPricedDays } from "../../repositories/editorRecords";
import type { Snapshot } from "../catalogue/snapshot";

type Search = { q: string; page: number };
type Searchable<Row> = { row: Row; words: string };

const byName = (a: { name: string }, b: { name: string }) => COLLATOR.compare(a.name, b.name);
const COLLATOR = new Intl.Collator("es", { numeric: true });

/** Every typed word must appear, whatever its case or accents. */
function matching<Entry extends { words: string }>(entries: Entry[], q: string) {
  const typed = slugOf(q).split("-");
  return entries.filter(({ words }) => typed.every((word) => words.includes(word)));
}

function pageOf<Row>(entries: Searchable<Row>[], wanted: number): Page<Row> {
  const page = Math.max(1, Math.min(wanted, Math.ceil(entries.length / PAGE_SIZE)));
  const items = entries.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(({ row }) => row);
  return { items, page, total: entries.length };
}

function venuesWithRooms({ venues, rooms }: Snapshot) {
  const held = new Map<string, { venue: Venue; rooms: Room[] }>();
  for (const venue of [...venues.values()].sort(byName)) held.set(venue.id, { venue, rooms: [] });
  for (const room of rooms.values()) held.get(room.venueId)?.rooms.push(room);
  return [...held.values()];
}

function venueEntries(snapshot: Snapshot): Searchable<VenueRow>[] {
  return venuesWithRooms(snapshot).map(
    ({ venue: { id, name, zone, addressText, openHours }, rooms }) => ({
      row: { id, name, zone, addressText, hasHours: openHours.length > 0, roomCount: rooms.length },
      words: slugOf(`${name} ${addressText} ${id}`),
    }),
  );
}

async function roomEntries({ db }: Context, snapshot: Snapshot, today: CityDate) {
  const pricedDays = new Map(
    (await readPricedDays(db, today, PRICE_WARNING_DAYS)).map(([id, hours, days]) => [
      `${id} ${hours}`,
      days,
    ]),
  );
  const unpricedDay = firstUnpricedDay(today);
  return venuesWithRooms(snapshot).flatMap(({ venue, rooms }) => {
    const venueWords = slugOf(venue.name);
    return rooms.sort(byName).map(({ id, name, active, stayOptions, photos: [cover] }) => {
      const stayHours = stayOptions.map((stay) => stay.hours);
      const priced = stayHours.map((hours) => pricedDays.get(`${id} ${hours}`) ?? 0);
      const row: RoomRow = {
        id,
        name,
        active,
        stayHours,
        venueName: venue.name,
        zone: venue.zone,
        cover: cover && resizedPhotoUrl(cover, "thumb"),
        unpricedFrom: active ? unpricedDay(priced, venue.openHours) : undefined,
      };
      return { row, venueId: venue.id, words: `${slugOf(`${name} ${id}`)}-${venueWords}` };
    });
  });
}

export function editorLists(context: Context) {
  const { catalogue, clock } = context;
  const venuesOfVersion = new LRUCache<number, Searchable<VenueRow>[], Snapshot>({
    max: 1,
    memoMethod: (_version, _stale, { context: snapshot }) => venueEntries(snapshot),
  });
  const roomsOfVersionAndDay = new LRUCache<
    string,
    Awaited<ReturnType<typeof roomEntries>>,
    [Snapshot, CityDate]
  >({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: [snapshot, today] }) =>
      roomEntries(context, snapshot, today),
  });

  // The editor's last save may have gone to another process.
  const latest = () => catalogue.refresh().then(() => catalogue.current);

  return {
    async venues({ q, page }: Search): Promise<Page<VenueRow>> {
      const snapshot = await latest();
      return pageOf(
        matching(venuesOfVersion.memo(snapshot.version, { context: snapshot }), q),
        page,
      );
    },

    async rooms({
      q,
      page,
      show,
      venueId,
    }: Search & { show: RoomFilter; venueId?: string }): Promise<RoomPage> {
      const snapshot = await latest();
      const today = cityDate(clock.now());
      const entries = await roomsOfVersionAndDay.forceFetch(`${snapshot.version} ${today}`, {
        context: [snapshot, today],
      });
      const all = matching(entries, q).filter((entry) => !venueId || entry.venueId === venueId);
      const runningOut = all.filter(({ row }) => row.unpricedFrom);
      const inactive = all.filter(({ row }) => !row.active);
      return {
        ...pageOf({ all, runningOut, inactive }[show], page),
        counts: { all: all.length, runningOut: runningOut.length, inactive: inactive.length },
      };
    },
  };
}
