import type {
  CityDate,
  DayCatalogue,
  Desire,
  RatingSummary,
  Room,
  RoomOnDay,
} from "@lhf/domain/catalogue";
import { queryOptions } from "@tanstack/react-query";
import { isDayCatalogue } from "./answerShapes";
import { ApiError, request } from "./client";
import { queryClient } from "./queryClient";
import { CATALOGUE, forgetEtag, savedQuery, saveLater } from "./savedQuery";

/** Catalogue reads may lag a rating by 2 s, and a slow answer arrives up to 10 s later. */
const RATING_LAG_MS = 12_000;
const newRatings = new Map<string, { summary: RatingSummary; until: number }>();

const withNewRating = (room: Room): Room =>
  newRatings.has(room.id) ? { ...room, ...newRatings.get(room.id)?.summary } : room;

function withNewRatings<Answer extends DayCatalogue | RoomOnDay>(answer: Answer): Answer {
  for (const [roomId, { until }] of newRatings) if (until <= Date.now()) newRatings.delete(roomId);
  if (newRatings.size === 0) return answer;
  return "room" in answer
    ? { ...answer, room: withNewRating(answer.room) }
    : { ...answer, rooms: answer.rooms.map(withNewRating) };
}

export const desiresQuery = savedQuery<Desire[]>("desires", "/desires");

export const dayQuery = (date: CityDate) =>
  savedQuery<DayCatalogue>(`day/${date}`, `/rooms?date=${date}`, withNewRatings);

export const roomQuery = (id: string, date: CityDate) =>
  savedQuery<RoomOnDay>(
    `room/${id}/${date}`,
    `/rooms/${encodeURIComponent(id)}?date=${date}`,
    withNewRatings,
  );

/** One search's rooms: a smaller answer that stands in while the whole day loads. */
export const matchesQuery = (desires: readonly string[], date: CityDate) =>
  queryOptions({
    queryKey: ["matches", date, desires],
    queryFn: async () => {
      const { data } = await request<DayCatalogue>({
        url: "/rooms",
        params: { desires: desires.join(","), date },
      });
      if (!isDayCatalogue(data)) throw new ApiError(0, "offline");
      return data;
    },
  });

export const refreshCatalogue = () =>
  queryClient.invalidateQueries({ queryKey: [CATALOGUE] }, { cancelRefetch: false });

/** Puts the summary from a rating write's answer into everything held and saved. */
export function applyRatingSummary(
  roomId: string,
  { ratingAvg, ratingCount, ratingSpread }: RatingSummary,
) {
  const summary = { ratingAvg, ratingCount, ratingSpread };
  newRatings.set(roomId, { summary, until: Date.now() + RATING_LAG_MS });
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: [CATALOGUE] })) {
    const [, kind, name] = queryKey as string[];
    if (!name || !state.data || (kind !== "day" && !name.startsWith(`room/${roomId}/`))) continue;
    const amended = withNewRatings(state.data as DayCatalogue | RoomOnDay);
    queryClient.setQueryData(queryKey, amended, { updatedAt: state.dataUpdatedAt });
    forgetEtag(name);
    saveLater(name, amended, state.dataUpdatedAt);
  }
}
