import type { Room, StayPrice } from "./catalogue";

/** The shortest stay's price. A longer stay never stands in for it. */
export function headlinePrice(room: Pick<Room, "stayOptions" | "prices">): StayPrice | undefined {
  let shortest = Infinity;
  for (const stay of room.stayOptions) shortest = Math.min(shortest, stay.hours);
  return room.prices.find((price) => price.stayHours === shortest);
}

const pesos = (digits: number) =>
  new Intl.NumberFormat("en-US", { minimumFractionDigits: digits, maximumFractionDigits: digits });
const WHOLE_PESOS = pesos(0);
const PESOS_AND_CENTS = pesos(2);

/** `$1,250` or `$1,250.50`, as Mexico writes it in either language. */
export const formatPesos = (amountCents: number) =>
  `$${(amountCents % 100 === 0 ? WHOLE_PESOS : PESOS_AND_CENTS).format(amountCents / 100)}`;

/** Reads a plain amount such as `1024.10` without floating point; anything else is `undefined`. */
export function pesosToCents(text: string): number | undefined {
  const match = /^(\d{1,7})(?:\.(\d{1,2}))?$/.exec(text);
  return match ? Number(match[1]) * 100 + Number((match[2] ?? "").padEnd(2, "0")) : undefined;
}
