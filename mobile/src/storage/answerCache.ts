/** The catalogue's answers, saved on the device for 24 hours. Losing one costs only a download. */
import { DAY_MS } from "@lhf/domain/cityTime";
import AsyncStorage from "@react-native-async-storage/async-storage";

const FORMAT_VERSION = 1;
const PREFIX = "cache.";
const INDEX_KEY = `${PREFIX}index`;
// Android reads at most 2 MB a row. It stores 6 MB in all, and a browser 5 MB.
const ROW_CHARS = 800_000;
const BUDGET_CHARS = 4_400_000;

type SavedAnswer = { name: string; savedAt: number; etag?: string; data: unknown };
type IndexEntry = Omit<SavedAnswer, "data"> & { chars: number };

/** Picks the names worth keeping, the most valuable first, from all names, the newest first. */
type KeepPolicy = (names: string[]) => string[];

export const isFresh = (savedAt: number, now: number) => Math.abs(now - savedAt) < DAY_MS;

const rowKeys = ({ name, chars }: IndexEntry) =>
  Array.from({ length: Math.ceil(chars / ROW_CHARS) }, (_, row) => `${PREFIX}${name}.${row}`);

/** Never inside an emoji: a phone stores each row as UTF-8, which cannot hold half of one. */
function rowStart(text: string, row: number) {
  const at = row * ROW_CHARS;
  return (text.codePointAt(at - 1) ?? 0) > 0xffff ? at + 1 : at;
}

const isEntry = (entry: IndexEntry | null) =>
  typeof entry?.name === "string" &&
  entry.chars <= BUDGET_CHARS &&
  isFresh(entry.savedAt, Date.now());

async function readIndex(): Promise<IndexEntry[]> {
  try {
    const index = JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? "{}");
    return index.version === FORMAT_VERSION ? index.entries.filter(isEntry) : [];
  } catch {
    return [];
  }
}

/** Makes `entries` the whole cache. */
async function keepOnly(entries: IndexEntry[]) {
  const wanted = new Set([INDEX_KEY, ...entries.flatMap(rowKeys)]);
  const keys = await AsyncStorage.getAllKeys();
  const unwanted = keys.filter((key) => key.startsWith(PREFIX) && !wanted.has(key));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify({ version: FORMAT_VERSION, entries }));
}

let lastJob: Promise<unknown> = Promise.resolve();

/** Runs storage jobs one at a time. A failed one leaves the cache smaller, never the app broken. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result | undefined> {
  const result = lastJob.then(job).catch(() => undefined);
  lastJob = result;
  return result;
}

/** Everything saved that is fresh, readable and passes `isSound`. The rest is erased. */
export async function readAnswers(isSound: (name: string, data: unknown) => boolean) {
  const answers: SavedAnswer[] = [];
  await inTurn(async () => {
    const sound: IndexEntry[] = [];
    for (const entry of await readIndex()) {
      const data: unknown = await AsyncStorage.multiGet(rowKeys(entry))
        .then((rows) => JSON.parse(rows.map(([, text]) => text).join("")))
        .catch(() => undefined);
      if (data === undefined || !isSound(entry.name, data)) continue;
      sound.push(entry);
      answers.push({ ...entry, data });
    }
    await keepOnly(sound);
  });
  return answers;
}

export const saveAnswer = ({ data, ...header }: SavedAnswer, keep: KeepPolicy) =>
  inTurn(async () => {
    const text = JSON.stringify(data);
    const added = { ...header, chars: text.length };
    const others = (await readIndex()).filter((entry) => entry.name !== added.name);
    const byName = new Map([added, ...others].map((entry) => [entry.name, entry]));

    const kept = new Set<IndexEntry>();
    let room = BUDGET_CHARS;
    for (const name of keep([...byName.keys()])) {
      const entry = byName.get(name);
      if (!entry || entry.chars > room) continue;
      room -= entry.chars;
      kept.add(entry);
    }

    // The index names an answer only once all its rows are written.
    const survivors = others.filter((entry) => kept.has(entry));
    await keepOnly(survivors);
    if (!kept.has(added)) return;
    const rows = rowKeys(added).map((key, row): [string, string] => [
      key,
      text.slice(rowStart(text, row), rowStart(text, row + 1)),
    ]);
    await AsyncStorage.multiSet(rows).then(
      () => keepOnly([added, ...survivors]),
      () => keepOnly(survivors),
    );
  });

/** Starts an unchanged answer's 24 hours again, without rewriting its rows. */
export const renewAnswer = (name: string, savedAt: number) =>
  inTurn(async () =>
    keepOnly(
      (await readIndex()).map((entry) => (entry.name === name ? { ...entry, savedAt } : entry)),
    ),
  );

export const clearAnswers = () => inTurn(() => keepOnly([]));

/** For what must not be lost: when storage is full, the cache gives up its space. */
export const makingRoomFor = (write: () => Promise<void>) =>
  write().catch(async () => {
    await clearAnswers();
    await write();
  });
