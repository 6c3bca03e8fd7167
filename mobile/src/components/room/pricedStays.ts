import type { Room } from "@lhf/domain/catalogue";
import { formatPesos } from "@lhf/domain/price";

/** A room's stays, shortest first, each with the day's price if it has one. */
export const pricedStays = ({ stayOptions, prices }: Room) =>
  [...stayOptions]
    .sort((a, b) => a.hours - b.hours)
    .map((stay) => {
      const price = prices.find(({ stayHours }) => stayHours === stay.hours);
      return { ...stay, amount: price && formatPesos(price.amountCents) };
    });
