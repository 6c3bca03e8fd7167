import { addDays, cityDate } from "@lhf/domain/cityTime";
import type { Context } from "../context";
import { upsertPrices, upsertRooms, upsertVenues } from "../repositories/catalogueWrites";
import {
  FIXTURE_PRICED_DAYS,
  FIXTURE_ROOMS,
  FIXTURE_VENUES,
  fixtureCents,
  type FixtureRoom,
} from "./fixtureCatalogue";

const STAYS = [4, 12].map((hours) => ({ hours, label: `${hours} h` }));

function pricesOf(room: FixtureRoom, today: string) {
  const days = Array.from({ length: FIXTURE_PRICED_DAYS + 2 }, (_, at) => at - 1);
  return days
    .filter((day) => !room.unpricedDays?.includes(day))
    .flatMap((day) =>
      STAYS.map(({ hours }) => ({
        roomId: room.id,
        date: addDays(today, day),
        stayHours: hours,
        amountCents: fixtureCents(room, day, hours),
      })),
    );
}

/** Writes the fixture venues, rooms and prices, with no photos and no ratings. */
export async function seedFixtures(
  { db, clock, catalogue }: Context,
  photoIdsOf: (room: FixtureRoom) => string[] = () => [],
) {
  const today = cityDate(clock.now());
  await db.transaction(async (tx) => {
    await upsertVenues(tx, FIXTURE_VENUES);
    await upsertRooms(
      tx,
      FIXTURE_ROOMS.map((room) => ({
        ...room,
        photoIds: photoIdsOf(room),
        stayOptions: STAYS,
        active: !room.inactive,
      })),
    );
    await upsertPrices(
      tx,
      FIXTURE_ROOMS.flatMap((room) => pricesOf(room, today)),
    );
  });
  await catalogue.refresh();
}
