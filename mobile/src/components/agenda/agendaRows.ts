import { agendaStateAt, plannedInstant } from "@lhf/domain/agenda";
import type { CityDate } from "@lhf/domain/catalogue";
import { cityDate } from "@lhf/domain/cityTime";
import type { AgendaEntry } from "@lhf/domain/member";
import type { Shown } from "@/sync/overlay";

export type AgendaRow = { key: string } & (
  | { kind: "earlier" }
  | { kind: "day"; date: CityDate }
  | { kind: "entry"; entry: Shown<AgendaEntry> }
);

const dateOf = (entry: AgendaEntry) => cityDate(plannedInstant(entry));

const byDay = (entries: AgendaEntry[]) =>
  entries.flatMap((entry, at): AgendaRow[] => {
    const date = dateOf(entry);
    const previous = entries[at - 1];
    const row = { kind: "entry", key: entry.id, entry } as const;
    return previous && dateOf(previous) === date ? [row] : [{ kind: "day", key: date, date }, row];
  });

/**
 * The days to come in order, then the earlier ones, latest first. Last night stays on top while
 * one of its visits is still under way.
 */
export function agendaRows(earliestFirst: AgendaEntry[], now: number): AgendaRow[] {
  const today = cityDate(now);
  const next = earliestFirst.find((entry) => agendaStateAt(entry, now) === "planned");
  const firstDay = next && dateOf(next) < today ? dateOf(next) : today;
  const coming = byDay(earliestFirst.filter((entry) => dateOf(entry) >= firstDay));
  const earlier = byDay(earliestFirst.filter((entry) => dateOf(entry) < firstDay).reverse());
  return earlier.length > 0 ? [...coming, { kind: "earlier", key: "earlier" }, ...earlier] : coming;
}
