import { unratedVisits } from "@lhf/domain/rating";
import { useMemo } from "react";
import { memberState, memberSync, useMember, useMemberNow } from "@/store/memberStore";

export function useUnratedVisits() {
  const agenda = useMember((member) => member.agenda);
  const ratings = useMember((member) => member.ratings);
  const now = useMemberNow();
  return useMemo(() => unratedVisits(agenda, ratings, now), [agenda, ratings, now]);
}

/** Home stops asking about every visit so far that lacks a rating, or only those to `roomId`. */
export function dismissVisits(roomId?: string) {
  const { agenda, ratings, jottings } = memberState();
  const dismissed = new Set(jottings["dismissed-visits"]);
  for (const visit of unratedVisits(agenda, ratings, memberSync.now())) {
    if (!roomId || visit.roomId === roomId) dismissed.add(visit.id);
  }
  const stillInAgenda = agenda.map(({ id }) => id).filter((id) => dismissed.has(id));
  memberSync.jot("dismissed-visits", stillInAgenda);
}
