import type { KeyValueStorage } from "./ports";

export const ROW_PREFIX = "member/";
const FORMAT_VERSION = 1;

type Row = { text: string; value: unknown };

const encode = (value: unknown) => JSON.stringify({ version: FORMAT_VERSION, value });

/** A row that is damaged, or from a later release, is left in storage but not read. */
function decode(text: string): unknown {
  try {
    const row = JSON.parse(text) as { version: number; value: unknown };
    return row.version === FORMAT_VERSION ? row.value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * The stored rows, mirrored in memory. Every change and every record is a row of its own, so that
 * tabs never overwrite each other and a write costs the same however much is stored.
 * Writes show in the mirror at once and reach storage in order.
 */
export function createRows(storage: KeyValueStorage) {
  const mirror = new Map<string, Row>();
  const writesInFlight = new Map<string, number>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async function write(keys: string[], work: () => Promise<void>) {
    if (keys.length === 0) return;
    for (const key of keys) writesInFlight.set(key, (writesInFlight.get(key) ?? 0) + 1);
    await inTurn(() =>
      work().finally(() => {
        for (const key of keys) {
          const left = writesInFlight.get(key)! - 1;
          if (left > 0) writesInFlight.set(key, left);
          else writesInFlight.delete(key);
        }
      }),
    );
  }

  const keysUnder = (prefix: string) => [...mirror.keys()].filter((key) => key.startsWith(prefix));

  return {
    keysUnder,

    get: <Value>(key: string) => mirror.get(key)?.value as Value | undefined,

    /** The readable rows under `prefix`, by the rest of their keys. */
    under<Value>(prefix: string) {
      const found = new Map<string, Value>();
      for (const [key, { value }] of mirror) {
        if (value !== undefined && key.startsWith(prefix)) {
          found.set(key.slice(prefix.length), value as Value);
        }
      }
      return found;
    },

    put(entries: Iterable<readonly [string, unknown]>) {
      const changed: [string, string][] = [];
      for (const [key, value] of entries) {
        const text = encode(value);
        if (mirror.get(key)?.text === text) continue;
        mirror.set(key, { text, value });
        changed.push([key, text]);
      }
      return write(
        changed.map(([key]) => key),
        () => storage.multiSet(changed),
      );
    },

    remove(keys: string[]) {
      for (const key of keys) mirror.delete(key);
      return write(keys, () => storage.multiRemove(keys));
    },

    /** Reads `only` these rows again, or all of them, as another tab may have changed them. */
    reload: (only?: string[]) =>
      inTurn(async () => {
        const keys = only ?? [...new Set([...(await storage.getAllKeys()), ...mirror.keys()])];
        const ours = keys.filter((key) => key.startsWith(ROW_PREFIX));
        if (ours.length === 0) return;
        for (const [key, text] of await storage.multiGet(ours)) {
          if (writesInFlight.has(key) || mirror.get(key)?.text === text) continue;
          if (text === null) mirror.delete(key);
          else mirror.set(key, { text, value: decode(text) });
        }
      }),
  };
}

export type Rows = ReturnType<typeof createRows>;

/** For rows that the server can give again: a full device then only costs their offline copy. */
export const bestEffort = (write: Promise<unknown>) => write.catch(() => undefined);
