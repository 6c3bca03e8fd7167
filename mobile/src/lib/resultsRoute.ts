import type { CityDate } from "@lhf/domain/catalogue";
import { isCityDate } from "@lhf/domain/cityTime";
import { splitDesireIds } from "@lhf/domain/desires";
import { pesosToCents } from "@lhf/domain/price";

export const CHOSEN_ORDERS = ["distance", "price", "rating"] as const;
export type ChosenOrder = (typeof CHOSEN_ORDERS)[number];

/** The part of a search that lives in the route. */
export type RouteSearch = {
  desires: readonly string[];
  /** Absent, the search follows today across midnight. */
  date: CityDate | undefined;
  order: ChosenOrder;
  openNow: boolean;
  maxPriceCents: number | null;
};

export type RouteParams = Partial<
  Record<"desires" | "date" | "order" | "open" | "maxPrice", string | string[]>
>;

/** A repeated parameter arrives as an array. */
export const textOf = (param: string | string[] | undefined) =>
  param === undefined ? "" : String(param);

export function readSearch(params: RouteParams, today: CityDate): RouteSearch {
  const date = textOf(params.date);
  return {
    desires: splitDesireIds(textOf(params.desires)),
    date: isCityDate(date) && date >= today ? date : undefined,
    order: CHOSEN_ORDERS.find((order) => order === params.order) ?? "distance",
    openNow: params.open === "1",
    maxPriceCents: pesosToCents(textOf(params.maxPrice)) ?? null,
  };
}

/** Defaults are left out, so a link stays short. */
export const writeSearch = ({ desires, date, order, openNow, maxPriceCents }: RouteSearch) => ({
  desires: desires.join(",") || undefined,
  date,
  order: order === "distance" ? undefined : order,
  open: openNow ? "1" : undefined,
  maxPrice: maxPriceCents === null ? undefined : String(maxPriceCents / 100),
});
