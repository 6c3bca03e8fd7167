import type { RoomSummary } from "@lhf/domain/member";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { dayQuery, roomQuery } from "@/api/catalogue";
import { roomSummary } from "@/lib/member/roomSummary";
import { useToday } from "@/store/clockStore";
import { useMember } from "@/store/memberStore";

/** A room named by a route: from the member's records or the saved day, else from the server. */
export function useRoomSummary(roomId: string | undefined) {
  const today = useToday();
  const recorded = useMember(({ favourites, agenda, ratings }) =>
    [favourites, agenda, ratings]
      .map((records) => records.find((record) => record.roomId === roomId)?.room)
      .find(Boolean),
  );
  const day = useQuery({ ...dayQuery(today), enabled: false }).data;
  const listed = useMemo(() => {
    const room = day?.rooms.find(({ id }) => id === roomId);
    const venue = day?.venues.find(({ id }) => id === room?.venueId);
    return room && venue && roomSummary({ room, venue });
  }, [day, roomId]);
  const { data, error, refetch } = useQuery({
    ...roomQuery(roomId ?? "", today),
    select: roomSummary,
    enabled: Boolean(roomId) && !recorded && !listed,
  });
  const room: RoomSummary | undefined = listed ?? recorded ?? data;
  return { room, error: room ? null : error, retry: () => void refetch() };
}
