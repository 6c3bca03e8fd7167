import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { MAX_ROOMS } from "@lhf/domain/catalogue";
import { CATALOGUE_LIMITS, slugOf } from "@lhf/domain/catalogueRules";
import type { ChangeCounts } from "@lhf/domain/importReport";
import { Flaw, type Findings } from "../findings";
import type { Cells } from "../layout";
import type { Draft } from "../read/records";
import { placeOf, type Origin } from "../read/row";

export const noChanges = (): ChangeCounts => ({ added: 0, changed: 0, removed: 0, unchanged: 0 });

const HASH_LENGTH = 6;

/** A readable id that depends on nothing but `name` and `identity`. */
export function derivedId(name: string, identity: string) {
  const hash = createHash("sha256").update(identity).digest("hex").slice(0, HASH_LENGTH);
  const stem = slugOf(name).slice(0, CATALOGUE_LIMITS.idLength - HASH_LENGTH - 1);
  return slugOf(`${stem}-${hash}`);
}

/** Records by each of the keys that they go by. */
export function indexBy<Item>(items: Iterable<Item>, keysOf: (item: Item) => string[]) {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      if (!index.get(key)?.push(item)) index.set(key, [item]);
    }
  }
  return index;
}

/** All that the sheets say of one record. */
export class Entry<Values extends object> {
  readonly values: Partial<Values> = {};
  flawed = false;
  readonly #origins = new Map<keyof Values, Origin>();

  constructor(
    readonly id: string,
    private readonly origin: Origin,
    private readonly findings: Findings,
  ) {}

  take({ origin, values, flawed }: Draft<Values>) {
    this.flawed ||= flawed;
    for (const field of Object.keys(values) as (keyof Values & string)[]) {
      if (values[field] === undefined) continue;
      const earlier = this.#origins.get(field);
      if (!earlier) {
        this.values[field] = values[field];
        this.#origins.set(field, origin);
      } else if (!isDeepStrictEqual(this.values[field], values[field])) {
        const other = { sheet: earlier.layout.name, row: earlier.row };
        this.findings.problems.add(placeOf(origin, field), "conflict", { key: this.id, ...other });
        this.flawed = true;
      }
    }
  }

  place(field?: string) {
    return placeOf(this.#origins.get(field as keyof Values) ?? this.origin, field);
  }

  refuse(field: keyof Values & string, { code, params }: Flaw): undefined {
    this.findings.problems.add(this.place(field), code, params);
    this.flawed = true;
  }

  /** Reports each of these that a new record lacks. */
  needs(...fields: (keyof Values & string)[]) {
    for (const name of fields.filter((field) => this.values[field] === undefined)) {
      this.refuse(name, new Flaw("required_for_new", { key: this.id, name }));
    }
  }
}

/** The desires, venues or rooms as they would be after the import. */
export class PlannedTable<Item extends { id: string }, Values extends object> {
  readonly after: Map<string, Item>;
  readonly writes: Item[] = [];
  readonly counts = noChanges();
  /** Ids whose rows have problems. What refers to them is not reported on top of that. */
  readonly flawedIds = new Set<string>();
  readonly #entries = new Map<string, Entry<Values>>();
  readonly #byLowerCase: Map<string, string>;

  constructor(
    stored: readonly Item[],
    private readonly cellsOf: (item: Item) => Cells,
    private readonly findings: Findings,
  ) {
    this.after = new Map(stored.map((item) => [item.id, item]));
    this.#byLowerCase = new Map(stored.map(({ id }) => [id.toLowerCase(), id]));
  }

  /** A spreadsheet likes to capitalise a cell, which must not make a second record. */
  #idMeantBy(typed: string) {
    if (this.after.has(typed)) return typed;
    return this.#byLowerCase.get(typed.toLowerCase()) ?? typed;
  }

  take(typedId: string, draft: Draft<Values>) {
    const id = this.#idMeantBy(typedId);
    if (!this.#entries.has(id)) this.#entries.set(id, new Entry(id, draft.origin, this.findings));
    this.#entries.get(id)!.take(draft);
  }

  place(id: string, field: keyof Values & string) {
    return this.#entries.get(id)!.place(field);
  }

  /** `build` lays an entry over the stored record, or refuses the entry. */
  settle(build: (entry: Entry<Values>, before: Item | undefined) => Item | undefined) {
    for (const entry of this.#entries.values()) {
      const before = this.after.get(entry.id);
      const item = entry.flawed ? undefined : build(entry, before);
      if (!item || entry.flawed) {
        this.flawedIds.add(entry.id);
        continue;
      }
      if (!before) this.findings.changes.add(entry.place(), "added", { key: entry.id });
      const fate = !before ? "added" : this.#compare(entry, before, item) ? "changed" : "unchanged";
      this.counts[fate]++;
      if (fate === "unchanged") continue;
      this.after.set(entry.id, item);
      this.writes.push(item);
    }
    if (this.counts.added > 0 && this.after.size > MAX_ROOMS) {
      this.findings.problems.add({}, "too_many_records", { limit: MAX_ROOMS });
    }
  }

  #compare(entry: Entry<Values>, before: Item, item: Item) {
    const [was, now] = [this.cellsOf(before), this.cellsOf(item)];
    const fields = Object.keys(now).filter((field) => was[field] !== now[field]);
    for (const field of fields) {
      const params = { key: entry.id, from: was[field] === "" ? "—" : was[field]! };
      if (entry.values[field as keyof Values] === null) {
        this.findings.clears.add(entry.place(field), "cleared", params);
      } else {
        const to = now[field] === "" ? "—" : now[field]!;
        this.findings.changes.add(entry.place(field), "changed", { ...params, to });
      }
    }
    return fields.length > 0;
  }
}
