/** Catalogue queries: revalidated by ETag, saved on the device, and shown at once at launch. */
import { addDays, cityDate, DAY_MS } from "@lhf/domain/cityTime";
import { queryOptions } from "@tanstack/react-query";
import { readAnswers, renewAnswer, saveAnswer } from "@/storage/answerCache";
import { isDayCatalogue, isDesireList, isRoomOnDay, type Check } from "./answerShapes";
import { ApiError, request } from "./client";
import { queryClient } from "./queryClient";

/** How many answers of each kind are kept, in order of value when space is short. */
const KINDS = {
  desires: { keep: 1, isSound: isDesireList },
  day: { keep: 4, isSound: isDayCatalogue },
  room: { keep: 20, isSound: isRoomOnDay },
} satisfies Record<string, { keep: number; isSound: Check }>;
type Kind = keyof typeof KINDS;

export const CATALOGUE = "catalogue";
const RETRY_EVERY_MS = 15_000;

const kindOf = (name: string) => name.split("/")[0] as Kind;
const keyOf = (name: string) => [CATALOGUE, kindOf(name), name];
const etags = new Map<string, string | undefined>();

function namesToKeep(newestFirst: string[]) {
  const today = cityDate(Date.now());
  const pinned = [today, addDays(today, 1)].map((date) => `day/${date}`);
  const ranked = [...new Set([...pinned, ...newestFirst])].filter((name) =>
    newestFirst.includes(name),
  );
  return Object.entries(KINDS).flatMap(([kind, { keep }]) =>
    ranked.filter((name) => kindOf(name) === kind).slice(0, keep),
  );
}

/** Memory holds no more than storage would, apart from what is on screen. */
function forgetSurplus(justLoaded: string) {
  const held = queryClient
    .getQueryCache()
    .findAll({ queryKey: [CATALOGUE] })
    .filter((query) => query.state.data && query.state.fetchStatus === "idle")
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const kept = namesToKeep([justLoaded, ...held.map((query) => String(query.queryKey[2]))]);
  for (const query of held) {
    const surplus = !kept.includes(String(query.queryKey[2])) && query.getObserversCount() === 0;
    if (surplus) queryClient.getQueryCache().remove(query);
  }
}

/** For an answer changed on the device: the server may return to what its ETag stood for. */
export const forgetEtag = (name: string) => void etags.delete(name);

export function saveLater(name: string, data: unknown, savedAt: number) {
  const etag = etags.get(name);
  // After the paint: turning a day into text takes longer than a frame.
  setTimeout(() => void saveAnswer({ name, savedAt, etag, data }, namesToKeep), 100);
}

async function revalidate<Answer>(name: string, url: string, amend: (answer: Answer) => Answer) {
  const held = queryClient.getQueryData<Answer>(keyOf(name));
  const etag = held && etags.get(name);
  const response = await request<Answer>({
    url,
    headers: etag ? { "If-None-Match": etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304 && held) {
    void renewAnswer(name, Date.now());
    return queryClient.getQueryData<Answer>(keyOf(name)) ?? held;
  }
  if (!KINDS[kindOf(name)].isSound(response.data)) throw new ApiError(0, "offline");
  const answer = amend(response.data);
  etags.set(name, answer === response.data ? response.headers.etag : undefined);
  saveLater(name, answer, Date.now());
  forgetSurplus(name);
  return answer;
}

/** `name` is a kind, then whatever tells its answers apart: `day/2027-01-06`. */
export const savedQuery = <Answer>(
  name: Kind | `${Kind}/${string}`,
  url: string,
  amend: (answer: Answer) => Answer = (answer) => answer,
) =>
  queryOptions({
    queryKey: keyOf(name),
    queryFn: () => revalidate(name, url, amend),
    // The ETag has already said whether anything changed.
    structuralSharing: false,
    refetchInterval: ({ state }) => (state.data && state.error ? RETRY_EVERY_MS : false),
  });

export async function restoreSavedQueries() {
  queryClient.setQueryDefaults([CATALOGUE], { gcTime: DAY_MS });
  const answers = await readAnswers((name, data) => KINDS[kindOf(name)]?.isSound(data));
  for (const { name, data, etag, savedAt } of answers) {
    etags.set(name, etag);
    queryClient.setQueryData(keyOf(name), data, { updatedAt: savedAt });
  }
  await queryClient.invalidateQueries({ queryKey: [CATALOGUE], refetchType: "none" });
}
