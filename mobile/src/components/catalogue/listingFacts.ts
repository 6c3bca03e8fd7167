import type { CityDate } from "@lhf/domain/catalogue";
import { formatDistance, haversineKm, type Point } from "@lhf/domain/distance";
import type { Listing } from "@lhf/domain/matching";
import { formatPesos, headlinePrice } from "@lhf/domain/price";
import type { TFunction } from "i18next";
import type { PriceStatus } from "@/hooks/useDay";
import { openBadge } from "./openBadge";

export type Viewpoint = {
  origin: Point | null;
  now: number;
  prices: PriceStatus;
  /** The day chosen, if any. */
  date?: CityDate;
};

const MISSING_PRICE = {
  known: "catalogue.noPrice",
  unsaved: "catalogue.priceNotSaved",
  loading: "common.loading",
} as const;

/** Everything that a card says about a room, in words. */
export function listingFacts(
  t: TFunction,
  { room, venue }: Listing,
  { origin, now, prices, date }: Viewpoint,
) {
  const headline = headlinePrice(room);
  const price = headline && {
    amount: formatPesos(headline.amountCents),
    hours: headline.stayHours,
  };
  const rating =
    room.ratingCount > 0
      ? { average: room.ratingAvg.toFixed(1), count: room.ratingCount }
      : undefined;
  const open = openBadge(t, venue, now, date);
  const zone = t(`catalogue.zones.${venue.zone}`);
  const distance = origin ? formatDistance(haversineKm(origin, venue)) : undefined;
  const missingPrice = price ? "" : t(MISSING_PRICE[prices]);
  const unrated = rating ? "" : t("catalogue.unrated");
  const sentence = [
    room.name,
    venue.name,
    zone,
    price ? t("catalogue.priceSpoken", price) : missingPrice,
    rating ? t("catalogue.ratingSpoken", rating) : unrated,
    distance,
    open.label,
  ]
    .filter(Boolean)
    .join(", ");
  return {
    price,
    missingPrice,
    isPriceLoading: prices === "loading",
    rating,
    unrated,
    open,
    zone,
    distance,
    sentence,
  };
}

export type ListingFacts = ReturnType<typeof listingFacts>;
