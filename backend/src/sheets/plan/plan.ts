import type { ImportProgress } from "@lhf/domain/importReport";
import type { Database } from "../../db/database";
import { readDesires, readInstallation, readVenues } from "../../repositories/catalogueReads";
import { readRoomRecords } from "../../repositories/catalogueSheets";
import type { Findings } from "../findings";
import type { Drafts } from "../read/drafts";
import type { ImportPhotos } from "../read/photos";
import { planDesires } from "./desires";
import { PlannedPrices } from "./prices";
import { planRooms } from "./rooms";
import { planVenues } from "./venues";

export type Plan = Awaited<ReturnType<typeof planImport>>;

/** What the drafts would change. The demo counts as an empty catalogue, since it would go. */
export async function planImport(
  db: Database,
  drafts: Drafts,
  photos: ImportPhotos["byName"],
  findings: Findings,
  progress: (progress: ImportProgress) => void,
) {
  const { demo, catalogueVersion } = await readInstallation(db);
  const desires = planDesires(drafts.desires, await readDesires(db), findings);
  const venues = planVenues(drafts.venues, demo ? [] : await readVenues(db), findings);
  const storedRooms = demo ? [] : await readRoomRecords(db);
  const rooms = planRooms(drafts.rooms, storedRooms, { desires, venues, photos }, findings);

  const prices = new PlannedPrices(
    db,
    new Map(storedRooms.map((room) => [room.id, room])),
    findings,
  );
  await prices.dropStays(rooms);
  await prices.compare(drafts.prices, rooms, (done, total) =>
    progress({ phase: "comparing", done, total }),
  );
  return { demo, catalogueVersion, findings, desires, venues, rooms, prices };
}
