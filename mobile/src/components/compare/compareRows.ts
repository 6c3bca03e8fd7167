import type { CityDate } from "@lhf/domain/catalogue";
import { weekdayOf } from "@lhf/domain/cityTime";
import type { Listing } from "@lhf/domain/matching";
import type { TFunction } from "i18next";
import type { ListingFacts } from "@/components/catalogue/listingFacts";
import { pricedStays } from "@/components/room/pricedStays";
import { formatHours } from "@/i18n/format";
import type { Tone } from "@/components/ui/tones";

export type Compared = Listing & { facts: ListingFacts };

/** `value` is what the eye compares along the row. */
export type Cell = { value?: string; isStarred?: boolean; note?: string; noteTone?: Tone };

export type Row = { title: string; isPrice?: boolean; cellOf: (compared: Compared) => Cell };

function stayCell({ room }: Compared): Cell {
  const [shortest, ...longer] = pricedStays(room);
  const offers = longer.map(({ hours, amount }) =>
    amount ? `${hours}\u00a0h: ${amount}` : `${hours}\u00a0h`,
  );
  return { value: shortest && `${shortest.hours} h`, note: offers.join("\n") };
}

type Setting = { date: CityDate; isToday: boolean; hasPosition: boolean };

/** "Open now" beside a later day's hours would read as a promise about that day. */
function hoursCell(t: TFunction, { venue, facts: { open } }: Compared, setting: Setting): Cell {
  if (venue.openHours.length === 0) return { note: open.label };
  const value = formatHours(t, venue, weekdayOf(setting.date));
  if (!setting.isToday) return { value };
  const note = t(open.tone === "open" ? "compare.openNow" : "compare.closedNow");
  return { value, note, noteTone: open.tone };
}

/** The lines of the table. Without a position there is none for distance. */
export function compareRows(t: TFunction, setting: Setting): Row[] {
  const distance: Row = {
    title: t("compare.distance"),
    cellOf: ({ facts }) => ({ value: facts.distance, note: facts.zone }),
  };
  return [
    {
      title: t("compare.price"),
      isPrice: true,
      cellOf: ({ facts }) => ({ value: facts.price?.amount, note: facts.missingPrice }),
    },
    { title: t("compare.stay"), cellOf: stayCell },
    { title: t("room.hours"), cellOf: (compared) => hoursCell(t, compared, setting) },
    ...(setting.hasPosition ? [distance] : []),
    {
      title: t("compare.rating"),
      cellOf: ({ facts: { rating, unrated } }) =>
        rating
          ? {
              value: rating.average,
              isStarred: true,
              note: t("rating.count", { count: rating.count }),
            }
          : { value: unrated },
    },
  ];
}
